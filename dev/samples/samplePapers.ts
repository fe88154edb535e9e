import { createTextPaper, type Paper, type PaperText } from './paper';

const ID_CARD = { width: 1284, height: 810, color: '#EAF1F8' };

function createField(label: string, value: string, x: number, y: number): PaperText[] {
  return [
    { text: label, x, y, size: 26, color: '#475569' },
    { text: value, x, y: y + 52, size: 42, bold: true },
  ];
}

export const ID_FRONT: Paper = {
  ...ID_CARD,
  rectangles: [{ x: 40, y: 140, w: 1204, h: 5, color: '#1E3A8A' }],
  portrait: { x: 60, y: 200, w: 360, h: 470 },
  texts: [
    { text: 'REPUBLIC OF UTOPIA', x: 60, y: 105, size: 50, bold: true, color: '#1E3A8A' },
    { text: 'IDENTITY CARD', x: 880, y: 105, size: 42, bold: true, color: '#1E3A8A' },
    ...createField('Surname', 'RIVERA', 470, 230),
    ...createField('Given names', 'ALEX MORGAN', 470, 350),
    ...createField('Date of birth', '14.03.1988', 470, 470),
    ...createField('Nationality', 'UTOPIAN', 900, 470),
    ...createField('Document no.', 'X4RT29F71', 470, 590),
    ...createField('Date of expiry', '20.06.2034', 900, 590),
  ],
};

export const ID_BACK: Paper = {
  ...ID_CARD,
  texts: [
    ...createField('Address', '27 Linden Street', 60, 100),
    { text: '40210 Northport', x: 60, y: 205, size: 42, bold: true },
    ...createField('Date of issue', '21.06.2024', 860, 100),
    ...createField('Authority', 'CIVIL REGISTRY', 60, 330),
    ...[
      'I<UTOX4RT29F715<<<<<<<<<<<<<<<',
      '8803148F3406201UTO<<<<<<<<<<<6',
      'RIVERA<<ALEX<MORGAN<<<<<<<<<<<',
    ].map((text, index) => ({ text, x: 60, y: 570 + index * 84, size: 58 })),
  ],
};

export const INVOICE = createTextPaper('Invoice 4471', [
  'Harbour Plumbing Ltd',
  'Invoice date: 12 November 2026',
  '',
  'Bill to: Alex Rivera',
  '27 Linden Street',
  '40210 Northport',
  '',
  'Boiler service\t120.00',
  'Replacement valve\t46.50',
  'Total due\t166.50',
  '',
  'IBAN GB82 WEST 1234 5698 7654 32',
  'Questions: billing@harbour.example',
  'Phone +44 20 7946 0321',
]);

export const PAYSLIP = createTextPaper('Payslip', [
  'Brightwell Engineering Ltd',
  'Pay date: 30 November 2026',
  '',
  'Employee: Alex Rivera',
  'Date of birth: 14 March 1988',
  'Account number: 31926819',
  '',
  'Gross pay\t3,400.00',
  'Income tax\t510.00',
  'Pension\t170.00',
  'Net pay\t2,720.00',
]);

const RECEIPT_ROWS = [
  ['Sourdough loaf', '4.20'],
  ['Whole milk', '1.35'],
  ['Ground coffee', '6.90'],
  ['Apples', '2.55'],
  ['TOTAL', '15.00'],
  ['Cash', '20.00'],
  ['Change', '5.00'],
];

export const RECEIPT: Paper = {
  width: 640,
  height: 1100,
  texts: [
    { text: 'GREENLEAF MARKET', x: 80, y: 130, size: 46, bold: true },
    { text: '8 Quay Road, Northport', x: 165, y: 190, size: 28 },
    { text: 'Date: 18/12/2026 17:42', x: 60, y: 300, size: 30 },
    ...RECEIPT_ROWS.flatMap((row, rowIndex) =>
      row.map((text, columnIndex) => ({
        text,
        x: 60 + columnIndex * 430,
        y: 410 + rowIndex * 66,
        size: 32,
        bold: row[0] === 'TOTAL',
      })),
    ),
    { text: 'Thank you', x: 245, y: 980, size: 30 },
  ],
};

export const BUSINESS_CARD: Paper = {
  width: 1050,
  height: 600,
  rectangles: [{ x: 80, y: 275, w: 120, h: 6, color: '#0F766E' }],
  texts: [
    { text: 'Maya Lindqvist', x: 80, y: 165, size: 66, bold: true },
    { text: 'Lettings Manager', x: 80, y: 230, size: 36 },
    { text: 'Oakfield Homes Ltd', x: 80, y: 375, size: 42, bold: true, color: '#0F766E' },
    { text: 'Tel +44 20 7946 0958', x: 80, y: 450, size: 34 },
    { text: 'maya.lindqvist@oakfield.example', x: 80, y: 510, size: 34 },
  ],
};
