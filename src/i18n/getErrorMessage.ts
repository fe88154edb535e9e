import { isStorageFullError, UserFacingError } from '@/core/errors';
import { messages } from '.';

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return isStorageFullError(error)
    ? messages.common.errors.storageFull
    : messages.common.errors.unexpected;
}
