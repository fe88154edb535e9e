import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { FULL_FRAME, rotateCorners } from '@/core/geometry';
import { BUSINESS_CARD, createTextPaper, drawPhoto, ID_FRONT } from '../../test/helpers/papers';
import {
  createColorReader,
  drawMarkers,
  drawShapes,
  readMarkers,
  UPRIGHT_MARKERS,
} from '../../test/helpers/photoFiles';
import { renderFilterPreviews, renderPage } from './renderPage';

const DEFAULT_ADJUSTMENTS = { corners: FULL_FRAME, shadowRemoved: true, filter: 'color' };
const LAMP_COLOR = '#E8D2A0';
const MIN_WHITE_LEVEL = 245;

const FEATURES = {
  darkBand: { x: 0, y: 0, w: 1240, h: 110, color: '#555555' },
  logo: { x: 960, y: 300, w: 200, h: 200, color: '#808080' },
  stamp: { x: 500, y: 1450, w: 160, h: 160, color: '#3050D0' },
  pencilLine: { x: 100, y: 1300, w: 1000, h: 6, color: '#A8A8A8' },
};
const LETTER = {
  ...createTextPaper('Lease', Array(16).fill('The tenant pays the rent on the first day')),
  color: 'white',
  rectangles: Object.values(FEATURES),
};
const LIT_PAPER = { x: 1100, y: 700, w: 0, h: 0 };
const SHADED_PAPER = { x: 600, y: 1380, w: 0, h: 0 };

const createUri = (bytes) => URL.createObjectURL(new Blob([bytes]));
const getSpread = (color) => Math.max(...color) - Math.min(...color);
const getMaxDifference = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));
const getHalfSize = ({ width, height }) => ({
  width: Math.round(width / 2),
  height: Math.round(height / 2),
});
const drawFlatPhoto = (paper) =>
  drawPhoto(paper, { corners: FULL_FRAME, size: getHalfSize(paper) });

/** Lights `paper` with a lamp, and casts the hard shadow of a phone from the bottom edge. */
async function drawShadedPhoto(paper, lampColor) {
  const light = drawShapes(
    getHalfSize(paper),
    `<rect width="100" height="100" fill="${lampColor}"/><path d="M15 55 L65 45 L80 100 H25 Z" opacity="0.5"/>`,
  );
  return sharp(await drawFlatPhoto(paper))
    .composite([{ input: await light.png().toBuffer(), blend: 'multiply' }])
    .png()
    .toBuffer();
}

/** Returns a function that reads the colour at the centre of a box of `paper`. */
async function createBoxReader(bytes, paper) {
  const readColor = await createColorReader(bytes);
  return ({ x, y, w, h }) => readColor((x + w / 2) / paper.width, (y + h / 2) / paper.height);
}

async function scanShadedPaper(
  paper,
  { mode = 'document', lampColor = LAMP_COLOR, ...adjustments } = {},
) {
  const uri = createUri(await drawShadedPhoto(paper, lampColor));
  const { image } = await renderPage(uri, { ...DEFAULT_ADJUSTMENTS, ...adjustments }, mode);
  return createBoxReader(image.bytes, paper);
}

describe('shadow removal on a letter', () => {
  let readColor;
  beforeAll(async () => {
    readColor = await scanShadedPaper(LETTER);
  }, 60_000);

  it('removes the yellow cast', () => {
    expect(Math.min(...readColor(LIT_PAPER))).toBeGreaterThan(MIN_WHITE_LEVEL);
  });

  it('removes a hard shadow', () => {
    expect(Math.min(...readColor(SHADED_PAPER))).toBeGreaterThan(MIN_WHITE_LEVEL);
  });

  it('keeps a stamp in the shadow blue', () => {
    expect(getMaxDifference(readColor(FEATURES.stamp), [0x30, 0x50, 0xd0])).toBeLessThan(30);
  });

  it.each([
    ['darkBand', 100],
    ['logo', 145],
    ['pencilLine', 190],
  ])('does not fade the %s', (featureName, maxLevel) => {
    expect(Math.max(...readColor(FEATURES[featureName]))).toBeLessThan(maxLevel);
  });

  it('gives the same colours under a different lamp', async () => {
    const readDaylightColor = await scanShadedPaper(LETTER, { lampColor: '#90A0B8' });

    const differences = [LIT_PAPER, ...Object.values(FEATURES)].map((box) =>
      getMaxDifference(readColor(box), readDaylightColor(box)),
    );
    expect(Math.max(...differences)).toBeLessThan(10);
  });
});

describe('shadow removal on a flatbed scan', () => {
  it('leaves a faint fill as it is', async () => {
    const fill = { ...FEATURES.logo, color: '#F6F6F6' };
    const uri = createUri(await drawFlatPhoto({ ...LETTER, rectangles: [fill] }));

    const { image } = await renderPage(uri, DEFAULT_ADJUSTMENTS, 'document');

    expect((await createBoxReader(image.bytes, LETTER))(fill)).toEqual([246, 246, 246]);
  });
});

