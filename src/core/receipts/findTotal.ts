import { findBest, getWeightedScore } from '../scoring';
import { createTermMatcher } from '../text/termMatcher';
import {
  DECIMAL_AMOUNT,
  findAmountRows,
  WHOLE_AMOUNT,
  type AmountKind,
  type AmountRow,
} from './amountRows';
import { TAX_TABLE_HEADINGS } from './vocabulary';

const WEIGHTS = {
  isFinalTotal: 2,
  isTotal: 4,
  isLastTotal: 1,
  isSubtotal: 1,
  isPaidByCard: 3,
  isPaidExactly: 2,
  isCashLessChange: 5,
  isCashWithChange: -3,
  isRoundedTotal: 4,
  isSumWithSurcharge: 2.5,
  isSumLessDiscount: 1.5,
  isRepeated: 0.5,
  relativeValue: 2,
};
const TOTAL_KINDS: AmountKind[] = ['finalTotal', 'inclusiveTotal', 'total'];
// Cash totals are rounded to a multiple of five cents.
const ROUNDING_STEP = 5;
// The totals are at the end, and the limit bounds the pairwise comparisons.
const MAX_ROW_COUNT = 60;

const taxTableHeadings = createTermMatcher(TAX_TABLE_HEADINGS);

function listValues(rows: readonly AmountRow[], kinds: readonly AmountKind[]): number[] {
  return rows.filter(({ kind }) => kind && kinds.includes(kind)).map((row) => row.value);
}

/** Change is also labelled "Balance", so the row after the cash counts when the two add up. */
function listChangeValues(rows: readonly AmountRow[], totals: readonly number[]): number[] {
  return rows
    .filter(({ kind, value }, index) => {
      const previous = rows[index - 1];
      return (
        kind === 'change' || (previous?.kind === 'cash' && totals.includes(previous.value - value))
      );
    })
    .map((row) => row.value);
}

/** The tax table below the payment has a "Total" row of its own. */
function removeTaxTable(rows: AmountRow[], lines: readonly string[]): AmountRow[] {
  const firstTotal = rows.find(({ kind }) => kind && TOTAL_KINDS.includes(kind));
  const headingIndex = lines.findIndex(
    (line, index) => firstTotal && index > firstTotal.lineIndex && taxTableHeadings.hasTerm(line),
  );
  return rows.filter(
    (row) => headingIndex < 0 || row.lineIndex < headingIndex || row.kind !== 'total',
  );
}

function findCandidateRows(lines: readonly string[]): AmountRow[] {
  const decimalRows = findAmountRows(lines, DECIMAL_AMOUNT);
  if (decimalRows.some((row) => row.kind)) return decimalRows;
  const wholeRows = findAmountRows(lines, WHOLE_AMOUNT).filter((row) => row.kind);
  return wholeRows.length > decimalRows.length ? wholeRows : decimalRows;
}

/** Labels are often misread, so each amount is also checked against the receipt's arithmetic. */
export function findTotal(lines: readonly string[]): string {
  const rows = removeTaxTable(findCandidateRows(lines), lines)
    .filter((row) => row.value > 0)
    .slice(-MAX_ROW_COUNT);
  const totals = listValues(rows, TOTAL_KINDS);
  const subtotals = listValues(rows, ['subtotal']);
  const sums = [...subtotals, ...totals];
  const surcharges = listValues(rows, ['surcharge']);
  const cashValues = listValues(rows, ['cash']);
  const changeValues = listChangeValues(rows, totals);
  const maxValue = Math.max(...rows.map((row) => row.value));

  const best = findBest(rows, ({ value }) =>
    getWeightedScore(WEIGHTS, {
      isFinalTotal: listValues(rows, ['finalTotal']).includes(value),
      isTotal: totals.includes(value),
      isLastTotal: totals.at(-1) === value,
      isSubtotal: subtotals.includes(value) && !totals.includes(value),
      isPaidByCard: listValues(rows, ['card']).includes(value),
      isPaidExactly: changeValues.length === 0 && cashValues.includes(value),
      isCashLessChange: changeValues.some((change) => cashValues.includes(value + change)),
      isCashWithChange: changeValues.length > 0 && value === Math.max(...cashValues),
      isRoundedTotal:
        value % ROUNDING_STEP === 0 &&
        sums.some((sum) => sum !== value && Math.abs(sum - value) < ROUNDING_STEP),
      isSumWithSurcharge: surcharges.some((surcharge) => sums.includes(value - surcharge)),
      isSumLessDiscount: listValues(rows, ['discount']).some((discount) =>
        sums.includes(value + discount),
      ),
      isRepeated: rows.filter((row) => row.value === value).length > 1,
      relativeValue: value / maxValue,
    }),
  );
  return best?.text ?? '';
}
