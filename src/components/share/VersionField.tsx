import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { Notice } from '@/components/ui';
import { messages } from '@/i18n';
import type { ShareFormValues } from '@/services/export/shareRequest';
import type { ShareSubject } from '@/services/export/shareSubjects';
import type { Tone } from '@/theme';
import { ChoiceRow } from './ChoiceRow';

interface VersionFieldProps {
  subjects: ShareSubject[];
}

const { notices, versions } = messages.share;

/** The most serious reason why the copy may show more than the user expects. */
function getWarning(subject: ShareSubject): { message: string; tone: Tone } | null {
  const { failedPageCount, pendingPageCount, unreviewedPageCount, unhiddenDetailCount } = subject;
  if (failedPageCount > 0) return { message: notices.failed(failedPageCount), tone: 'danger' };
  if (pendingPageCount > 0) {
    const message = subject.hidesAutomatically ? notices.pendingHidden : notices.pending;
    return { message, tone: 'warning' };
  }
  if (unreviewedPageCount > 0)
    return { message: notices.unreviewed(unreviewedPageCount), tone: 'warning' };
  if (unhiddenDetailCount > 0)
    return { message: notices.unhidden(unhiddenDetailCount), tone: 'warning' };
  return null;
}

function mayHaveRedaction(subject: ShareSubject): boolean {
  return subject.hasRedaction || (subject.hidesAutomatically && subject.pendingPageCount > 0);
}

export function VersionField({ subjects }: VersionFieldProps) {
  const { field } = useController<ShareFormValues, 'version'>({ name: 'version' });
  // Without a choice the value stays `redacted`, so a redaction that is made later applies.
  const hasChoice = subjects.some(mayHaveRedaction);
  return (
    <>
      {field.value === 'original' ? (
        <Notice tone="warning" message={notices.original} />
      ) : (
        subjects.map((subject) => {
          const { id, title } = subject.scan;
          const warning = getWarning(subject);
          return (
            warning && (
              <Notice
                key={id}
                tone={warning.tone}
                message={
                  subjects.length > 1 ? notices.forScan(title, warning.message) : warning.message
                }
                action={{
                  label: notices.redact,
                  onPress: () => router.navigate(`/scan/${id}/redact`),
                }}
              />
            )
          );
        })
      )}
      <ChoiceRow
        label={messages.share.version}
        options={[
          { value: 'redacted', label: versions.redacted, disabled: !hasChoice },
          { value: 'original', label: versions.original },
        ]}
        value={hasChoice ? field.value : 'original'}
        onChange={(version) => hasChoice && field.onChange(version)}
      />
    </>
  );
}
