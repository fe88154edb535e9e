import type { PhotoFormat } from './types';

// Decoders paint the missing part of a truncated file grey or black and report success, so the
// container's structure is checked instead.

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE_LENGTH = 8;
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;
const PNG_IEND_TYPE = 0x49454e44;
const RIFF_HEADER_LENGTH = 8;
const BOX_HEADER_LENGTH = 8;
const MEDIA_DATA_BOX_TYPE = 0x6d646174;
const GIF_TRAILER = 0x3b;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Skips the header segments, one of which may hold a thumbnail with its own end marker. */
function findJpegScanOffset(bytes: Uint8Array): number {
  const view = createView(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    const isMarker =
      bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
    if (isMarker && bytes[offset + 1] === JPEG_START_OF_SCAN) break;
    offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
  }
  return offset;
}

/** The end marker need not be last: a motion photo appends its video. */
function isJpegComplete(bytes: Uint8Array): boolean {
  const scanOffset = findJpegScanOffset(bytes);
  let index = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (index > scanOffset && bytes[index - 1] !== JPEG_MARKER_PREFIX) {
    index = bytes.lastIndexOf(JPEG_END_OF_IMAGE, index - 1);
  }
  return index > scanOffset;
}

function isPngComplete(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (view.getUint32(offset + 4) === PNG_IEND_TYPE) return true;
    offset += view.getUint32(offset) + PNG_CHUNK_OVERHEAD;
  }
  return false;
}

/** A length field of 0 means "to the end of the file", and 1 that a 64-bit length follows. */
function readBoxLength(view: DataView, offset: number): number {
  const length = view.getUint32(offset);
  if (length === 0) return view.byteLength - offset;
  return length === 1 ? view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12) : length;
}

function isHeifComplete(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = 0;
  while (offset + 2 * BOX_HEADER_LENGTH <= bytes.length) {
    const endOffset = offset + Math.max(BOX_HEADER_LENGTH, readBoxLength(view, offset));
    if (view.getUint32(offset + 4) === MEDIA_DATA_BOX_TYPE) return endOffset <= bytes.length;
    offset = endOffset;
  }
  return offset === bytes.length;
}

/** For each supported format, whether a file with a valid header is present to its end. */
export const COMPLETENESS_CHECKS: Record<PhotoFormat, (bytes: Uint8Array) => boolean> = {
  jpg: isJpegComplete,
  png: isPngComplete,
  webp: (bytes) => createView(bytes).getUint32(4, true) + RIFF_HEADER_LENGTH <= bytes.length,
  heic: isHeifComplete,
  avif: isHeifComplete,
  gif: (bytes) => bytes[bytes.length - 1] === GIF_TRAILER,
  bmp: (bytes) => createView(bytes).getUint32(2, true) <= bytes.length,
};
