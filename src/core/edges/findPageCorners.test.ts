import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectCorners, DETECTION_SIZE, findPageCorners } from '.';
import {
  createBackground,
  createEllipse,
  createPolygon,
  createPrint,
  createRandomShapes,
  createRectangle,
  getCornerError,
  projectLayers,
  renderScene,
  SCENE_SIZE,
} from '../../../test/helpers/pageScenes';
import { FULL_FRAME, isConvexQuad, limitSize, mapQuad } from '../geometry';

const MAX_CORNER_ERROR = 4;
const PAPER_COLOR = '#f4f4f6';
const INK_COLOR = '#222';
const DESK = createBackground('#6b5138');
const PAPER = createBackground(PAPER_COLOR);
const BODY_TEXT = createPrint(INK_COLOR, 0.1, 0.9);

/** The corners of a centered rectangle of `width` × `height` scene pixels, rotated clockwise. */
function createCorners(width, height, degrees, [centerX, centerY] = [0.5, 0.5]) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return mapQuad(FULL_FRAME, ([u, v]) => {
    const [x, y] = [(u - 0.5) * width, (v - 0.5) * height];
    return [
      centerX + (x * cosine - y * sine) / SCENE_SIZE.width,
      centerY + (x * sine + y * cosine) / SCENE_SIZE.height,
    ];
  });
}

const PAGE_CORNERS = [
  [0.22, 0.16],
  [0.8, 0.2],
  [0.86, 0.84],
  [0.1, 0.8],
];
const PAGE = projectLayers(PAGE_CORNERS, [PAPER, BODY_TEXT]);
const CARD_CORNERS = createCorners(560, 340, 7);

const findCorners = (layers, size?) => findPageCorners(renderScene(layers, size));

function expectCorners(layers, expectedCorners) {
  expect(getCornerError(findCorners(layers), expectedCorners)).toBeLessThan(MAX_CORNER_ERROR);
}

describe('a page in a photo', () => {
  const woodGrain = createRandomShapes(120, ([y, thickness, shade]) =>
    createRectangle(`rgba(40,20,0,${shade / 2})`, 0, y, 1, thickness / 80),
  );
  const leaves = createRandomShapes(900, ([x, y, shade]) =>
    createEllipse(`rgb(40,${Math.round(50 + 150 * shade)},30)`, [x, y], 0.04, 0.012),
  );

  it.each([
    ['a plain desk', []],
    ['wood grain', woodGrain],
    ['leaves', leaves],
    ['a pale desk', createBackground('#f6f0e8')],
  ])('is found on %s', (_, background) => {
    expectCorners([DESK, background, PAGE], PAGE_CORNERS);
  });

  it.each([
    ['a thumb over an edge', createEllipse('#d9a583', [0.13, 0.55], 0.13, 0.05)],
    ['a thumb over a corner', createEllipse('#d9a583', PAGE_CORNERS[2], 0.08, 0.06)],
    ['a cable across it', createRectangle('#111', 0, 0.6, 1, 0.01)],
    ['a hard shadow across it', createRectangle('rgba(0,0,0,0.4)', 0, 0.6, 1, 0.4)],
  ])('is found with %s', (_, occluder) => {
    expectCorners([DESK, PAGE, occluder], PAGE_CORNERS);
  });

  it.each([
    ['level', createCorners(500, 700, 0)],
    ['rotated by 40°', createCorners(400, 560, 40)],
    ['rotated by -40°', createCorners(400, 560, -40)],
    ['small and off center', createCorners(200, 280, 10, [0.3, 0.3])],
    ['a 1:10 receipt', createCorners(92, 920, 5)],
    ['missing a corner outside the frame', createCorners(500, 700, 20, [0.62, 0.5])],
  ])('is found when it is %s', (_, corners) => {
    expectCorners([DESK, projectLayers(corners, [PAPER, BODY_TEXT])], corners);
  });

  it('ends at the frame when both of its ends are outside', () => {
    const corners = [
      [0.3, 0],
      [0.65, 0],
      [0.72, 1],
      [0.33, 1],
    ];
    expectCorners([DESK, projectLayers(corners, [PAPER, BODY_TEXT])], corners);
  });

  it('keeps its true corners when a fold bends its sides', () => {
    const upperHalf = createPolygon('#c8c8cc', [
      [0, 0],
      [1, 0],
      [0.95, 0.5],
      [0.05, 0.5],
    ]);
    const lowerHalf = createPolygon(PAPER_COLOR, [
      [0.05, 0.5],
      [0.95, 0.5],
      [1, 1],
      [0, 1],
    ]);
    expectCorners(
      [DESK, projectLayers(PAGE_CORNERS, [upperHalf, lowerHalf, BODY_TEXT])],
      PAGE_CORNERS,
    );
  });

  it('keeps print that curves past the line between its corners', () => {
    const curledPaper = createPolygon(PAPER_COLOR, [
      [0.2, 0.1],
      [0.7, 0.1],
      [0.77, 0.5],
      [0.7, 0.9],
      [0.2, 0.9],
    ]);
    const print = projectLayers(createCorners(400, 300, 0, [0.53, 0.5]), [
      createPrint(INK_COLOR, 0, 1, 0.06),
    ]);
    const [, [topRightX], [bottomRightX]] = findCorners([DESK, curledPaper, print]);
    expect(Math.min(topRightX, bottomRightX)).toBeGreaterThan(0.75);
  });

  it.each([6, -6])('is the top sheet of a pile, rotated by %i°', (degrees) => {
    const lowerSheet = projectLayers(createCorners(420, 590, -degrees), [PAPER]);
    const topCorners = createCorners(420, 590, degrees);
    expectCorners([DESK, lowerSheet, projectLayers(topCorners, [PAPER, BODY_TEXT])], topCorners);
  });

  it('is found in a live frame to within one of its pixels', () => {
    const frame = renderScene([DESK, PAGE]).sampleQuad(
      FULL_FRAME,
      limitSize(SCENE_SIZE, DETECTION_SIZE),
    );
    expect(getCornerError(detectCorners(frame), PAGE_CORNERS)).toBeLessThan(
      SCENE_SIZE.width / frame.width,
    );
  });
});

