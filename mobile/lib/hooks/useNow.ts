import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { MS_PER_MINUTE } from "@/lib/domain/dates";

/** The current time in milliseconds. It updates as each minute starts and when the app returns to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setTimeout(updateNow, MS_PER_MINUTE - (now % MS_PER_MINUTE));
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
