export interface MrzFormat {
  rowLength: number;
  /** The distance between rows, in character widths. */
  rowSpacing: number;
  /** How each row begins. */
  rowPatterns: RegExp[];
}

// Document number, check digit, nationality, birth date.
const NUMBER_ROW = /^[A-Z\d<]{8,9}\d[A-Z][A-Z0<]{2}[\dO]{6}/;

/** From ICAO Doc 9303 parts 4 to 7 and ISO/IEC 18013-3. On a tie, the earlier format wins. */
const MRZ_FORMATS: Record<string, MrzFormat> = {
  td3: {
    rowLength: 44,
    rowSpacing: 2.5,
    rowPatterns: [/^[PV][A-Z<][A-Z][A-Z0<]{4}/, NUMBER_ROW],
  },
  td1: {
    rowLength: 30,
    rowSpacing: 1.7,
    rowPatterns: [
      /^[IAC][A-Z1<][A-Z][A-Z0<]{2}[A-Z<]{0,4}\d/,
      /^[\dO]{7}[MFX<][\dO]{6}/,
      /^(?![PV]<)[A-Z][A-Z<]{1,27}<<[A-Z]/,
    ],
  },
  td2: {
    rowLength: 36,
    rowSpacing: 2.5,
    rowPatterns: [/^[IAC][A-Z<][A-Z][A-Z<]{9}/, NUMBER_ROW],
  },
  frenchIdCard: {
    rowLength: 36,
    rowSpacing: 2.5,
    rowPatterns: [/^IDFRA[A-Z<]{10}/, /^\d{4}[A-Z\d]{3}\d{6}/],
  },
  drivingLicence: { rowLength: 30, rowSpacing: 0, rowPatterns: [/^D1[A-Z]{3}/] },
};

/** The format that explains most of the normalised `lines`, if any explains one. */
export function findMrzFormat(lines: readonly { text: string }[]): MrzFormat | undefined {
  const countMatchedRows = ({ rowPatterns }: MrzFormat) =>
    rowPatterns.filter((pattern) => lines.some(({ text }) => pattern.test(text))).length;
  return Object.values(MRZ_FORMATS)
    .filter((format) => countMatchedRows(format) > 0)
    .sort((a, b) => countMatchedRows(b) - countMatchedRows(a))[0];
}
