import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { AbortError } from '@/core/errors';
import { createJpegDataUri } from '@/core/export';
import { FULL_FRAME } from '@/core/geometry';
import { decodeJpeg, getPixelFraction, isImageMarked } from '../../../test/helpers/exportPixels';
import {
  A4_PIXELS,
  createBlankPage,
  createPlan,
  ID_CARD_PIXELS,
} from '../../../test/helpers/exportPlans';
import { drawPhoto } from '../../../test/helpers/papers';
import { readPdf } from '../../../test/helpers/readPdf';
import { createTextBlock } from '../../../test/standIns/recognition';
import { createExport } from './createExport';

vi.mock('expo-crypto', async () => ({
  getRandomValues: (await import('node:crypto')).randomFillSync,
}));
vi.mock('@/platform/exportAssets', () => import('../../../test/standIns/exportAssets'));
vi.mock('@/platform/pdfPages', () => import('@/platform/pdfPages.web'));
vi.mock('@/platform/shareFiles', () => ({ getMaxSharedFileCount: () => 2 }));

const WHOLE_IMAGE = { x: 0, y: 0, w: 1, h: 1 };
const LINE_BOX = { x: 0.2, y: 0.5, w: 0.4, h: 0.02 };
const WATERMARK = {
  text: 'For flat rental use only. Not valid otherwise.',
  opacity: 0.35,
  seed: 'a',
};

async function exportPages(pages, overrides?) {
  return createExport(createPlan([{ mode: 'document', pages }], overrides));
}

async function exportBlankPage(pageOptions, overrides?) {
  const { files } = await exportPages([await createBlankPage(A4_PIXELS, pageOptions)], overrides);
  return files[0].bytes;
}

/** A full page of 11-point text. */
async function createLetterPage() {
  const text =
    'The tenant shall keep the premises in good repair and pay the rent on the first day of each month';
  const texts = Array.from({ length: 45 }, (_, row) => ({
    text,
    x: 100,
    y: 140 + row * 34,
    size: 22,
  }));
  const paper = { width: 1240, height: 1754, texts };
  const jpeg = await drawPhoto(paper, { corners: FULL_FRAME, size: paper });
  const textBlocks = texts.map(({ y }) =>
    createTextBlock(text, { x: 0.08, y: y / paper.height, w: 0.82, h: 0.013 }),
  );
  return { width: paper.width, height: paper.height, uri: createJpegDataUri(jpeg), textBlocks };
}

afterEach(() => vi.unstubAllGlobals());

describe('pages', () => {
  it('gives each page of several scans its own size', async () => {
    const { files } = await createExport(
      createPlan([
        { mode: 'document', pages: [await createBlankPage({ width: 680, height: 880 })] },
        { mode: 'receipt', pages: [await createBlankPage({ width: 600, height: 1500 })] },
      ]),
    );
    const { pages } = await readPdf(files[0].bytes);
    expect(pages.map(({ width, height }) => [width, height].map(Math.round))).toEqual([
      [216, 279],
      [80, 200],
    ]);
  });

  it('puts both sides of an ID on one A4 sheet at true size', async () => {
    const side = await createBlankPage(ID_CARD_PIXELS, { background: 'black' });
    const { files } = await createExport(createPlan([{ mode: 'id', pages: [side, side] }]));
    const { pages } = await readPdf(files[0].bytes);
    const [image] = pages[0].images;
    const getDarkFraction = (box) => getPixelFraction(image, box, ([red]) => red < 128);
    expect(pages).toMatchObject([{ width: expect.closeTo(210), height: expect.closeTo(297) }]);
    expect(getDarkFraction({ x: 0, y: 0.4, w: 1, h: 0.01 }) * image.box.w).toBeCloseTo(85.6, 0);
    expect((getDarkFraction({ x: 0.5, y: 0, w: 0.01, h: 1 }) * image.box.h) / 2).toBeCloseTo(54, 0);
  });

  it('stops when it is aborted', async () => {
    const page = await createBlankPage(A4_PIXELS);
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());
    const plan = createPlan([{ mode: 'document', pages: [page, page, page] }]);
    await expect(createExport(plan, { signal: controller.signal, onProgress })).rejects.toThrow(
      AbortError,
    );
    expect(onProgress).toHaveBeenCalledExactlyOnceWith({ completed: 1, total: 3 });
  });
});

