import { z } from 'zod';
import { messages } from '@/i18n';

const MIN_PASSPHRASE_LENGTH = 10;
const { errors } = messages.backup;

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .min(MIN_PASSPHRASE_LENGTH, errors.passphraseTooShort(MIN_PASSPHRASE_LENGTH)),
    confirmation: z.string(),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    message: errors.passphraseMismatch,
  });

export const existingPassphraseSchema = z.object({
  passphrase: z.string().min(1, errors.passphraseRequired),
});