describe('a card in a photo', () => {
  const cardText = createPrint(INK_COLOR, 0.45, 0.85, 0.1);

  it('is found when it is darker than the desk', () => {
    const card = [createBackground('#14284b'), createPrint('#fff', 0.45, 0.85, 0.1)];
    expectCorners([createBackground('#ddd'), projectLayers(CARD_CORNERS, card)], CARD_CORNERS);
  });

  it('includes a header band whose color is close to the desk’s', () => {
    const header = [createRectangle('#1c2438', 0, 0, 1, 0.28), createPrint('#fff', 0.1, 0.2, 0.1)];
    expectCorners(
      [createBackground('#222'), projectLayers(CARD_CORNERS, [PAPER, ...header, cardText])],
      CARD_CORNERS,
    );
  });

  it('has its rounded corners completed', () => {
    const [radiusX, radiusY] = [0.05, 0.08];
    const roundedCard = [
      createRectangle(PAPER_COLOR, radiusX, 0, 1 - 2 * radiusX, 1),
      createRectangle(PAPER_COLOR, 0, radiusY, 1, 1 - 2 * radiusY),
      ...FULL_FRAME.map(([x, y]) =>
        createEllipse(
          PAPER_COLOR,
          [Math.abs(x - radiusX), Math.abs(y - radiusY)],
          radiusX,
          radiusY,
        ),
      ),
    ];
    expectCorners([DESK, projectLayers(CARD_CORNERS, [...roundedCard, cardText])], CARD_CORNERS);
  });
});

describe('an image that is already cropped', () => {
  const surroundingText = [createPrint(INK_COLOR, 0.06, 0.24), createPrint(INK_COLOR, 0.76, 0.94)];
  const table = [
    createRectangle(INK_COLOR, 0.08, 0.3, 0.84, 0.4),
    createRectangle(PAPER_COLOR, 0.084, 0.303, 0.832, 0.394),
    createPrint(INK_COLOR, 0.34, 0.67),
  ];
  const portrait = [
    createRectangle('#5878a8', 0.3, 0.3, 0.4, 0.4),
    createEllipse('#d9a583', [0.5, 0.5], 0.11, 0.12),
  ];
  const bands = [
    createRectangle('#14284b', 0, 0, 1, 0.2),
    createRectangle('#14284b', 0, 0.85, 1, 0.15),
    createPrint('#fff', 0.07, 0.13),
    createPrint(INK_COLOR, 0.3, 0.75),
  ];

  it.each([
    ['only text', [BODY_TEXT]],
    ['a ruled table', [...surroundingText, ...table]],
    ['a portrait', [...surroundingText, ...portrait]],
    ['a dark header and footer', bands],
    ['nothing on it', []],
  ])('stays whole with %s', (_, content) => {
    expect(findCorners([PAPER, ...content])).toBeNull();
  });

  it('stays whole when it is a dark screenshot with a light panel', () => {
    const panel = projectLayers(createCorners(600, 500, 0), [PAPER, BODY_TEXT]);
    const heading = createPrint('#fff', 0.06, 0.09);
    expect(findCorners([createBackground('#111'), heading, panel])).toBeNull();
  });

  it('stays whole when it has a thin border', () => {
    const page = projectLayers(createCorners(742, 998, 0), [PAPER, BODY_TEXT]);
    expect(findCorners([DESK, page])).toBeNull();
  });

  it('stays whole when it was scanned askew', () => {
    const content = projectLayers(createCorners(768, 1024, 3), [...surroundingText, ...portrait]);
    expect(findCorners([PAPER, content])).toBeNull();
  });

  it.each([
    { width: 1, height: 1 },
    { width: 4, height: 3000 },
  ])('stays whole at $width × $height', (size) => {
    expect(findCorners([DESK, PAGE], size)).toBeNull();
  });
});

it('returns null or a clockwise convex quad for any scene', () => {
  const coordinate = fc.noBias(fc.integer({ min: -20, max: 120 })).map((percent) => percent / 100);
  const polygon = fc.record({
    color: fc.constantFrom(PAPER_COLOR, INK_COLOR, '#c33', '#8ac'),
    points: fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 6 }),
  });
  fc.assert(
    fc.property(fc.array(polygon, { maxLength: 6 }), (polygons) => {
      const corners = findCorners([DESK, polygons], { width: 300, height: 400 });
      return corners === null || isConvexQuad(corners);
    }),
    { seed: 1, numRuns: 60 },
  );
});
