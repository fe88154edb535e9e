import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AbortError } from '@/core/errors';
import { DETECTION_CATEGORIES } from '@/core/model';
import { createEdits } from '@/core/redaction';
import { listShares } from '@/db/shares';
import { printExport } from '@/platform/printExport';
import { shareFiles } from '@/platform/shareFiles';
import { expectAtomicOperation } from '../../../test/helpers/atomicity';
import { getPixelFraction, isImageMarked } from '../../../test/helpers/exportPixels';
import { A4_PIXELS, createBlankJpeg } from '../../../test/helpers/exportPlans';
import { readPdf } from '../../../test/helpers/readPdf';
import { seedScan } from '../../../test/helpers/seedScan';
import { createTestStorage } from '../../../test/helpers/storage';
import { createStandInEngines, createTextBlock } from '../../../test/standIns/recognition';
import { addHiddenWord } from '../hiddenWords';
import { recognizePendingPages } from '../recognition/recognitionQueue';
import { applyRedaction } from '../redaction';
import { deleteScans } from '../scans';
import { createExport } from './createExport';
import { prepareExport } from './prepareExport';
import { buildShareRequest } from './shareRequest';
import { shareScans } from './shareScans';
import { DEFAULT_TEMPLATE, listWatermarkTemplates } from './watermarkTemplates';

vi.mock('@/platform/exportAssets', () => import('../../../test/standIns/exportAssets'));
vi.mock('@/platform/pdfPages', () => import('@/platform/pdfPages.web'));
vi.mock('@/platform/shareFiles', () => ({ shareFiles: vi.fn(), getMaxSharedFileCount: () => 1 }));
vi.mock('@/platform/printExport', () => ({ printExport: vi.fn() }));
vi.mock('./prepareExport', { spy: true });

const NAME_BOX = { x: 0.1, y: 0.3, w: 0.3, h: 0.04 };
const TEXT_BLOCKS = [
  createTextBlock('Tenancy agreement', { ...NAME_BOX, y: 0.1 }),
  createTextBlock('Rivera', NAME_BOX),
  createTextBlock('alex@mail.example', { ...NAME_BOX, y: 0.5 }),
];

let storage;

async function seedPendingScan({ pageCount = 1, ...overrides } = {}) {
  const page = {
    ...A4_PIXELS,
    bytes: await createBlankJpeg(A4_PIXELS),
    ocrStatus: 'pending',
    orientationLocked: true,
  };
  const { scan, pages } = await seedScan(storage, {
    title: 'Lease',
    pages: Array(pageCount).fill(page),
    ...overrides,
  });
  return { ...scan, pages };
}

function runRecognition(failure = null) {
  const engines = createStandInEngines({ textBlocks: TEXT_BLOCKS });
  engines.setFailure(failure);
  return recognizePendingPages(storage, engines);
}

async function seedRecognizedScan(overrides?) {
  const scan = await seedPendingScan(overrides);
  await runRecognition();
  return scan;
}

const hideName = () => addHiddenWord(storage, { text: 'Rivera', caseSensitive: false });

function hideAllDetails(scan) {
  const edits = { ...createEdits('solid'), hiddenCategories: DETECTION_CATEGORIES };
  return applyRedaction(storage, { scanId: scan.id, edits, reviewedIds: new Set() });
}

function createRequest(scans, { preferences, isSubscriber = false, ...values } = {}) {
  return buildShareRequest(
    {
      version: 'redacted',
      excludedPageIds: [],
      hasWatermark: true,
      purpose: 'flat rental',
      recipient: '',
      ...values,
    },
    {
      scanIds: scans.map(({ id }) => id),
      template: DEFAULT_TEMPLATE,
      seed: 'seed',
      isSubscriber,
      preferences: {
        format: 'pdf',
        paper: 'a4',
        isIdOnOneSheet: {},
        isSearchable: true,
        maxByteCount: null,
        ...preferences,
      },
    },
  );
}

const runShare = (request, options?) =>
  shareScans(storage, request, { destination: 'shareSheet', ...options });

