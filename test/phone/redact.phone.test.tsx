import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PAGE_MARGIN } from '@/components/viewer/viewport';
import { getBoxCenter, getCoverage } from '@/core/geometry';
import { renderRedaction } from '@/imaging/renderRedaction';
import { LETTER_LINES, pressButton, renderScanDetail } from './renderScanDetail';

jest.mock('@/imaging/renderRedaction', () => ({
  renderRedaction: jest.fn(async () => ({ bytes: Uint8Array.of(1) })),
}));

const DISPLAY_SIDE = 400;
const NAME_BOX = LETTER_LINES[0].words[2].box;
const EMAIL_BOX = LETTER_LINES[1].words[2].box;

/** Query results and gesture callbacks are delivered through timers. */
function flushTimers() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderRedact(options?) {
  const result = await renderScanDetail(options);
  await pressButton('Redact');
  await screen.findByText('Hide all');
  const side = DISPLAY_SIDE + 2 * PAGE_MARGIN;
  fireEvent(await screen.findByTestId('page-viewer'), 'layout', {
    nativeEvent: { layout: { width: side, height: side } },
  });
  await flushTimers();
  return result;
}

function getTouch([x, y]) {
  return { x: PAGE_MARGIN + x * DISPLAY_SIDE, y: PAGE_MARGIN + y * DISPLAY_SIDE };
}

async function fireGesture(testId, events) {
  await flushTimers();
  fireGestureHandler(getByGestureTestId(testId), events);
  await flushTimers();
}

async function applyAndGetRender() {
  await pressButton('Apply');
  await screen.findByRole('radio', { name: 'Redacted', checked: true });
  const [, boxes, style] = renderRedaction.mock.lastCall;
  return { boxes, style };
}

it('covers the found details after "Hide all" and Apply', async () => {
  await renderRedact();

  await pressButton('Hide all');

  const { boxes } = await applyAndGetRender();
  expect(getCoverage(EMAIL_BOX, boxes[0])).toBeCloseTo(1);
});

it('applies the blur style', async () => {
  await renderRedact();
  await pressButton('Hide all');

  fireEvent.press(screen.getByRole('switch', { name: 'Blur' }));

  expect((await applyAndGetRender()).style).toBe('blur');
});

it('covers a drawn box', async () => {
  await renderRedact();
  fireEvent.press(screen.getByRole('switch', { name: 'Draw' }));

  await fireGesture('page-pan', [
    { state: State.BEGAN, ...getTouch([0.25, 0.5]) },
    { state: State.ACTIVE, ...getTouch([0.5, 0.6]) },
    { state: State.END, ...getTouch([0.75, 0.75]) },
  ]);

  expect((await applyAndGetRender()).boxes).toEqual([{ x: 0.25, y: 0.5, w: 0.5, h: 0.25 }]);
});

it('adds a tapped word to the always-hidden words', async () => {
  await renderRedact();

  await fireGesture('page-tap', [{ state: State.ACTIVE, ...getTouch(getBoxCenter(NAME_BOX)) }]);
  await pressButton('Always hide this');

  expect(await screen.findByLabelText('Always-hidden word: 1 of 1 hidden')).toBeOnTheScreen();
});

it('lets a screen reader hide text from the list', async () => {
  await renderRedact();

  await pressButton('List');
  await pressButton('Hide Signed by Rivera');

  expect(await screen.findByText('Added by you: Signed by Rivera')).toBeOnTheScreen();
});

it('presents a failed page as not checked', async () => {
  await renderRedact({ ocrStatus: 'failed' });

  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
});

it('presents a page as not checked until its recognition finishes', async () => {
  const { finishRecognition } = await renderRedact({ ocrStatus: 'pending' });
  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();

  finishRecognition();

  expect(await screen.findByText('1 detail found')).toBeOnTheScreen();
});

it('extends "Hide all" to details that are found afterwards', async () => {
  const { finishRecognition } = await renderRedact({ ocrStatus: 'pending' });
  await pressButton('Hide all');

  finishRecognition();

  expect(await screen.findByLabelText('E-mail: 1 of 1 hidden')).toBeOnTheScreen();
});

it('keeps the edits when Apply fails', async () => {
  await renderRedact();
  await pressButton('Hide all');
  renderRedaction.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Apply');

  expect(await screen.findByText(/Storage is full/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('E-mail: 1 of 1 hidden')).toBeOnTheScreen();
});

it('asks before leaving with unapplied changes', async () => {
  await renderRedact();
  await pressButton('Hide all');

  await pressButton('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
