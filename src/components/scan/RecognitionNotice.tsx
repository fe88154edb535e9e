import { Notice, ProgressIndicator } from '@/components/ui';
import type { Scan } from '@/core/model';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { requeueFailedPages } from '@/services/recognition/recognitionQueue';
import type { RedactionSummary } from '@/services/redaction';
import { startRecognition, useRecognitionStore } from '@/store/recognitionStore';

interface RecognitionNoticeProps {
  scan: Scan;
  summary: RedactionSummary;
}

const { recognition } = messages.scan;

/** The progress or failure of a scan's recognition. Renders nothing once every page is done. */
export function RecognitionNotice({ scan, summary }: RecognitionNoticeProps) {
  const isStopped = useRecognitionStore((state) => state.isStopped);
  const { mutate: retryRecognition } = useStorageMutation(requeueFailedPages, {
    onSuccess: startRecognition,
  });
  const unreadPageCount = summary.pendingPageCount + summary.failedPageCount;
  if (unreadPageCount === 0) return null;

  if (summary.pendingPageCount > 0 && !isStopped) {
    const progress = { completed: scan.pageCount - unreadPageCount, total: scan.pageCount };
    return (
      <Notice message={recognition.pending(progress)}>
        <ProgressIndicator label={recognition.progressLabel} progress={progress} />
      </Notice>
    );
  }
  return (
    <Notice
      tone="danger"
      message={recognition.failed(unreadPageCount)}
      action={{ label: recognition.retry, onPress: () => retryRecognition(scan.id) }}
    />
  );
}
