import { expect, it } from 'vitest';
import { createDetection, TEST_PAGE } from '../../../test/helpers/detections';
import { FULL_FRAME, getCoverage, rotateBox, rotateCorners } from '../geometry';
import { mergeDetails } from './mergeDetails';

const OPTIONS = { page: TEST_PAGE, hideNewDetails: true, createId: () => 'new' };
const { box: BOX } = createDetection();
const SHIFTED_BOX = { ...BOX, x: BOX.x + 0.01 };

const createDetail = (box) => ({ category: 'idNumber', box, matchedText: 'X4RT29F71' }) as const;

it.each([true, false])('adds a new detail with hidden = %s', (hideNewDetails) => {
  const merged = mergeDetails([], [createDetail(BOX)], { ...OPTIONS, hideNewDetails });

  expect(merged).toMatchObject([{ box: BOX, hidden: hideNewDetails }]);
});

it('keeps a stored detection that is not found again', () => {
  const stored = [createDetection({ hidden: true })];

  expect(mergeDetails(stored, [], OPTIONS)).toEqual(stored);
});

it('recognises a stored detection on a rotated page', () => {
  const stored = [createDetection()];
  const page = { ...TEST_PAGE, corners: rotateCorners(FULL_FRAME, 1) };

  expect(mergeDetails(stored, [createDetail(rotateBox(BOX, 1))], { ...OPTIONS, page })).toEqual(
    stored,
  );
});

it('grows a hidden box to cover both readings of its detail', () => {
  const merged = mergeDetails(
    [createDetection({ hidden: true })],
    [createDetail(SHIFTED_BOX)],
    OPTIONS,
  );

  expect(merged).toMatchObject([{ hidden: true }]);
  expect(getCoverage(BOX, merged[0].box)).toBeCloseTo(1, 9);
  expect(getCoverage(SHIFTED_BOX, merged[0].box)).toBeCloseTo(1, 9);
});

it.each([
  { hidden: false, dismissed: false },
  { hidden: false, dismissed: true },
])('keeps the choice %j when a detail is found again', (choice) => {
  const merged = mergeDetails([createDetection(choice)], [createDetail(SHIFTED_BOX)], OPTIONS);

  expect(merged).toMatchObject([choice]);
});

it('hides a detail of which the user had dismissed only a fragment', () => {
  const fragment = createDetection({ box: { ...BOX, w: BOX.w / 3 }, dismissed: true });

  const merged = mergeDetails([fragment], [createDetail(BOX)], OPTIONS);

  expect(merged).toMatchObject([{ box: BOX, hidden: true, dismissed: false }]);
});

it('grows the hidden box when a dismissed one matches too', () => {
  const stored = [createDetection({ dismissed: true }), createDetection({ hidden: true })];

  const [, hiddenDetection] = mergeDetails(stored, [createDetail(SHIFTED_BOX)], OPTIONS);

  expect(getCoverage(SHIFTED_BOX, hiddenDetection.box)).toBeCloseTo(1, 9);
});
