import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBoxCorners, rotateCorners } from '../geometry';
import { COUNTDOWN_MS, EMPTY_TRACK, restartCountdown, updateTrack } from './pageTracker';

const FRAME_INTERVAL_MS = COUNTDOWN_MS / 4;
const PAGE_BOX = { x: 0.2, y: 0.15, w: 0.6, h: 0.7 };

function createSignature(seed) {
  const values = fc.sample(fc.noBias(fc.integer({ min: -40, max: 40 })), { seed, numRuns: 1024 });
  return Float32Array.from(values, (value) => value / 1000);
}

const FIRST_SIGNATURE = createSignature(1);
const SECOND_SIGNATURE = createSignature(2);

function createPage({ signature = FIRST_SIGNATURE, isSharp = true, ...box } = {}) {
  return { corners: getBoxCorners({ ...PAGE_BOX, ...box }), signature, isSharp };
}

const repeatPage = (count, options?) => Array.from({ length: count }, () => createPage(options));

function trackPages(pages, capturedSignatures = []) {
  return pages.reduce(
    (track, page, index) =>
      updateTrack(track, { page, timeMs: index * FRAME_INTERVAL_MS, capturedSignatures }),
    EMPTY_TRACK,
  );
}

describe('overlay', () => {
  const { corners } = createPage();

  it('stays still under detection noise', () => {
    const track = trackPages([createPage(), createPage({ x: 0.205 }), createPage({ y: 0.146 })]);
    expect(track.page.corners).toEqual(corners);
  });

  it('follows a slow movement', () => {
    const track = trackPages([createPage(), ...repeatPage(3, { x: 0.24 })]);
    expect(track.page.corners[0][0]).toBeGreaterThan(0.23);
  });

  it('ignores one wrong detection', () => {
    expect(trackPages([createPage(), createPage({ w: 0.3 })]).page.corners).toEqual(corners);
  });

  it('jumps when a second frame confirms the new position', () => {
    const track = trackPages([createPage(), ...repeatPage(2, { x: 0.35 })]);
    expect(track.page.corners[0][0]).toBe(0.35);
  });

  it('survives one frame without a page', () => {
    expect(trackPages([createPage(), null]).page.corners).toEqual(corners);
  });

  it('disappears when the page is gone', () => {
    expect(trackPages([createPage(), null, null])).toEqual(EMPTY_TRACK);
  });

  it('does not spin when the detector starts at another corner', () => {
    const reorderedPage = { ...createPage(), corners: rotateCorners(corners, 1) };
    expect(trackPages([createPage(), reorderedPage, reorderedPage]).page.corners).toEqual(corners);
  });
});

describe('auto capture', () => {
  it('counts down while the page is steady', () => {
    expect(trackPages(repeatPage(4)).status).toBe('steady');
  });

  it('is due when the countdown ends', () => {
    expect(trackPages(repeatPage(5)).status).toBe('due');
  });

  it('is not due on a frame without the page', () => {
    expect(trackPages([...repeatPage(4), null]).status).toBe('steady');
  });

  it('restarts when the page drifts', () => {
    const pages = [0.2, 0.21, 0.22, 0.225, 0.24].map((x) => createPage({ x }));
    expect(trackPages(pages).status).toBe('found');
  });

  it('restarts when another sheet takes the same position', () => {
    expect(trackPages([...repeatPage(4), createPage({ signature: SECOND_SIGNATURE })]).status).toBe(
      'found',
    );
  });

  it('restarts after restartCountdown', () => {
    const frame = { page: createPage(), timeMs: COUNTDOWN_MS, capturedSignatures: [] };
    expect(updateTrack(restartCountdown(trackPages(repeatPage(4))), frame).status).toBe('found');
  });

  it.each([
    ['blurred', { isSharp: false }],
    ['tooSmall', { w: 0.3, h: 0.3 }],
    ['outOfFrame', { x: -0.05 }],
  ])('waits while the page is %s', (status, options) => {
    expect(trackPages(repeatPage(10, options)).status).toBe(status);
  });

  it('takes a long, narrow receipt', () => {
    expect(trackPages(repeatPage(5, { w: 0.1, h: 0.8 })).status).toBe('due');
  });

  it('does not take a captured page that leaves the view and returns', () => {
    const pages = [createPage(), null, null, ...repeatPage(10, { x: 0.3 })];
    expect(trackPages(pages, [FIRST_SIGNATURE]).status).toBe('captured');
  });

  it('does not take a captured page whose appearance changes gradually', () => {
    const blendSignatures = (weight) =>
      FIRST_SIGNATURE.map((value, index) => value + (SECOND_SIGNATURE[index] - value) * weight);
    const pages = [0, 0.3, 0.5, 0.7].map((weight) =>
      createPage({ signature: blendSignatures(weight) }),
    );
    expect(trackPages(pages, [FIRST_SIGNATURE]).status).toBe('captured');
  });

  it('takes the next sheet in the position of a captured page', () => {
    const pages = [createPage(), ...repeatPage(5, { signature: SECOND_SIGNATURE })];
    expect(trackPages(pages, [FIRST_SIGNATURE]).status).toBe('due');
  });
});
