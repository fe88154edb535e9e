import type { Row } from './rows';

/** Columns of running text are read one after the other; tables and forms stay row by row. */
const MIN_PROSE_ROW_COUNT = 4;
const MIN_PROSE_ROW_SHARE = 0.6;
const MIN_PROSE_WORD_COUNT = 4;
const PROSE_WORD_PATTERN = /\p{Ll}{2}/u;
const MIN_GUTTER_WIDTH = 0.01;

function isProse(rows: readonly Row[]): boolean {
  const proseRows = rows.filter((row) => {
    const words = row.flatMap((block) => block.words);
    return words.filter(({ text }) => PROSE_WORD_PATTERN.test(text)).length >= MIN_PROSE_WORD_COUNT;
  });
  return proseRows.length >= Math.max(MIN_PROSE_ROW_COUNT, MIN_PROSE_ROW_SHARE * rows.length);
}

/** Splits the leading rows at `gutterX`, down to the first row with a block that crosses it. */
function splitAtGutter(rows: readonly Row[], gutterX: number) {
  const crossingIndex = rows.findIndex((row) =>
    row.some(({ box }) => box.x < gutterX && box.x + box.w > gutterX),
  );
  const section = crossingIndex === -1 ? rows : rows.slice(0, crossingIndex);
  const left = section.map((row) => row.filter(({ box }) => box.x < gutterX));
  const right = section.map((row) => row.filter(({ box }) => box.x >= gutterX));
  return {
    columns: [left, right].map((column) => column.filter((row) => row.length > 0)),
    rowCount: section.length,
  };
}

/** The two columns of running text that start at the first row, if there are any. */
function findLeadingColumns(rows: readonly Row[]) {
  // The second row gives the gutter when the first is indented.
  const gutters =
    rows[0].length < 2
      ? []
      : rows.slice(0, 2).flatMap((row) => row.slice(1).map(({ box }) => box.x - MIN_GUTTER_WIDTH));
  return gutters
    .map((gutterX) => splitAtGutter(rows, gutterX))
    .find(({ columns }) => columns.every(isProse));
}

/** Reorders `rows` so that each column of running text is complete before the next begins. */
export function separateColumns(rows: readonly Row[]): Row[] {
  const ordered: Row[] = [];
  let index = 0;
  while (index < rows.length) {
    const section = findLeadingColumns(rows.slice(index));
    ordered.push(...(section ? section.columns.flatMap(separateColumns) : [rows[index]]));
    index += section?.rowCount ?? 1;
  }
  return ordered;
}
