import { describe, expect, it } from 'vitest';
import { findDates } from './findDates';

function listReadings(text: string): string[] {
  return findDates(text).flatMap(({ candidates }) =>
    candidates.map(({ year, month, day }) => `${year}-${month}-${day}`),
  );
}

describe('findDates', () => {
  it.each([
    '23.08.1974',
    '08/23/1974',
    '1974-08-23',
    '23 08 1974',
    '23. 08. 1974',
    '23-08-74',
    '23AUG1974',
    '23 AUG/AOÛT 74',
    '23 SIEIAUG 1974',
    '23 8月/AUG 1974',
    'August 23rd, 1974',
    '23rd of August 1974',
    '23 de agosto de 1974',
    '23 Ağustos 1974',
    '23 августа 1974',
    '1974. augusztus 23',
    '23 VIII 1974',
    '1974年8月23日',
    '昭和49年 8月23日',
    '民國63年8月23日',
    '063/08/23',
    '１９７４年８月２３日',
  ])('reads all of %j', (text) => {
    expect(findDates(`on ${text} at`)).toEqual([
      { start: 3, end: 3 + text.length, candidates: [{ year: 1974, month: 8, day: 23 }] },
    ]);
  });

  it.each([
    '31.02.2020',
    '13/13/2020',
    '06.12.34.56.78',
    '1,234.56',
    '12 marches 2020',
    '10:11:12',
  ])('ignores %j', (text) => expect(findDates(text)).toEqual([]));

  it('lists the day-first reading of an ambiguous date first', () => {
    expect(listReadings('03/04/1990')).toEqual(['1990-4-3', '1990-3-4']);
  });

  it('separates a date from a time that follows without a space', () => {
    expect(listReadings('25/12/20188:13:39')).toEqual(['2018-12-25']);
  });

  it('finds both ends of a period', () => {
    expect(listReadings('2016.03.25-2036.03.25')).toEqual(['2016-3-25', '2036-3-25']);
  });

  it("skips a licence's field number", () => {
    expect(listReadings('3.14.07.1981')).toEqual(['1981-7-14']);
  });
});
