import { create } from "zustand";

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmation = create<{ confirmation: Confirmation | null }>(() => ({ confirmation: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().confirmation?.resolve(isConfirmed);
  useConfirmation.setState({ confirmation: null });
}

/** Shows the dialog, cancelling any that is open, and resolves with the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ confirmation: { ...options, resolve } }));
}
