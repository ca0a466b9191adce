import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { registerFooter } from "@/lib/store/toast";

/** Keeps toasts above a footer of `footerHeight` while the calling screen is focused. */
export function useToastClearance(footerHeight: number): void {
  useFocusEffect(useCallback(() => registerFooter({ height: footerHeight }), [footerHeight]));
}
