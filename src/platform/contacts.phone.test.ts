import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { addContact } from './contacts';

const FIELDS = {
  name: 'Dr. Maya Lindqvist',
  title: 'Manager',
  company: 'Oakfield Homes',
  phone: '+44 20 7946 0958',
  email: 'maya@oakfield.example',
};

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it('creates a contact from the five fields', async () => {
  expect(await addContact(FIELDS)).toBe('added');
  expect(Contact.create).toHaveBeenCalledWith({
    prefix: 'Dr.',
    givenName: 'Maya',
    familyName: 'Lindqvist',
    suffix: '',
    jobTitle: 'Manager',
    company: 'Oakfield Homes',
    phones: [{ label: 'work', number: FIELDS.phone }],
    emails: [{ label: 'work', address: FIELDS.email }],
  });
});

it('adds no entry for an empty phone or e-mail', async () => {
  await addContact({ ...FIELDS, phone: '', email: '' });
  expect(Contact.create).toHaveBeenCalledWith(expect.objectContaining({ phones: [], emails: [] }));
});

it('creates nothing without permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await addContact(FIELDS)).toBe('denied');
  expect(Contact.create).not.toHaveBeenCalled();
});
