import { describe, expect, it } from 'vitest';
import { rotateBox, rotateSize } from '@/core/geometry';
import { getPageText, rotateBlocks } from '@/core/recognition';
import { createStandInEngines, createTextBlock } from '../../../test/standIns/recognition';
import { prefetchRecognition, recognizePage } from './recognizePage';

const CARD = { uri: 'card.jpg', width: 1280, height: 800 };
const OPTIONS = { mode: 'id', allowRotation: true };
const BLOCKS = [
  createTextBlock('REPUBLIC OF UTOPIA', { x: 0.1, y: 0.1, w: 0.6, h: 0.08 }),
  createTextBlock('Surname RIVERA', { x: 0.4, y: 0.3, w: 0.35, h: 0.06 }),
];
const FACE = { x: 0.1, y: 0.4, w: 0.2, h: 0.32 };
const BARCODE = { x: 0.4, y: 0.8, w: 0.4, h: 0.1 };

const approximateBox = (box) =>
  Object.fromEntries(Object.entries(box).map(([key, value]) => [key, expect.closeTo(value, 5)]));

const createSidewaysBlocks = (text, quarterTurns) =>
  rotateBlocks([createTextBlock(text, { x: 0.05, y: 0.02, w: 0.9, h: 0.02 })], quarterTurns);

/** Like a phone's engines: reads only upright lines, and misses faces that are small in the frame. */
function createLimitedEngines(content) {
  const { ocrEngine, faceDetector, barcodeDetector } = createStandInEngines(content);
  const recognize = async (...args) =>
    (await ocrEngine.recognize(...args)).filter((block) => block.angle === 0);
  const detect = async (...args) =>
    (await faceDetector.detect(...args)).filter((face) => face.w >= 0.1);
  return { ocrEngine: { recognize }, faceDetector: { detect }, barcodeDetector };
}

describe.each([
  ['every direction', createStandInEngines],
  ['only upright lines', createLimitedEngines],
])('with an engine that reads %s', (_, createEngines) => {
  it.each([0, 1, 2, 3])('restores a page that was rotated by %i quarter turns', async (turns) => {
    const engines = createEngines({
      textBlocks: rotateBlocks(BLOCKS, turns),
      faces: [rotateBox(FACE, turns)],
      barcodes: [rotateBox(BARCODE, turns)],
    });

    const page = await recognizePage(engines, { ...CARD, ...rotateSize(CARD, turns) }, OPTIONS);

    expect(page).toMatchObject({
      quarterTurns: (4 - turns) % 4,
      recognition: {
        width: CARD.width,
        height: CARD.height,
        textBlocks: BLOCKS.map(({ text, box }) => ({ text, box: approximateBox(box), angle: 0 })),
        faces: [approximateBox(FACE)],
        barcodes: [approximateBox(BARCODE)],
      },
    });
  });

  it('leaves an upright page alone, although its sideways small print is longer', async () => {
    const smallPrint = createSidewaysBlocks('Printed under licence. '.repeat(5).trim(), 1);
    const engines = createEngines({ textBlocks: [...BLOCKS, ...smallPrint] });

    expect((await recognizePage(engines, CARD, OPTIONS)).quarterTurns).toBe(0);
  });

  it.each([1, 3])('finds a number printed at %i quarter turns, once', async (turns) => {
    const [number] = createSidewaysBlocks('X4RT29F71', turns);
    const engines = createEngines({ textBlocks: [number, ...BLOCKS] });

    const { recognition } = await recognizePage(engines, CARD, OPTIONS);

    expect(recognition.textBlocks.slice(BLOCKS.length)).toMatchObject([
      { text: 'X4RT29F71', angle: 90 * turns, box: approximateBox(number.box) },
    ]);
  });

  it.each([0, 1, 2, 3])(
    'reads each line of a long receipt once at %i quarter turns',
    async (turns) => {
      const texts = Array.from({ length: 150 }, (_, index) => `Item number ${index}`);
      const blocks = texts.map((text, index) =>
        createTextBlock(text, { x: 0.1, y: index / 150, w: 0.6, h: 0.004 }),
      );
      const engines = createEngines({ textBlocks: rotateBlocks(blocks, turns) });
      const image = { uri: 'receipt.jpg', ...rotateSize({ width: 600, height: 6000 }, turns) };

      const { recognition } = await recognizePage(engines, image, { ...OPTIONS, mode: 'receipt' });

      expect(getPageText(recognition.textBlocks).split('\n')).toEqual(texts);
    },
  );
});

it.each(['id', 'document'])('finds a ghost portrait in %s mode', async (mode) => {
  const ghost = { x: 0.85, y: 0.4, w: 0.03, h: 0.05 };
  const engines = createLimitedEngines({ textBlocks: BLOCKS, faces: [FACE, ghost] });

  const { recognition } = await recognizePage(engines, CARD, { ...OPTIONS, mode });

  expect(recognition.faces).toEqual([FACE, ghost].map(approximateBox));
});

it('keeps the orientation that the user chose', async () => {
  const engines = createStandInEngines({ textBlocks: rotateBlocks(BLOCKS, 2) });

  const page = await recognizePage(engines, CARD, { ...OPTIONS, allowRotation: false });

  expect(page.quarterTurns).toBe(0);
});

it('finds the text and the face on a page that the user left upside down', async () => {
  const face = rotateBox(FACE, 2);
  const engines = createLimitedEngines({ textBlocks: rotateBlocks(BLOCKS, 2), faces: [face] });

  const { recognition } = await recognizePage(engines, CARD, { ...OPTIONS, allowRotation: false });

  expect(recognition).toMatchObject({
    textBlocks: BLOCKS.map(({ text, box }) => ({ text, box: approximateBox(rotateBox(box, 2)) })),
    faces: [approximateBox(face)],
  });
});

it('does not rotate a page for one short mark', async () => {
  const engines = createStandInEngines({ textBlocks: createSidewaysBlocks('906', 2) });

  expect((await recognizePage(engines, CARD, OPTIONS)).quarterTurns).toBe(0);
});

it.each(['faceDetector', 'barcodeDetector'])('rejects when only the %s fails', async (name) => {
  const failingDetector = { detect: () => Promise.reject(new Error('Model not loaded')) };
  const engines = { ...createStandInEngines({ textBlocks: BLOCKS }), [name]: failingDetector };

  await expect(recognizePage(engines, CARD, OPTIONS)).rejects.toThrow('Model not loaded');
});

describe('after a prefetch', () => {
  it('does not call the engines again', async () => {
    const engines = createStandInEngines({ textBlocks: BLOCKS });
    await prefetchRecognition(engines, CARD, 'id');
    engines.setFailure(new Error('Unexpected call'));

    const { recognition } = await recognizePage(engines, CARD, OPTIONS);

    expect(recognition.textBlocks).toHaveLength(BLOCKS.length);
  });

  it('starts afresh if the prefetch failed', async () => {
    const engines = createStandInEngines({ textBlocks: BLOCKS });
    engines.setFailure(new Error('Model not loaded'));
    await prefetchRecognition(engines, CARD, 'id');
    engines.setFailure(null);

    const { recognition } = await recognizePage(engines, CARD, OPTIONS);

    expect(recognition.textBlocks).toHaveLength(BLOCKS.length);
  });
});
