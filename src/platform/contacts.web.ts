import { formatVCard } from '@/core/cards/vCard';
import type { CardFields } from '@/core/model';
import type { ContactOutcome } from './contacts.types';
import { downloadFile } from './downloadFile';

export async function addContact(fields: CardFields): Promise<ContactOutcome> {
  // The browser replaces the characters that a file name cannot contain.
  const fileName = `${fields.name || fields.company}.vcf`;
  downloadFile(new File([formatVCard(fields)], fileName, { type: 'text/vcard' }));
  return 'downloaded';
}
