import { create } from "zustand";

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

interface Footer {
  height: number;
}

interface ToastState {
  toast: Toast | null;
  /** What a toast must not cover. */
  footers: Footer[];
  openSheetCount: number;
}

export const useToast = create<ToastState>(() => ({ toast: null, footers: [], openSheetCount: 0 }));

export function showToast(message: string, options: Omit<Toast, "message"> = {}): void {
  useToast.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** Returns the function that unregisters `footer`. */
export function registerFooter(footer: Footer): () => void {
  useToast.setState(({ footers }) => ({ footers: [...footers, footer] }));
  return () => useToast.setState(({ footers }) => ({ footers: footers.filter((other) => other !== footer) }));
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useToast.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => useToast.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
