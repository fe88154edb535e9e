import { describe, expect, it } from 'vitest';
import { createGridPage, findCoveringCategory, isReadable } from '../../../../test/helpers/details';
import type { PageRecognition } from '../../model';
import { detectDetails } from '../detectDetails';

function detectOnId(page: PageRecognition) {
  return detectDetails([page], { mode: 'id' })[0];
}

function findCategory(drawing: string, text: string) {
  const page = createGridPage(drawing);
  return findCoveringCategory(detectOnId(page), page.getBox(text));
}

describe('machine-readable zones', () => {
  it('covers a tail that was not read', () => {
    const row = 'P<UTOERIKSSON<<ANNA'.padEnd(44, '~');
    expect(findCategory(`\n  ${row}`, row)).toBe('idNumber');
  });

  it('covers a row that was not read', () => {
    const row = '~'.repeat(44);
    expect(findCategory(`\n  ${row}\n  L898902C36UTO7408122F12`, row)).toBe('idNumber');
  });

  it('covers the start of a row whose end alone was read', () => {
    const row = 'ZE184226B<<<<<10'.padStart(44, '~');
    expect(findCategory(`\n  ${row}`, row)).toBe('idNumber');
  });

  it('covers the whole zone from the middle of its name row', () => {
    const nameRow = '~~~~~~~~KSSON<<ANNA'.padEnd(44, '~');
    const numberRow = '~'.repeat(44);
    expect(findCategory(`\n  ${nameRow}\n  ${numberRow}`, numberRow)).toBe('idNumber');
  });

  it('gives one box for a whole zone', () => {
    const page = createGridPage(`
      I<UTOD231458907<<<<<<<<<<<<<<<
      7408122F1204159UTO<<<<<<<<<<<6
      ERIKSSON<<ANNA<MARIA<<<<<<<<<<`);
    expect(detectOnId(page)).toHaveLength(1);
  });
});

describe('captioned fields', () => {
  it('covers an unread value under its caption', () => {
    expect(findCategory('  Date of birth\n  ~~~~~~~~~~', '~~~~~~~~~~')).toBe('birthDate');
  });

  it('covers an unread value beside its caption', () => {
    expect(findCategory('\n  Document No: ~~~~~~~~~', '~~~~~~~~~')).toBe('idNumber');
  });

  it('covers a value that was read as letters', () => {
    expect(findCategory('  Date of birth\n  IZ.OB.IgGA', 'IZ.OB.IgGA')).toBe('birthDate');
  });

  it('covers an address under a garbled caption', () => {
    expect(findCategory('  DOMCILO\n  LA MARINA', 'LA MARINA')).toBe('address');
  });

  it('covers a street and its town when no caption was read', () => {
    expect(findCategory('  8 TUI GLEN\n  PAPATOETOE', 'PAPATOETOE')).toBe('address');
  });

  it('ignores a label inside a sentence', () => {
    const page = createGridPage('  Report any change of address at once\n  Ministry of Transport');
    expect(detectOnId(page)).toEqual([]);
  });
});

describe('laser images', () => {
  it('covers the surroundings of a second birth date', () => {
    const drawing = `
      Date of birth
      12.08.1964            ~~~~
                          12 08 1964`;
    const page = createGridPage(drawing);
    expect(isReadable(detectOnId(page), page.getBox('~~~~'))).toBe(false);
  });
});

describe('pictures', () => {
  const face = { x: 0.1, y: 0.15, w: 0.1, h: 0.2 };

  it('grows a face over its hair and neck', () => {
    const details = detectOnId({ ...createGridPage(''), faces: [face] });
    expect(findCoveringCategory(details, { x: 0.06, y: 0.02, w: 0.18, h: 0.42 })).toBe('face');
  });

  it('stops a portrait at the title above it', () => {
    const page = { ...createGridPage('\n          PASSPORT'), faces: [face] };
    expect(isReadable(detectOnId(page), page.getBox('PASSPORT'))).toBe(true);
  });

  it('covers a barcode whose box is a fifth short', () => {
    const barcode = { x: 0.2, y: 0.5, w: 0.5, h: 0.1 };
    const details = detectOnId({ ...createGridPage(''), barcodes: [{ ...barcode, w: 0.4 }] });
    expect(findCoveringCategory(details, barcode)).toBe('barcode');
  });
});
