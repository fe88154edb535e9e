import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { listFolders } from '@/db/folders';
import { insertHiddenWord } from '@/db/hiddenWords';
import { getScan } from '@/db/scans';
import { expectAtomicOperation } from '../../../test/helpers/atomicity';
import { seedScan } from '../../../test/helpers/seedScan';
import { createTestStorage } from '../../../test/helpers/storage';
import { acceptSuggestions, runSmartOrganize } from '.';

const INVOICE = {
  title: 'Scan',
  tags: ['boiler'],
  pages: [{ ocrText: 'Invoice\nHarbour Plumbing Ltd' }],
};

let storage;
beforeEach(async () => {
  storage = await createTestStorage();
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

const runAsFreeUser = (options?) => runSmartOrganize(storage, { isSubscriber: false }, options);

async function exhaustFreeRuns() {
  await seedScan(storage, INVOICE);
  for (const remainingRunCount of [2, 1, 0]) {
    expect(await runAsFreeUser()).toMatchObject({ run: { remainingRunCount } });
  }
}

describe('daily limit', () => {
  it('refuses a fourth free run', async () => {
    await exhaustFreeRuns();
    expect(await runAsFreeUser()).toEqual({ status: 'limitReached' });
  });

  it('resets at local midnight', async () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    vi.setSystemTime('2025-01-08T23:59:00+09:00');
    await exhaustFreeRuns();
    vi.setSystemTime('2025-01-09T00:00:00+09:00');
    expect(await runAsFreeUser()).toMatchObject({ run: { remainingRunCount: 2 } });
  });

  it('does not apply to a subscriber', async () => {
    await exhaustFreeRuns();
    expect(await runSmartOrganize(storage, { isSubscriber: true })).toMatchObject({
      status: 'suggested',
    });
  });

  it('does not count a run with nothing to file', async () => {
    expect(await runAsFreeUser()).toEqual({ status: 'nothingToFile' });
    await exhaustFreeRuns();
  });

  it('does not count a run while every unfiled scan is being recognised', async () => {
    await seedScan(storage, { pages: [{ ocrStatus: 'pending' }] });
    expect(await runAsFreeUser()).toEqual({ status: 'stillReading' });
    await exhaustFreeRuns();
  });

  it('does not count a cancelled run', async () => {
    await seedScan(storage, INVOICE);
    await expect(runAsFreeUser({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    await exhaustFreeRuns();
  });
});

it('leaves out a word that was hidden after the scan was recognised', async () => {
  await seedScan(storage, INVOICE);
  await storage.database.runTransaction((tx) =>
    insertHiddenWord(tx, { id: 'word', text: 'Harbour', caseSensitive: false }),
  );
  expect((await runAsFreeUser()).run.suggestions).toMatchObject([
    { title: 'Invoice', tags: ['invoice'] },
  ]);
});

describe('accepting', () => {
  it('sets the title and adds to the existing tags', async () => {
    const { scan } = await seedScan(storage, INVOICE);
    await acceptSuggestions(storage, (await runAsFreeUser()).run.suggestions);
    expect(await getScan(storage.database, scan.id)).toMatchObject({
      title: 'Invoice – Harbour Plumbing Ltd',
      tags: ['boiler', 'invoice', 'Harbour Plumbing Ltd'],
    });
  });

  it("keeps the user's title on request", async () => {
    const { scan } = await seedScan(storage, INVOICE);
    const [suggestion] = (await runAsFreeUser()).run.suggestions;
    await acceptSuggestions(storage, [{ ...suggestion, keepsTitle: true }]);
    expect((await getScan(storage.database, scan.id)).title).toBe('Scan');
  });

  it('creates a shared folder once', async () => {
    await seedScan(storage, INVOICE);
    await seedScan(storage, INVOICE);
    await acceptSuggestions(storage, (await runAsFreeUser()).run.suggestions);
    expect(await listFolders(storage.database)).toMatchObject([{ name: 'Invoices', scanCount: 2 }]);
  });

  it('leaves nothing for the next run', async () => {
    await seedScan(storage, INVOICE);
    await acceptSuggestions(storage, (await runAsFreeUser()).run.suggestions);
    expect(await runAsFreeUser()).toEqual({ status: 'nothingToFile' });
  });

  it('is atomic', () =>
    expectAtomicOperation(async (faultyStorage) => {
      await seedScan(faultyStorage, INVOICE);
      const { run } = await runSmartOrganize(faultyStorage, { isSubscriber: true });
      return () => acceptSuggestions(faultyStorage, run.suggestions);
    }));
});
