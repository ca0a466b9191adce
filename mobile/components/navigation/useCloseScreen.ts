import { router } from "expo-router";
import { createContext, use } from "react";

/** Inside a `SplitView`'s detail pane, the function that clears the pane. */
export const DetailPaneContext = createContext<(() => void) | null>(null);

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function useCloseScreen(): () => void {
  return use(DetailPaneContext) ?? navigateBack;
}
