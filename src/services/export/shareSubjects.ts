import type { Page, Scan } from '@/core/model';
import { loadScanRedaction, summarizeRedaction, type RedactionSummary } from '../redaction';
import type { AppStorage } from '../storage';

/** What the Share screen shows about one scan. */
export interface ShareSubject extends RedactionSummary {
  scan: Scan;
  pages: Pick<Page, 'id' | 'index' | 'side' | 'thumbnailPath'>[];
  /** Whether something that recognition finds would be hidden without the user's help. */
  hidesAutomatically: boolean;
}

/** Leaves out the scans that no longer exist. */
export async function listShareSubjects(
  storage: AppStorage,
  scanIds: string[],
): Promise<ShareSubject[]> {
  const redactions = await Promise.all(scanIds.map((id) => loadScanRedaction(storage, id)));
  return redactions
    .filter((redaction) => redaction !== null)
    .map((redaction) => {
      const summary = summarizeRedaction(redaction);
      return {
        ...summary,
        scan: redaction.scan,
        pages: redaction.pages,
        hidesAutomatically: summary.hasRedaction || redaction.hiddenWords.length > 0,
      };
    });
}
