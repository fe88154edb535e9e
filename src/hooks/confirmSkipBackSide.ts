import { messages } from '@/i18n';
import { requestConfirmation } from '@/store/confirmationStore';

export function confirmSkipBackSide(): Promise<boolean> {
  const { title, message, confirm } = messages.capture.skipBack;
  return requestConfirmation({ title, message, confirmLabel: confirm });
}
