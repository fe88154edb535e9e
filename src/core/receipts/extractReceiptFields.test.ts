import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRecognizedPage } from '../../../test/helpers/recognizedPage';
import { extractReceiptFields } from './extractReceiptFields';

const extractFields = (...pageTexts) =>
  extractReceiptFields(pageTexts.map((text) => createRecognizedPage(text.split('\n'))));

it('reads a receipt across its pages', () => {
  expect(
    extractFields('# GREENLEAF MARKET\n18/12/2024 17:42\nBread\t4.20', 'Milk\t1.35\nTOTAL\t5.55'),
  ).toEqual({
    merchant: 'GREENLEAF MARKET',
    date: '18/12/2024',
    total: '5.55',
  });
});

it('leaves every field empty without a recognised page', () => {
  expect(extractFields()).toEqual({ merchant: '', date: '', total: '' });
});

it('accepts any text', () => {
  const lines = fc.array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })));
  fc.assert(
    fc.property(lines, (texts) => void extractFields(texts.join('\n'))),
    { seed: 1 },
  );
});

describe('merchant', () => {
  it.each([
    ['follows a heading', 'TAX INVOICE\nCopper Kettle\n8 Quay Road', 'Copper Kettle'],
    ['follows a greeting', '** Welcome to Copper Kettle! **\nEvery day fresh', 'Copper Kettle'],
    ['follows a handwritten note', 'alex lunch\nCOPPER KETTLE\n8 Quay Road', 'COPPER KETTLE'],
    ['is set larger than a slogan', 'Save More Today\n# Brightmoor\n8 Quay Road', 'Brightmoor'],
    ['drops a branch number', 'GREENLEAF #0412', 'GREENLEAF'],
    ['drops a registration number', 'Seri Contoh Sdn. Bhd. (123456-X)', 'Seri Contoh Sdn. Bhd.'],
    [
      'continues on a second line',
      'NORTHPORT\nHARDWARE LTD\n8 Quay Road',
      'NORTHPORT HARDWARE LTD',
    ],
    ['continues after an ampersand', 'FINCH &\nABBOTT\n8 Quay Road', 'FINCH & ABBOTT'],
    ['has common words repaired', 'C0RNER FHARHACY', 'CORNER PHARMACY'],
    ['is not the label of a company number', 'Copper Kettle\nCompany No: 1234567', 'Copper Kettle'],
    [
      'is not the shopping centre',
      'Brightmoor\nRiverside Shopping Centre\n8 Quay Road',
      'Brightmoor',
    ],
    ['is not a column heading', 'Copper Kettle\nPrice Inc. VAT', 'Copper Kettle'],
    ['is not an item', 'Brightmoor\n18/12/2024\nCoffee\t3.20', 'Brightmoor'],
    ['may be Japanese', '領収書\n青葉ストア\n東京都中央区1-2-3', '青葉ストア'],
  ])('%s', (_, text, expected) => {
    expect(extractFields(text).merchant).toBe(expected);
  });
});

describe('date', () => {
  it.each([
    ['is kept as printed', 'Mar 5, 2024 1:15 PM', 'Mar 5, 2024'],
    ['is not a return deadline', 'Return by 17/01/2025\n18/12/2024', '18/12/2024'],
    ['is not part of a reference', 'Ref A-24/06/03\n04/06/2024', '04/06/2024'],
    ['may have no separators beside its label', 'Date 20240604', '20240604'],
    ['is not an item code', '20240604 Bread 4.20', ''],
  ])('%s', (_, text, expected) => {
    expect(extractFields(text).date).toBe(expected);
  });
});

describe('total', () => {
  it.each([
    ['is not the subtotal', 'Subtotal\t$20.00\nTax\t$1.65\nTotal\t$21.65', '$21.65'],
    ['is not the cash tendered', 'Total\t15.00\nTotal paid\t20.00\nChange\t5.00', '15.00'],
    ['is not the balance returned', 'Total\t10.00\nCash\t50.00\nBalance\t40.00', '10.00'],
    ['is not the savings', 'Total\t8.40\nTotal savings\t12.00', '8.40'],
    ['is not the total of the tax table', 'Total\t12.00\nVAT summary\nTotal\t2.00', '12.00'],
    ['is the rounded amount', 'Total\t9.97\nRounding\t-0.02\n9.95\nCash\t9.95', '9.95'],
    ['includes the tip', 'Amount\t40.00\nTip\t8.00\nTotal\t48.00', '48.00'],
    [
      'is the amount due after a discount',
      'Total\t50.00\nDiscount\t5.00\nAmount due\t45.00',
      '45.00',
    ],
    [
      'is found by arithmetic when its label is misread',
      'Bread\t4.20\nTGIAL\t12.60\nCash\t20.00\nChange\t7.40',
      '12.60',
    ],
    ['may be below its label', 'Wine\t30.00\nTO PAY\nEUR 27.00', '27.00'],
    ['may have a decimal comma', 'SUMME EUR\t1.234,56\nMwSt 19,00%\t197,11', '1.234,56'],
    ['may have spaces', 'TOTAL TTC\t1 234, 50', '1 234,50'],
    ['may have no decimals', '小計\t¥1,164\n合計\t¥1,280\nお預り\t¥2,000\nお釣り\t¥720', '¥1,280'],
    ['is not a date', '18.12.24\nBread\t4.20', '4.20'],
  ])('%s', (_, text, expected) => {
    expect(extractFields(text).total).toBe(expected);
  });
});
