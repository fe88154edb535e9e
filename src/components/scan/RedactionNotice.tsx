import { Notice } from '@/components/ui';
import { messages } from '@/i18n';
import type { RedactionSummary } from '@/services/redaction';

interface RedactionNoticeProps {
  summary: RedactionSummary;
  onReview: () => void;
}

const { redaction } = messages.scan;

/** Points to Redact when a scan has details or pages that need the user's attention. */
export function RedactionNotice({ summary, onReview }: RedactionNoticeProps) {
  const { hasRedaction, pendingPageCount, unreviewedPageCount, unhiddenDetailCount } = summary;
  const action = { label: redaction.review, onPress: onReview };
  if (pendingPageCount > 0) return null;
  if (unreviewedPageCount > 0) {
    return (
      <Notice tone="warning" message={redaction.unreviewed(unreviewedPageCount)} action={action} />
    );
  }
  if (unhiddenDetailCount === 0) return null;
  return hasRedaction ? (
    <Notice tone="warning" message={redaction.stillVisible(unhiddenDetailCount)} action={action} />
  ) : (
    <Notice message={redaction.found(unhiddenDetailCount)} action={action} />
  );
}
