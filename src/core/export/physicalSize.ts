import { fitSize, rotateSize, type Size } from '../geometry';
import type { ScanMode } from '../model';
import { convertToPoints, PAPER_SIZES } from './paper';

const ID_CARD = convertToPoints(85.6, 53.98);
const PASSPORT_PAGE = convertToPoints(125, 88);
const OPEN_PASSPORT = convertToPoints(125, 176);
const US_BUSINESS_CARD = convertToPoints(88.9, 50.8);
/** The height stays under the 200 inches that PDF readers support. */
const RECEIPT_ROLL = convertToPoints(80, 5000);

/** A page whose aspect ratio is this close to a format's is given exactly that format's size. */
const SNAP_TOLERANCE = 0.025;

function matchOrientation(format: Size, page: Size): Size {
  const isSameOrientation = format.width > format.height === page.width > page.height;
  return isSameOrientation ? format : rotateSize(format, 1);
}

function getRatioError(page: Size, format: Size): number {
  return Math.abs(Math.log(page.width / page.height / (format.width / format.height)));
}

function getIdFormat(page: Size): Size {
  const card = matchOrientation(ID_CARD, page);
  const passport = page.width > page.height ? PASSPORT_PAGE : OPEN_PASSPORT;
  return getRatioError(page, card) <= getRatioError(page, passport) ? card : passport;
}

/** The formats that `page` may have. A page that matches none is fitted inside the first. */
function listFormats(page: Size, mode: ScanMode, paper: Size): Size[] {
  switch (mode) {
    case 'id':
      return [getIdFormat(page)];
    case 'card':
      return [US_BUSINESS_CARD, ID_CARD].map((format) => matchOrientation(format, page));
    case 'receipt':
      return [RECEIPT_ROLL, ...Object.values(PAPER_SIZES)];
    case 'document':
      return [paper, ...Object.values(PAPER_SIZES)].map((format) => matchOrientation(format, page));
  }
}

/** Infers the size in points of the scanned paper from its proportions. */
export function getPhysicalSize(page: Size, mode: ScanMode, paper: Size): Size {
  const formats = listFormats(page, mode, paper);
  return (
    formats.find((format) => getRatioError(page, format) <= SNAP_TOLERANCE) ??
    fitSize(page, formats[0])
  );
}
