import { useColors } from "@/lib/theme/theme";

/** Every stack hides the native header, because `Screen` draws its own. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
