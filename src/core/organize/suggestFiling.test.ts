import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { messages } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { MAX_TITLE_LENGTH } from './limits';
import { suggestFiling } from './suggestFiling';

const INVOICE =
  'Invoice 4471\nHarbour Plumbing Ltd\nInvoice date: 12 November 2024\nTotal due 166.50';

function getFiling(content, { folderNames = [], hiddenWords = [], isMonthFirst = false } = {}) {
  return suggestFiling(
    { mode: 'document', createdAt: '2025-01-08T12:00:00Z', text: '', privateTexts: [], ...content },
    {
      folders: folderNames.map((name) => ({ id: name, name })),
      hiddenWords: hiddenWords.map((text) => ({ id: text, text, caseSensitive: false })),
      kindLabels: messages.organize.kinds,
      folderNames: messages.organize.folderNames,
      isMonthFirst,
      formatDate,
    },
  );
}

const createReceipt = (merchant, date = '') => ({
  mode: 'receipt',
  receipt: { merchant, date, total: '' },
});
const createCard = (name, company) => ({ mode: 'card', card: { name, company } });

it('files a receipt by merchant and date', () => {
  expect(getFiling(createReceipt('GREENLEAF MARKET', '18/12/2024'))).toEqual({
    title: 'Greenleaf Market – 18 Dec 2024',
    folderName: 'Receipts',
    tags: ['receipt', 'Greenleaf Market', '2024'],
  });
});

it('files a card by person and company', () => {
  expect(getFiling(createCard('Maya Lindqvist', 'Oakfield Homes'))).toEqual({
    title: 'Maya Lindqvist – Oakfield Homes',
    folderName: 'Business cards',
    tags: ['business card', 'Oakfield Homes'],
  });
});

it('keeps the title of a scan without text', () => {
  expect(getFiling({})).toEqual({ title: null, folderName: 'Documents', tags: ['document'] });
});

it.each([
  [INVOICE, 'Invoices', 'Invoice – Harbour Plumbing Ltd – 12 Nov 2024'],
  [
    'Corvane Systems INVOICE\nBill to:\nOakfield Homes Ltd\nDue date 3 May 2024',
    'Invoices',
    'Invoice – Corvane Systems',
  ],
  [
    'Payslip\nEmployer: Brightwell\nIncome tax 510.00\nNet pay 2,720.00',
    'Payslips',
    'Payslip – Brightwell',
  ],
  [
    'First Meridian Bank\nStatement\nOpening balance 10.00',
    'Bank',
    'Statement – First Meridian Bank',
  ],
  [
    'Tenancy Agreement\nLandlord: Oakfield Homes\nTenant: Alex Rivera',
    'Housing',
    'Lease – Oakfield Homes',
  ],
  [
    'St Aldric Hospital\nDischarge summary\nPatient: Alex Rivera',
    'Medical',
    'Medical – St Aldric Hospital',
  ],
  [
    'Utopia Revenue Service\nDear Alex\nYour tax return for the last tax year shows the income tax that you owe.',
    'Tax',
    'Tax – Utopia Revenue Service',
  ],
  ['Northport Energy\nYour electricity bill\n212 kWh', 'Invoices', 'Bill – Northport Energy'],
  [
    'Nordwerk GmbH\nGehaltsabrechnung\nDatum 30.11.2024',
    'Payslips',
    'Payslip – Nordwerk GmbH – 30 Nov 2024',
  ],
  ['Banque du Littoral\nRELEVE DE COMPTE', 'Bank', 'Statement – Banque du Littoral'],
  [
    'CONTRATO DE ARRENDAMIENTO\nEl arrendador y el arrendatario acuerdan lo que sigue',
    'Housing',
    'Lease',
  ],
  [
    '請求書\n株式会社青葉製作所\n発行日 2024年3月5日',
    'Invoices',
    'Invoice – 株式会社青葉製作所 – 5 Mar 2024',
  ],
  ['Garden Planting Plan\nsow the beans in spring', 'Documents', 'Garden Planting Plan'],
])('files %j', (text, folderName, title) => {
  expect(getFiling({ text })).toMatchObject({ folderName, title });
});

describe('an ambiguous date', () => {
  it('follows the order of the locale', () => {
    expect(getFiling(createReceipt('Kiosk', '03/04/2024'), { isMonthFirst: true }).title).toBe(
      'Kiosk – 4 Mar 2024',
    );
  });

  it('is not read as later than the scan', () => {
    expect(getFiling(createReceipt('Kiosk', '01/06/2025')).title).toBe('Kiosk – 6 Jan 2025');
  });
});

describe('existing folders', () => {
  it.each([
    [['Work', 'Bills'], 'Bills'],
    [['Rechnungen'], 'Rechnungen'],
    [['Finance', 'My invoices'], 'My invoices'],
    [['Finance'], 'Finance'],
    [['Invoices', 'Harbour'], 'Harbour'],
    [['Bills 2023', 'Bills', 'Bills 2024'], 'Bills 2024'],
    [['Bills 2023', 'Recipes'], 'Invoices'],
  ])('among %j, an invoice goes to %s', (folderNames, expected) => {
    expect(getFiling({ text: INVOICE }, { folderNames }).folderName).toBe(expected);
  });
});

describe('private text', () => {
  it.each([
    ['an always-hidden name', createCard('Alex Rivéra', 'Corvane'), ['rivera'], /riv/i],
    [
      'an always-hidden word joined to another',
      createReceipt('RIVERAPLUMBING'),
      ['Rivera'],
      /rivera/i,
    ],
    ['an always-hidden kind', { text: 'Prescription\nPatient' }, ['medical'], /medical/i],
    ['a phone number', createReceipt('Taxi +44 20 7946 0321'), [], /7946/],
    ['an undetected long number', { text: 'Member Club 55012' }, [], /55012/],
    ['part of a detected number', { text: 'Member 6819', privateTexts: ['31926819'] }, [], /6819/],
    ['a word that the user covered', { text: INVOICE, privateTexts: ['Harbour'] }, [], /harbour/i],
    [
      'a birth date in another spelling',
      { text: 'Payslip\n14/03/2001', privateTexts: ['14 March 2001'] },
      [],
      /2001/,
    ],
    [
      'the holder of an ID',
      { mode: 'id', text: 'RIVERA\nPASSPORT\n14.03.2001' },
      [],
      /rivera|2001/i,
    ],
  ])('leaves out %s', (_, content, hiddenWords, privatePattern) => {
    expect(JSON.stringify(getFiling(content, { hiddenWords }))).not.toMatch(privatePattern);
  });
});

it('keeps the title within its limit for any text', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, text, (first, second) =>
      [createCard(first, second), { text: `${first}\n${second}` }].every(
        (content) => (getFiling(content).title ?? '').length <= MAX_TITLE_LENGTH,
      ),
    ),
    { seed: 1 },
  );
});
