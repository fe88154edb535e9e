import { describe, expect, it } from 'vitest';
import { createGridPage } from '../../../../test/helpers/details';
import { detectDetails } from '../detectDetails';

/** The details of a page with `text`, when a later page of the scan has `sourceText`. */
function findRepeatedTexts(sourceText: string, text: string) {
  const pages = [text, sourceText].map((drawing) => createGridPage(drawing));
  return detectDetails(pages, { mode: 'document' })[0].map(({ matchedText }) => matchedText);
}

const MRZ_ROW = 'L898902C36UTO7408122F1204159ZE184226B<<<<<10';

describe('repeats', () => {
  it.each([
    ['DOB 22/07/1961', 'Berg, 22 juillet 1961', '22 juillet 1961'],
    ['DOB 22/07/1961', 'Berg 19610722', '19610722'],
    ['Account 43817265', 'Page 2, 43817265', '43817265'],
    ['Account 43817265', 'Page 2, 438I7265', '438I7265'],
    ['Account 43817265', 'Order 004381726599', '43817265'],
    ['Passport No. ZS 0000177', 'Copy of ZS0000177', 'ZS0000177'],
    [MRZ_ROW, 'Copy of L898902C3', 'L898902C3'],
    [MRZ_ROW, 'Berg, August 12, 1974', 'August 12, 1974'],
  ])('knowing %j, finds it in %j', (sourceText, text, expected) => {
    expect(findRepeatedTexts(sourceText, text)).toEqual([expected]);
  });

  it.each([
    ['DOB 22/07/1961', 'Signed 22 July 2021'],
    ['Account 123456', 'Total 1,234.56'],
    ['Account 123456', 'Item 991234567'],
    [MRZ_ROW, 'Until 15 April 2012'],
  ])('knowing %j, finds nothing in %j', (sourceText, text) => {
    expect(findRepeatedTexts(sourceText, text)).toEqual([]);
  });
});
