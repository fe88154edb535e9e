import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { findSnippet } from '@/core/search';
import type { ScanSummary } from '@/db/library';
import { messages } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { HighlightedText } from './HighlightedText';

interface ScanCaptionProps {
  scan: ScanSummary;
  terms?: readonly string[];
}

const NO_BREAK_SPACE = '\u00a0';

export function ScanCaption({ scan, terms = [] }: ScanCaptionProps) {
  const snippet = useMemo(() => findSnippet(scan.searchableTexts, terms), [scan, terms]);
  const pageCount = messages.common.pageCount(scan.pageCount).replace(' ', NO_BREAK_SPACE);
  return (
    <View style={styles.caption}>
      <HighlightedText variant="titleSmall" numberOfLines={2} text={scan.title} terms={terms} />
      <AppText variant="bodySmall" color="secondaryText">
        {`${formatDate(scan.createdAt)} · ${pageCount}`}
      </AppText>
      {snippet !== null && (
        <HighlightedText variant="bodySmall" numberOfLines={2} text={snippet} terms={terms} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1, gap: 2 },
});