/** Shares, and reads the PDF that reached the share sheet. */
async function sharePdf(request, options?) {
  await runShare(request, options);
  const [{ name, bytes }] = shareFiles.mock.lastCall[0];
  return { name, ...(await readPdf(bytes)) };
}

function isNameCovered({ pages }) {
  return getPixelFraction(pages[0].images[0], NAME_BOX, ([red]) => red < 160) === 1;
}

beforeEach(async () => {
  vi.clearAllMocks();
  shareFiles.mockResolvedValue('handedOver');
  storage = await createTestStorage();
});

describe('hidden details', () => {
  it('keeps only the visible words of each scan', async () => {
    const scans = [await seedRecognizedScan(), await seedRecognizedScan()];
    await hideAllDetails(scans[0]);
    const { pages } = await sharePdf(createRequest(scans, { hasWatermark: false }));
    expect(pages.map(({ text }) => text)).toEqual([
      'Tenancy agreement Rivera',
      'Tenancy agreement Rivera alex@mail.example',
    ]);
  });

  it('covers a word that was added after the scan, though Redact was never opened', async () => {
    const scan = await seedRecognizedScan();
    await hideName();
    const pdf = await sharePdf(createRequest([scan]));
    expect(isNameCovered(pdf)).toBe(true);
    expect(pdf.text).not.toContain('Rivera');
  });

  it('keeps hidden text out of the file name and the metadata', async () => {
    const scan = await seedRecognizedScan({ title: 'RIVERA lease alex@mail.example' });
    await hideName();
    await hideAllDetails(scan);
    const { name, info } = await sharePdf(createRequest([scan]));
    expect(name).toBe('lease - flat rental.pdf');
    expect(JSON.stringify(info)).not.toMatch(/rivera|alex/i);
  });

  it('keeps a hidden word in the purpose out of the text layer', async () => {
    await hideName();
    const { text } = await sharePdf(
      createRequest([await seedRecognizedScan()], { purpose: 'Rivera rental' }),
    );
    expect(text).toContain('For rental use only. Not valid otherwise.');
  });

  it('shows everything when the user chooses the original', async () => {
    await hideName();
    const pdf = await sharePdf(
      createRequest([await seedRecognizedScan()], { version: 'original' }),
    );
    expect(isNameCovered(pdf)).toBe(false);
    expect(pdf.text).toContain('Rivera');
  });
});

describe('unfinished recognition', () => {
  it('waits for a pending page before it lets an always-hidden word out', async () => {
    await hideName();
    const sharing = sharePdf(createRequest([await seedPendingScan()]));
    await vi.waitFor(() => expect(prepareExport).toHaveResolved(), 30_000);
    await runRecognition();
    expect(isNameCovered(await sharing)).toBe(true);
  });

  it('counts a pending page that is excluded', async () => {
    await hideName();
    const scan = await seedPendingScan({ pageCount: 2 });
    const request = createRequest([scan], { excludedPageIds: [scan.pages[1].id] });
    expect((await prepareExport(storage, request)).pendingPageCount).toBe(2);
  });

  it('can be aborted while it waits', async () => {
    await hideName();
    const request = createRequest([await seedPendingScan()]);
    await expect(runShare(request, { signal: AbortSignal.timeout(100) })).rejects.toThrow(
      AbortError,
    );
    expect(shareFiles).not.toHaveBeenCalled();
  });

  it('does not wait when recognition could hide nothing', async () => {
    expect(await runShare(createRequest([await seedPendingScan()]))).toBe('handedOver');
  });

  it.each([
    [false, 'canceled'],
    [true, 'handedOver'],
  ])('asks about a failed page, and after the answer %s is %s', async (answer, expected) => {
    await hideName();
    const scan = await seedPendingScan();
    await runRecognition(new Error('Engine failure'));
    expect(await runShare(createRequest([scan]), { confirmFailedPages: async () => answer })).toBe(
      expected,
    );
  });
});

