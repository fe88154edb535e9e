import { printAsync } from 'expo-print';
import type { DeliveryOutcome, ExportResult } from '@/core/export';
import type { Size } from '@/core/geometry';
import { writeToShareCache } from './shareCache';

/** iOS rejects with this code when the print dialog is dismissed. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function isPrintCanceledError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE;
}

/** Prints a PDF export. On phones the print dialog chooses the paper. */
export async function printExport(
  { files: [pdfFile] }: ExportResult,
  _paperSize: Size,
): Promise<DeliveryOutcome> {
  try {
    await printAsync({ uri: writeToShareCache(pdfFile) });
    return 'handedOver';
  } catch (error) {
    if (isPrintCanceledError(error)) return 'canceled';
    throw error;
  }
}
