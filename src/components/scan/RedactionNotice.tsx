import { Notice } from '@/components/ui';
import { messages } from '@/i18n';
import type { RedactionSummary } from '@/services/redaction';

interface RedactionNoticeProps {
  summary: RedactionSummary;
  onReview: () => void;
}

const { redaction } = messages.scan;

function getMessage(summary: RedactionSummary): string | null {
  const { hasRedaction, unreviewedPageCount, hiddenDetailCount, unhiddenDetailCount } = summary;
  if (summary.pendingPageCount > 0 || summary.failedPageCount > 0) return null;
  if (!hasRedaction) return unhiddenDetailCount > 0 ? redaction.found(unhiddenDetailCount) : null;
  if (unreviewedPageCount > 0) return redaction.unreviewed(unreviewedPageCount);
  if (unhiddenDetailCount > 0) return redaction.stillVisible(unhiddenDetailCount);
  return hiddenDetailCount === 0 ? redaction.nothingHidden : null;
}

/** Points to Redact when a recognised scan has details or pages that need the user's attention. */
export function RedactionNotice({ summary, onReview }: RedactionNoticeProps) {
  const message = getMessage(summary);
  if (!message) return null;
  return (
    <Notice
      tone={summary.hasRedaction ? 'warning' : 'brand'}
      message={message}
      action={{ label: redaction.review, onPress: onReview }}
    />
  );
}