describe('shadow removal on a pale band', () => {
  it('keeps the band behind white print', async () => {
    const band = { x: 0, y: 0, w: 1240, h: 120, color: '#B4B4B4' };
    const whiteLine = { x: 100, y: 50, w: 400, h: 16, color: 'white' };

    const readColor = await scanShadedPaper({ ...LETTER, rectangles: [band, whiteLine] });

    expect(Math.max(...readColor(band))).toBeLessThan(200);
  });
});

describe('shadow removal on an ID', () => {
  const PINK_ID = { ...ID_FRONT, color: '#F0C8D0' };
  const { width, height, portrait } = PINK_ID;

  it.each([
    ['shaded background', { x: 0.5 * width, y: 0.98 * height, w: 0, h: 0 }],
    ['face', { ...portrait, h: 0.7 * portrait.h }],
  ])('restores the colour of the %s', async (_, box) => {
    const readExpectedColor = await createBoxReader(await drawFlatPhoto(PINK_ID), PINK_ID);

    const readColor = await scanShadedPaper(PINK_ID, { mode: 'id', lampColor: 'white' });

    expect(getMaxDifference(readColor(box), readExpectedColor(box))).toBeLessThan(20);
  });
});

describe('shadow removal on a dark business card', () => {
  const DARK_CARD = {
    ...BUSINESS_CARD,
    color: '#282828',
    rectangles: [],
    texts: BUSINESS_CARD.texts.map((text) => ({ ...text, color: 'white' })),
  };

  it.each(['color', 'blackAndWhite'])('keeps the card dark under the %s filter', async (filter) => {
    const readColor = await scanShadedPaper(DARK_CARD, { mode: 'card', filter });

    expect(Math.max(...readColor({ x: 0, y: 0, w: 40, h: 40 }))).toBeLessThan(50);
  });
});

describe('shadow removal on a gray business card', () => {
  it('keeps white print lighter than the card', async () => {
    const whiteLine = { x: 600, y: 20, w: 400, h: 12, color: 'white' };
    const card = { ...BUSINESS_CARD, color: '#A0A0A0', rectangles: [whiteLine] };

    const readColor = await scanShadedPaper(card, { mode: 'card' });

    expect(readColor(whiteLine)[1] - readColor({ ...whiteLine, y: 50 })[1]).toBeGreaterThan(30);
  });
});

describe('appearance', () => {
  it('leaves the light as it is when shadow removal is off', async () => {
    const readColor = await scanShadedPaper(LETTER, { shadowRemoved: false });

    expect(getMaxDifference(readColor(SHADED_PAPER), [116, 105, 80])).toBeLessThan(4);
  });

  it('removes colour under the grayscale filter', async () => {
    const readColor = await scanShadedPaper(LETTER, { filter: 'grayscale' });

    expect(getSpread(readColor(FEATURES.stamp))).toBe(0);
  });

  it('keeps pencil dark under the black-and-white filter', async () => {
    const readColor = await scanShadedPaper(LETTER, { filter: 'blackAndWhite' });

    expect(readColor(FEATURES.pencilLine)[0]).toBeLessThan(100);
  });

  it('never makes a shadow black under the black-and-white filter', async () => {
    const readColor = await scanShadedPaper(LETTER, {
      filter: 'blackAndWhite',
      shadowRemoved: false,
    });

    expect(readColor(SHADED_PAPER)).toEqual([255, 255, 255]);
  });
});

describe('renderPage', () => {
  const createMarkerUri = async () => createUri(await drawMarkers().jpeg().toBuffer());

  it('rotates the page by the order of its corners', async () => {
    const adjustments = { ...DEFAULT_ADJUSTMENTS, corners: rotateCorners(FULL_FRAME, 1) };

    const { image } = await renderPage(await createMarkerUri(), adjustments, 'document');

    expect(await readMarkers(image.bytes)).toEqual(['white', 'black', 'gray', 'white']);
  });

  it('makes a thumbnail of the same page', async () => {
    const { thumbnail } = await renderPage(
      await createMarkerUri(),
      DEFAULT_ADJUSTMENTS,
      'document',
    );

    expect(thumbnail.height).toBeLessThan(300);
    expect(await readMarkers(thumbnail.bytes)).toEqual(UPRIGHT_MARKERS);
  });
});

describe('renderFilterPreviews', () => {
  it('returns a different image for each filter', async () => {
    const uri = createUri(await drawShadedPhoto(LETTER, LAMP_COLOR));

    const previews = await renderFilterPreviews(uri, DEFAULT_ADJUSTMENTS, 'document');

    expect(new Set(Object.values(previews)).size).toBe(3);
  });
});
