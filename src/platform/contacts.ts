import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { splitPersonName } from '@/core/cards/personName';
import type { CardFields } from '@/core/model';
import type { ContactOutcome } from './contacts.types';

export async function addContact({
  name,
  title,
  company,
  phone,
  email,
}: CardFields): Promise<ContactOutcome> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return 'denied';
  await Contact.create({
    ...splitPersonName(name),
    jobTitle: title,
    company,
    phones: phone ? [{ label: 'work', number: phone }] : [],
    emails: email ? [{ label: 'work', address: email }] : [],
  });
  return 'added';
}