describe('text layer', () => {
  it.each(['Müller Łódź Şişli €12', '居民身份证 𠮷田', '(a) \\b <script> $&'])(
    'keeps "%s" searchable',
    async (text) => {
      const bytes = await exportBlankPage({ textBlocks: [createTextBlock(text, LINE_BOX)] });
      expect((await readPdf(bytes)).text).toBe(text);
    },
  );

  it('keeps more distinct characters than fit in one byte', async () => {
    const text = String.fromCodePoint(...Array.from({ length: 300 }, (_, index) => 0x4e00 + index));
    const bytes = await exportBlankPage({ textBlocks: [createTextBlock(text, LINE_BOX)] });
    expect((await readPdf(bytes)).text).toBe(text);
  });

  it('lays a word over its pixels', async () => {
    const bytes = await exportBlankPage({ textBlocks: [createTextBlock('Invoice', LINE_BOX)] });
    const [{ box }] = (await readPdf(bytes)).pages[0].textItems;
    expect(box.x).toBeCloseTo(LINE_BOX.x * 210, 0);
    expect(box.w).toBeCloseTo(LINE_BOX.w * 210, 0);
    expect(box.y + box.h).toBeCloseTo((LINE_BOX.y + 0.8 * LINE_BOX.h) * 297, 0);
  });
});

describe('password', () => {
  const password = 'pässword 密码';
  const exportEncrypted = () =>
    exportBlankPage({ textBlocks: [createTextBlock('Invoice', LINE_BOX)] }, { password });

  it.each([undefined, 'another'])('refuses to open with the password %s', async (attempt) => {
    await expect(readPdf(await exportEncrypted(), attempt)).rejects.toMatchObject({
      name: 'PasswordException',
    });
  });

  it('opens with the right password', async () => {
    expect(await readPdf(await exportEncrypted(), password)).toMatchObject({
      text: 'Invoice',
      info: { Title: 'Lease' },
    });
  });

  it('uses AES-256, also without the Web Crypto API', async () => {
    vi.stubGlobal('crypto', undefined);
    expect(Buffer.from(await exportEncrypted()).includes('/CFM /AESV3')).toBe(true);
  });
});

describe('marks', () => {
  const exportImage = async (background, marks) =>
    decodeJpeg(await exportBlankPage({ background }, { format: 'jpeg', ...marks }));

  it.each([0, 128, 255])(
    'burns the watermark into a background of grey level %i',
    async (level) => {
      const image = await exportImage({ r: level, g: level, b: level }, { watermark: WATERMARK });
      expect(
        getPixelFraction(image, WHOLE_IMAGE, ([red]) => Math.abs(red - level) > 20),
      ).toBeGreaterThan(0.01);
    },
  );

  it('draws the share mark in the bottom right corner', async () => {
    expect(isImageMarked(await exportImage('white', { shareMark: 'Scanned with Inkveil' }))).toBe(
      true,
    );
  });

  it('draws nothing on a copy without marks', async () => {
    expect(
      getPixelFraction(await exportImage('white', {}), WHOLE_IMAGE, ([red]) => red < 250),
    ).toBe(0);
  });

  it('accepts accented, Greek and Cyrillic text', async () => {
    const watermark = { ...WATERMARK, text: 'Łódź ενοικίαση аренда' };
    await expect(exportBlankPage({}, { watermark })).resolves.toBeDefined();
  });

  it('names the characters that no font has', async () => {
    const watermark = { ...WATERMARK, text: 'For 租房 use only.' };
    await expect(exportBlankPage({}, { watermark })).rejects.toThrow('no font for 租 房');
  });
});

describe('size', () => {
  it('keeps a full page of text within 300 KB', async () => {
    const { byteCount } = await exportPages([await createLetterPage()], { watermark: WATERMARK });
    expect(byteCount).toBeLessThanOrEqual(300_000);
  });

  it('uses most of a limit without exceeding it', async () => {
    const page = await createLetterPage();
    const { files } = await exportPages([page, page], { maxByteCount: 500_000 });
    expect(files[0].bytes.length).toBeLessThanOrEqual(500_000);
    expect(files[0].bytes.length).toBeGreaterThan(350_000);
  });

  it('says when a limit cannot be met', async () => {
    await expect(exportBlankPage({}, { maxByteCount: 2000 })).rejects.toThrow(
      'cannot fit under 2 KB',
    );
  });
});

describe('JPEG', () => {
  const exportJpegs = async (pageCount) =>
    (await exportPages(Array(pageCount).fill(await createBlankPage(A4_PIXELS)), { format: 'jpeg' }))
      .files;

  it('gives one file a page when the share sheet takes them all', async () => {
    expect((await exportJpegs(2)).map(({ name }) => name)).toEqual(['Lease 1.jpg', 'Lease 2.jpg']);
  });

  it('gives a ZIP of every page otherwise', async () => {
    const [zip] = await exportJpegs(3);
    expect(zip.name).toBe('Lease.zip');
    expect(Object.keys(unzipSync(zip.bytes))).toEqual([
      'Lease 1.jpg',
      'Lease 2.jpg',
      'Lease 3.jpg',
    ]);
  });

  it("drops the source image's EXIF data", async () => {
    const jpeg = await sharp({ create: { ...A4_PIXELS, channels: 3, background: 'white' } })
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    const page = { ...A4_PIXELS, uri: createJpegDataUri(jpeg), textBlocks: [] };
    const { files } = await exportPages([page], { format: 'jpeg' });
    expect((await sharp(files[0].bytes).metadata()).exif).toBeUndefined();
  });
});