describe('preview', () => {
  async function createPreview(request) {
    const { plan } = await prepareExport(storage, request);
    return { plan, result: await createExport(plan) };
  }

  it('is the very file that is shared', async () => {
    const request = createRequest([await seedRecognizedScan()]);
    const preview = await createPreview(request);
    await runShare(request, { preview });
    expect(shareFiles.mock.lastCall[0]).toBe(preview.result.files);
  });

  it('is not shared once the redaction has changed', async () => {
    const request = createRequest([await seedRecognizedScan()], {
      preferences: { isSearchable: false },
    });
    const preview = await createPreview(request);
    await hideName();
    expect(isNameCovered(await sharePdf(request, { preview }))).toBe(true);
  });
});

describe('options', () => {
  it.each([
    [false, true],
    [true, false],
  ])('with isSubscriber %s, the mark is %s', async (isSubscriber, expected) => {
    const { pages } = await sharePdf(createRequest([await seedRecognizedScan()], { isSubscriber }));
    expect(isImageMarked(pages[0].images[0])).toBe(expected);
  });

  it('leaves out excluded pages', async () => {
    const scan = await seedRecognizedScan({ pageCount: 3 });
    const { pages } = await sharePdf(
      createRequest([scan], { excludedPageIds: [scan.pages[1].id] }),
    );
    expect(pages).toHaveLength(2);
  });

  it('refuses a copy without pages', async () => {
    const scan = await seedRecognizedScan();
    await expect(
      runShare(createRequest([scan], { excludedPageIds: [scan.pages[0].id] })),
    ).rejects.toThrow('Choose at least one page.');
  });

  it('has no text layer when the copy is not searchable', async () => {
    const request = createRequest([await seedRecognizedScan()], {
      preferences: { isSearchable: false },
    });
    expect((await sharePdf(request)).text).toBe('');
  });

  it('prints without the password', async () => {
    const request = createRequest([await seedRecognizedScan()], {
      hasPassword: true,
      password: 'secret',
    });
    await runShare(request, { destination: 'printer' });
    expect((await readPdf(printExport.mock.lastCall[0].files[0].bytes)).pages).toHaveLength(1);
  });
});

describe('records', () => {
  it("notes the copy in each scan, with that scan's version", async () => {
    const scans = [await seedRecognizedScan(), await seedRecognizedScan()];
    await hideAllDetails(scans[0]);
    await runShare(createRequest(scans, { recipient: 'Oakfield' }));
    const copy = { purpose: 'flat rental', recipient: 'Oakfield', method: 'pdf' };
    expect(await listShares(storage.database, scans[0].id)).toMatchObject([
      { ...copy, version: 'redacted' },
    ]);
    expect(await listShares(storage.database, scans[1].id)).toMatchObject([
      { ...copy, version: 'original' },
    ]);
  });

  it('stores the reference that the watermark shows', async () => {
    const scan = await seedRecognizedScan();
    const { text } = await sharePdf(createRequest([scan], { preferences: { hasReference: true } }));
    const [{ reference }] = await listShares(storage.database, scan.id);
    expect(text.match(/Not valid otherwise\. Ref (\w{6})$/)[1]).toBe(reference);
  });

  it('remembers the purpose in the template', async () => {
    await runShare(createRequest([await seedRecognizedScan()]));
    expect(await listWatermarkTemplates(storage)).toEqual([
      { ...DEFAULT_TEMPLATE, lastPurpose: 'flat rental' },
    ]);
  });

  it.each([
    ['is dismissed', async () => 'canceled'],
    ['fails', () => Promise.reject(new Error('No share sheet'))],
  ])('keeps no record when the share sheet %s', async (_, openShareSheet) => {
    const scan = await seedRecognizedScan();
    shareFiles.mockImplementation(openShareSheet);
    await Promise.allSettled([runShare(createRequest([scan]))]);
    expect(await listShares(storage.database, scan.id)).toEqual([]);
  });

  it('deletes the records with the scan', async () => {
    const scan = await seedRecognizedScan();
    await runShare(createRequest([scan]));
    await deleteScans(storage, [scan.id]);
    expect(await listShares(storage.database, scan.id)).toEqual([]);
  });

  it('records all or nothing', () =>
    expectAtomicOperation(async (faultyStorage) => {
      storage = faultyStorage;
      const request = createRequest([await seedPendingScan()]);
      await prepareExport(storage, request);
      return () => runShare(request);
    }));
});
