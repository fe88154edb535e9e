import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, RowSummary, SwitchRow, Touchable } from '@/components/ui';
import { hasPlaceholder } from '@/core/watermark';
import { messages } from '@/i18n';
import type { ShareContext, ShareFormValues } from '@/services/export/shareRequest';
import type { ShareSubject } from '@/services/export/shareSubjects';
import { setSharePreferences } from '@/store/shareStore';
import { TOUCH_TARGET } from '@/theme';
import { IdSheetFields } from './IdSheetFields';
import { PagePicker } from './PagePicker';
import { PasswordFields } from './PasswordFields';
import { RecipientField } from './RecipientField';
import { SizeLimitField } from './SizeLimitField';

interface MoreOptionsProps {
  context: ShareContext;
  subjects: ShareSubject[];
  onPrint: () => void;
}

const { options } = messages.share;

export function MoreOptions({
  context: { preferences, template },
  subjects,
  onPrint,
}: MoreOptionsProps) {
  const [isExpanded, setExpanded] = useState(false);
  const { errors } = useFormState<ShareFormValues>();
  const [hasWatermark, hasPassword, excludedPageIds] = useWatch<
    ShareFormValues,
    ['hasWatermark', 'hasPassword', 'excludedPageIds']
  >({ name: ['hasWatermark', 'hasPassword', 'excludedPageIds'] });
  const { format, maxByteCount, hasReference, isSearchable } = preferences;
  const isRecipientOptional = !hasWatermark || !hasPlaceholder(template.pattern, 'recipient');

  const hasError = errors.password || (isRecipientOptional && errors.recipient);
  if (hasError && !isExpanded) setExpanded(true);

  // A remembered choice must not change the file unnoticed.
  const activeOptions = [
    excludedPageIds.length > 0 && options.excludedPages(excludedPageIds.length),
    maxByteCount !== null && options.sizeLimitSummary(maxByteCount),
    hasWatermark && hasReference && options.reference.title,
    format === 'pdf' && hasPassword && options.password.label,
  ].filter(Boolean);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <RowSummary title={options.title} description={activeOptions.join(' · ') || options.hint} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <>
          <PagePicker subjects={subjects} />
          <SizeLimitField maxByteCount={maxByteCount} />
          {subjects.some(({ scan }) => scan.mode === 'id') && <IdSheetFields {...preferences} />}
          {format === 'pdf' && (
            <>
              <SwitchRow
                icon="search-outline"
                {...options.searchable}
                value={isSearchable}
                onChange={(value) => setSharePreferences({ isSearchable: value })}
              />
              <PasswordFields />
            </>
          )}
          {hasWatermark && (
            <SwitchRow
              icon="finger-print-outline"
              {...options.reference}
              value={hasReference}
              onChange={(value) => setSharePreferences({ hasReference: value })}
            />
          )}
          {isRecipientOptional && <RecipientField isOptional />}
          <ListRow icon="print-outline" title={options.print} onPress={onPrint} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
