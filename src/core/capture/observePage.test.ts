import { describe, expect, it } from 'vitest';
import {
  decodeCameraFrame,
  drawCameraFrame,
  getFramedCorners,
} from '../../../test/helpers/cameraFrames';
import { ID_BACK, ID_FRONT, INVOICE, PAYSLIP } from '../../../test/helpers/papers';
import { alignCorners, getMaxCornerDistance } from './corners';
import { observePage } from './observePage';
import { EMPTY_TRACK, updateTrack } from './pageTracker';

const BLANK_PAPER = { width: 1240, height: 1754, texts: [] };

async function observePaper(paper, view = {}, quarterTurns = 0) {
  return observePage(
    await decodeCameraFrame(await drawCameraFrame(paper, view), view),
    quarterTurns,
  );
}

function getCornerError({ corners }, paper) {
  const expectedCorners = getFramedCorners(paper);
  return getMaxCornerDistance(alignCorners(corners, expectedCorners), expectedCorners);
}

function getStatusAfterCapture(capturedPage, page) {
  return updateTrack(EMPTY_TRACK, { page, timeMs: 0, capturedSignatures: [capturedPage.signature] })
    .status;
}

describe('corners', () => {
  it.each([0, 1, 2, 3])('match a preview that is rotated by %i quarter turns', async (turns) => {
    const page = await observePaper(INVOICE, { rotation: -90 * turns }, turns);
    expect(getCornerError(page, INVOICE)).toBeLessThan(0.02);
  });
});

describe('sharpness', () => {
  it('accepts a focused page', async () => {
    expect((await observePaper(INVOICE)).isSharp).toBe(true);
  });

  it('accepts a focused page without print', async () => {
    expect((await observePaper(BLANK_PAPER)).isSharp).toBe(true);
  });

  it('rejects a page that is out of focus', async () => {
    expect((await observePaper(INVOICE, { blurSigma: 1.5 })).isSharp).toBe(false);
  });
});

describe('signature', () => {
  it.each([
    ['from further away', { scale: 0.65 }],
    ['at another angle', { skew: -0.1 }],
    ['in dimmer light', { brightness: 0.6 }],
    ['upside down', { rotation: 180 }],
  ])('recognises a captured page %s', async (_, view) => {
    const status = getStatusAfterCapture(
      await observePaper(INVOICE),
      await observePaper(INVOICE, view),
    );
    expect(status).toBe('captured');
  });

  it('recognises a captured page without print', async () => {
    const movedPage = await observePaper(BLANK_PAPER, { scale: 0.7 });
    expect(getStatusAfterCapture(await observePaper(BLANK_PAPER), movedPage)).toBe('captured');
  });

  it.each([
    ['the back of an ID from its front', ID_FRONT, ID_BACK],
    ['the next sheet with the same layout', INVOICE, PAYSLIP],
  ])('distinguishes %s', async (_, capturedPaper, nextPaper) => {
    const status = getStatusAfterCapture(
      await observePaper(capturedPaper),
      await observePaper(nextPaper),
    );
    expect(status).toBe('found');
  });
});
