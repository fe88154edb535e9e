import type { CardFields } from '@/core/model';

export const card = {
  section: 'Contact',
  fields: {
    name: 'Name',
    title: 'Title',
    company: 'Company',
    phone: 'Phone',
    email: 'E-mail',
  } satisfies Record<keyof CardFields, string>,
  nameRequired: 'Enter a name or a company.',
  invalidPhone: 'A phone number needs digits.',
  invalidEmail: 'Enter an address such as name@example.com.',
  saveToContacts: 'Save to Contacts',
  saved: 'Saved to Contacts',
  outcomes: {
    added: 'Contact added',
    downloaded: 'Contact file downloaded. Open it to add the contact.',
    denied: 'Inkveil is not allowed to add contacts. You can allow it in Settings.',
  },
};
