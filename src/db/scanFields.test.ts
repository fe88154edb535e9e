import { expect, it } from 'vitest';
import { commitRows } from '@/services/storage';
import { seedScan } from '../../test/helpers/seedScan';
import { createTestStorage } from '../../test/helpers/storage';
import { getCardContact, writeEditedFields } from './scanFields';

it('stores special characters in card fields as text', async () => {
  const storage = await createTestStorage();
  const { scan } = await seedScan(storage, { mode: 'card' });
  const edits = { name: `O'Neil "%_"`, title: '<script>../', company: '$& (.*) \\ 🙂' };

  await commitRows(storage, (tx) => writeEditedFields(tx, 'card_contacts', scan.id, edits));

  expect(await getCardContact(storage.database, scan.id)).toMatchObject(edits);
});
