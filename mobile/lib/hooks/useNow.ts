import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The current time in milliseconds. It updates as each minute starts and when the app returns to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
