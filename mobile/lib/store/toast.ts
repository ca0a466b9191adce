import { create } from "zustand";

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: Omit<Toast, "message"> = {}): void {
  useToast.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
