import {
  buildPageFileName,
  type ExportFile,
  type ExportPlan,
  type RenderedSheet,
} from '@/core/export';
import { getMaxSharedFileCount } from '@/platform/shareFiles';

async function packageJpegs(sheets: RenderedSheet[], name: string): Promise<ExportFile[]> {
  const files = sheets.map<ExportFile>(({ jpegBytes }, index) => ({
    name: buildPageFileName(name, index, sheets.length),
    mimeType: 'image/jpeg',
    bytes: jpegBytes,
  }));
  if (files.length <= getMaxSharedFileCount()) return files;

  const { zipSync } = await import('fflate');
  const entries = Object.fromEntries(files.map((file) => [file.name, file.bytes]));
  // JPEG data does not compress further.
  const bytes = zipSync(entries, { level: 0 });
  return [{ name: `${name}.zip`, mimeType: 'application/zip', bytes }];
}

export async function packageSheets(
  sheets: RenderedSheet[],
  plan: ExportPlan,
  signal?: AbortSignal,
): Promise<ExportFile[]> {
  if (plan.format === 'jpeg') return packageJpegs(sheets, plan.name);
  const { createPdf } = await import('./createPdf');
  const bytes = await createPdf(sheets, plan, signal);
  return [{ name: `${plan.name}.pdf`, mimeType: 'application/pdf', bytes }];
}
