const MARKER_LENGTH = 2;
const START_OF_SCAN_MARKER = 0xffda;
/** APP1 holds EXIF and XMP, APP13 holds IPTC. Safari's encoder writes both. */
const METADATA_MARKERS = [0xffe1, 0xffed];

export async function removeJpegMetadata(jpeg: Blob): Promise<Blob> {
  const view = new DataView(await jpeg.arrayBuffer());
  const segments = [jpeg.slice(0, MARKER_LENGTH)];
  let start = MARKER_LENGTH;
  while (view.getUint16(start) !== START_OF_SCAN_MARKER) {
    const end = start + MARKER_LENGTH + view.getUint16(start + MARKER_LENGTH);
    if (!METADATA_MARKERS.includes(view.getUint16(start))) segments.push(jpeg.slice(start, end));
    start = end;
  }
  return new Blob([...segments, jpeg.slice(start)]);
}
