import { describe, expect, it } from 'vitest';
import { createDetection, TEST_PAGE } from '../../../test/helpers/detections';
import {
  addDetection,
  applyEdits,
  createEdits,
  deleteDetection,
  getDetectionsToStore,
  setCategoriesHidden,
  setDetectionBox,
  toggleDetection,
} from './edits';

const NO_EDITS = createEdits('solid');
const OTHER_BOX = { x: 0.6, y: 0.6, w: 0.2, h: 0.1 };
const NUMBER = createDetection();
const FACE = createDetection({ category: 'face', box: OTHER_BOX });
const DRAWN_BOX = { id: 'drawn', box: OTHER_BOX, matchedText: null };

function listHiddenFlags(detections, edits) {
  return applyEdits(TEST_PAGE.id, detections, edits).map(({ hidden }) => hidden);
}

it('toggles one box', () => {
  const edits = toggleDetection(NO_EDITS, FACE, [NUMBER, FACE]);

  expect(listHiddenFlags([NUMBER, FACE], edits)).toEqual([false, true]);
});

it('toggles boxes that lie on top of each other together', () => {
  const detections = [NUMBER, createDetection({ category: 'customWord' })];

  expect(listHiddenFlags(detections, toggleDetection(NO_EDITS, NUMBER, detections))).toEqual([
    true,
    true,
  ]);
});

it('hides a category also in detections that arrive later', () => {
  const edits = setCategoriesHidden(NO_EDITS, [], ['face'], true);

  expect(listHiddenFlags([NUMBER, FACE], edits)).toEqual([false, true]);
});

it('shows a category only in the detections that the user saw', () => {
  const [seen, later] = [createDetection({ hidden: true }), createDetection({ hidden: true })];

  const edits = setCategoriesHidden(NO_EDITS, [seen], ['idNumber'], false);

  expect(listHiddenFlags([seen, later], edits)).toEqual([false, true]);
});

it('hides a category including a box that was shown before', () => {
  const shown = toggleDetection(NO_EDITS, { ...NUMBER, hidden: true }, [NUMBER]);

  expect(
    listHiddenFlags([NUMBER], setCategoriesHidden(shown, [NUMBER], ['idNumber'], true)),
  ).toEqual([true]);
});

it('adds a drawn box to its own page only', () => {
  const edits = addDetection(NO_EDITS, TEST_PAGE, DRAWN_BOX);

  expect(applyEdits(TEST_PAGE.id, [], edits)).toMatchObject([{ category: 'manual', hidden: true }]);
  expect(applyEdits('other page', [], edits)).toEqual([]);
});

describe('getDetectionsToStore', () => {
  const getStored = (detections, edits) =>
    getDetectionsToStore(TEST_PAGE.id, detections, edits, () => 'copy');

  it('dismisses the old position of a moved suggestion', () => {
    expect(getStored([NUMBER], setDetectionBox(NO_EDITS, NUMBER, OTHER_BOX))).toMatchObject([
      { box: NUMBER.box, dismissed: true },
      { box: OTHER_BOX, dismissed: false },
    ]);
  });

  it('removes a deleted drawn box', () => {
    const drawn = createDetection({ category: 'manual', hidden: true });

    expect(getStored([drawn], deleteDetection(NO_EDITS, drawn))).toEqual([]);
  });
});
