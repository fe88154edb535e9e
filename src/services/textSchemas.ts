import { z } from 'zod';
import { messages } from '@/i18n';

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, messages.common.maxLength(maxLength));
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string) {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}
