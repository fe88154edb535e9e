import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationOptions & { resolve: (confirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Shows the centred confirmation card and resolves with the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...options, resolve } }),
  );
}

export function resolveConfirmation(confirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(confirmed);
  useConfirmationStore.setState({ request: null });
}
