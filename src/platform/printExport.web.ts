import { buildPrintHtml, type DeliveryOutcome, type ExportResult } from '@/core/export';
import type { Size } from '@/core/geometry';
import { PRINT_FRAME_ID } from './temporaryFiles.web';

/** Prints the sheets' images, because mobile browsers cannot print a PDF from a frame. */
export async function printExport(
  { sheets }: ExportResult,
  paperSize: Size,
): Promise<DeliveryOutcome> {
  // Mobile browsers read the frame after `afterprint`, so it stays until the next print.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = buildPrintHtml(sheets, paperSize);
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  return 'handedOver';
}
