import { create } from 'zustand';
import { AbortError } from '@/core/errors';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastState {
  toast: { id: number; message: string; action?: ToastAction } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

let nextToastId = 0;

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof AbortError)) showToast(getErrorMessage(error));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
