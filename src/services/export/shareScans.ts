import { throwIfAborted } from '@/core/errors';
import {
  PAPER_SIZES,
  type DeliveryOutcome,
  type ExportPlan,
  type ExportResult,
} from '@/core/export';
import { waitFor, type TaskOptions } from '@/core/task';
import { printExport } from '@/platform/printExport';
import { shareFiles } from '@/platform/shareFiles';
import type { AppStorage } from '../storage';
import { createExport } from './createExport';
import { prepareExport, type ExportRequest, type PreparedExport } from './prepareExport';
import { addShareRecords, removeShareRecords } from './shareRecords';
import type { ShareRequest } from './shareRequest';

export type ShareDestination = 'shareSheet' | 'printer';

export interface FinishedExport {
  plan: ExportPlan;
  result: ExportResult;
}

export interface ShareOptions extends TaskOptions {
  destination: ShareDestination;
  /** The preview's export. It is delivered as it is when its plan is still current. */
  preview?: FinishedExport;
  confirmFailedPages: (pageCount: number) => Promise<boolean>;
  /** See `ShareFiles`. */
  requestTap: () => Promise<boolean>;
}

const RECOGNITION_POLL_INTERVAL_MS = 700;

/** An always-hidden word is covered only once its page is recognised. */
async function prepareAfterRecognition(
  storage: AppStorage,
  request: ExportRequest,
  signal: AbortSignal | undefined,
): Promise<PreparedExport> {
  for (;;) {
    const prepared = await prepareExport(storage, request, { signal });
    if (prepared.pendingPageCount === 0) return prepared;
    await waitFor(RECOGNITION_POLL_INTERVAL_MS, signal);
  }
}

export async function shareScans(
  storage: AppStorage,
  request: ShareRequest,
  { destination, preview, confirmFailedPages, requestTap, ...taskOptions }: ShareOptions,
): Promise<DeliveryOutcome> {
  const isPrinted = destination === 'printer';
  const { plan, scans, failedPageCount } = await prepareAfterRecognition(
    storage,
    isPrinted ? { ...request, format: 'pdf', password: '', maxByteCount: null } : request,
    taskOptions.signal,
  );
  if (failedPageCount > 0 && !(await confirmFailedPages(failedPageCount))) return 'canceled';

  const isPreviewCurrent = preview && JSON.stringify(preview.plan) === JSON.stringify(plan);
  const result = isPreviewCurrent ? preview.result : await createExport(plan, taskOptions);
  throwIfAborted(taskOptions.signal);

  // Recorded first, because the system may end this app while the receiving app is open.
  const records = await addShareRecords(storage, scans, request, isPrinted ? 'print' : plan.format);
  let outcome: DeliveryOutcome = 'canceled';
  try {
    outcome = isPrinted
      ? await printExport(result, PAPER_SIZES[request.paper])
      : await shareFiles(result.files, requestTap);
    return outcome;
  } finally {
    if (outcome === 'canceled') await removeShareRecords(storage, records);
  }
}
