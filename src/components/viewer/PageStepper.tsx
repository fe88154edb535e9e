import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '@/components/ui';
import { messages } from '@/i18n';
import { usePalette } from '@/theme';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
}

/** Replaces the thumbnail strip on screens that are too short for it. */
export function PageStepper({ pageIndex, pageCount, onPageChange }: PageStepperProps) {
  const backgroundColor = usePalette().viewer;
  return (
    <View style={[styles.stepper, { backgroundColor }]}>
      <IconButton
        variant="viewer"
        icon="chevron-back"
        label={messages.scan.viewer.previousPage}
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <AppText variant="labelLarge" color="onViewer" maxFontSizeMultiplier={1.5}>
        {messages.common.progress({ completed: pageIndex + 1, total: pageCount })}
      </AppText>
      <IconButton
        variant="viewer"
        icon="chevron-forward"
        label={messages.scan.viewer.nextPage}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
