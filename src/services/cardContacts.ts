import { z } from 'zod';
import type { CardFields } from '@/core/model';
import { markSavedToContacts, writeEditedFields } from '@/db/scanFields';
import { refreshSearchIndex } from '@/db/search';
import { messages } from '@/i18n';
import { addContact } from '@/platform/contacts';
import type { ContactOutcome } from '@/platform/contacts.types';
import { commitRows, type AppStorage } from './storage';
import { createOptionalTextSchema } from './textSchemas';

export const MAX_CARD_FIELD_LENGTH = 200;

const fieldSchema = createOptionalTextSchema(MAX_CARD_FIELD_LENGTH);

/** What a contact requires. Edits are stored as typed, valid or not, so that none is lost. */
export const contactSchema = z
  .object({
    name: fieldSchema,
    title: fieldSchema,
    company: fieldSchema,
    phone: fieldSchema.regex(/^$|\d/, messages.card.invalidPhone),
    email: fieldSchema.regex(/^$|^[^\s@]+@[^\s@]+$/, messages.card.invalidEmail),
  })
  .refine(({ name, company }) => name !== '' || company !== '', {
    path: ['name'],
    message: messages.card.nameRequired,
  });

export function editCardFields(
  storage: AppStorage,
  scanId: string,
  edits: Partial<CardFields>,
): Promise<void> {
  return commitRows(storage, async (tx) => {
    await writeEditedFields(tx, 'card_contacts', scanId, edits);
    await refreshSearchIndex(tx, scanId);
  });
}

export async function saveToContacts(
  storage: AppStorage,
  scanId: string,
  fields: CardFields,
): Promise<ContactOutcome> {
  const outcome = await addContact(fields);
  if (outcome !== 'denied') await commitRows(storage, (tx) => markSavedToContacts(tx, scanId));
  return outcome;
}
