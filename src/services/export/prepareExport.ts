import { UserFacingError } from '@/core/errors';
import { buildFileName, layoutSheets, type ExportPlan, type LayoutOptions } from '@/core/export';
import { getSum } from '@/core/math';
import type { TaskOptions } from '@/core/task';
import { messages } from '@/i18n';
import type { AppStorage } from '../storage';
import { loadExportScan, type ExportScan, type PageSelection } from './loadExportScan';

export interface ExportRequest
  extends PageSelection, LayoutOptions, Omit<ExportPlan, 'name' | 'caption' | 'sheets'> {
  scanIds: string[];
  /** Empty without a watermark. */
  purpose: string;
  isSearchable: boolean;
}

export interface PreparedExport {
  plan: ExportPlan;
  scans: Pick<ExportScan, 'id' | 'version'>[];
  /** Both count only scans in which recognition might find something to hide. */
  pendingPageCount: number;
  failedPageCount: number;
}

type TextFilter = (text: string) => string;

async function createHiddenTextFilter(scans: ExportScan[]): Promise<TextFilter> {
  const hiddenTexts = scans.flatMap((scan) => scan.hiddenTexts);
  if (hiddenTexts.length === 0) return (text) => text;
  const { removeHiddenText } = await import('@/core/export/removeHiddenText');
  return (text) => removeHiddenText(text, hiddenTexts);
}

function buildExportName(scans: ExportScan[], purpose: string, filterText: TextFilter): string {
  const [{ title, mode, version, pendingPageCount, failedPageCount }] = scans;
  const isSingleScan = scans.length === 1;
  // The text under a box on an unrecognised page is unknown, so it could be any word of the title.
  const isTitleCheckable = version === 'original' || pendingPageCount + failedPageCount === 0;
  return buildFileName({
    title: isSingleScan && isTitleCheckable ? filterText(title) : '',
    fallbackTitle: isSingleScan
      ? messages.common.modes[mode]
      : messages.share.multipleScansFileName,
    purpose: filterText(purpose),
  });
}

/** Reads the current pixels and words of the requested scans, and lays them out on sheets. */
export async function prepareExport(
  storage: AppStorage,
  request: ExportRequest,
  options: TaskOptions = {},
): Promise<PreparedExport> {
  const scans: ExportScan[] = [];
  for (const scanId of request.scanIds) {
    const scan = await loadExportScan(storage, scanId, request, options);
    if (scan) scans.push(scan);
  }
  if (scans.length === 0) throw new UserFacingError(messages.share.errors.noPages);

  const { format, watermark, shareMark, maxByteCount, password, isSearchable } = request;
  const filterText = await createHiddenTextFilter(scans);
  const name = buildExportName(scans, request.purpose, filterText);
  const caption = watermark && isSearchable ? filterText(watermark.text) : '';
  const sheets = layoutSheets(
    scans.map(({ mode, pages }) => ({
      mode,
      pages: isSearchable ? pages : pages.map((page) => ({ ...page, textBlocks: [] })),
    })),
    request,
  );
  const dependentScans = scans.filter((scan) => scan.dependsOnRecognition);
  return {
    plan: { name, caption, sheets, format, watermark, shareMark, maxByteCount, password },
    scans: scans.map(({ id, version }) => ({ id, version })),
    pendingPageCount: getSum(dependentScans.map((scan) => scan.pendingPageCount)),
    failedPageCount: getSum(dependentScans.map((scan) => scan.failedPageCount)),
  };
}
