import { describe, expect, it, vi } from 'vitest';
import { getDraft, listUnsavedDrafts } from '@/db/drafts';
import { dumpStorage } from '../../../test/helpers/atomicity';
import { addSmallPhoto, seedDraft } from '../../../test/helpers/seedDraft';
import { seedScan } from '../../../test/helpers/seedScan';
import { createTestStorage } from '../../../test/helpers/storage';
import { deleteScans } from '../scans';
import { removeOrphanedFiles } from '../storage';
import { createDraft, discardDraft, openScanDraft } from './lifecycle';

vi.mock('@/platform/convertPhoto', () => import('../../../test/standIns/convertPhoto'));

describe('the draft of a new scan', () => {
  it('is offered with its files at the next launch', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { pageCount: 2 });

    const reopenedStorage = await createTestStorage(storage.directory);
    await removeOrphanedFiles(reopenedStorage);
    expect(await listUnsavedDrafts(reopenedStorage.database)).toMatchObject([
      { id: draft.id, pageCount: 2 },
    ]);
    expect(await reopenedStorage.files.listPaths()).toHaveLength(6);
  });

  it('survives the start of another scan', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage);
    await createDraft(storage, 'receipt');
    expect(await getDraft(storage.database, draft.id)).toEqual(draft);
  });

  it('is removed by the next scan if it has no pages', async () => {
    const storage = await createTestStorage();
    const draftId = await createDraft(storage, 'document');
    await createDraft(storage, 'receipt');
    expect(await getDraft(storage.database, draftId)).toBeNull();
  });

  it('leaves no row or file when it is discarded', async () => {
    const storage = await createTestStorage();
    const initialDump = await dumpStorage(storage);
    await discardDraft(storage, (await seedDraft(storage)).id);
    expect(await dumpStorage(storage)).toEqual(initialDump);
  });
});

describe('the draft of a saved scan', () => {
  it('is not offered until it has changes', async () => {
    const storage = await createTestStorage();
    await openScanDraft(storage, (await seedScan(storage)).scan.id);
    expect(await listUnsavedDrafts(storage.database)).toEqual([]);
  });

  it('is resumed when the scan is edited again', async () => {
    const storage = await createTestStorage();
    const { scan } = await seedScan(storage);
    const draft = await addSmallPhoto(storage, await openScanDraft(storage, scan.id));
    expect(await openScanDraft(storage, scan.id)).toBe(draft.id);
  });

  it('leaves the scan as it was when it is discarded', async () => {
    const storage = await createTestStorage();
    const { scan, pages } = await seedScan(storage);
    const initialDump = await dumpStorage(storage);

    const draftId = await openScanDraft(storage, scan.id);
    await addSmallPhoto(storage, draftId, { replacedPageId: pages[0].id });
    await discardDraft(storage, draftId);
    expect(await dumpStorage(storage)).toEqual(initialDump);
  });

  it('loses its files when the scan is deleted', async () => {
    const storage = await createTestStorage();
    const { scan } = await seedScan(storage);
    await addSmallPhoto(storage, await openScanDraft(storage, scan.id));
    await deleteScans(storage, [scan.id]);
    expect(await storage.files.listPaths()).toEqual([]);
  });
});
