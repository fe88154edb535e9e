import { expect, it } from 'vitest';
import { createHistory, pushState, redoChange, undoChange } from './history';

const HISTORY = pushState(pushState(createHistory('a'), 'b'), 'c');

it('undoes changes in reverse order', () => {
  expect(undoChange(HISTORY).present).toBe('b');
  expect(undoChange(undoChange(HISTORY)).present).toBe('a');
});

it('redoes an undone change', () => {
  expect(redoChange(undoChange(HISTORY))).toEqual(HISTORY);
});

it('discards the undone changes on a new one', () => {
  expect(pushState(undoChange(HISTORY), 'd').future).toEqual([]);
});

it('ignores undo and redo at the ends of the history', () => {
  expect(undoChange(createHistory('a')).present).toBe('a');
  expect(redoChange(HISTORY).present).toBe('c');
});
