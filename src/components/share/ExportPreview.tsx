import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, LoadingState, Notice } from '@/components/ui';
import { UserFacingError } from '@/core/errors';
import { useExportPreview } from '@/hooks/useExportPreview';
import { messages } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { addBackButtonListener } from '@/platform/backButton';
import {
  buildShareRequest,
  type ShareContext,
  type ShareFormValues,
} from '@/services/export/shareRequest';
import type { ShareSubject } from '@/services/export/shareSubjects';
import { contentColumn, GUTTER } from '@/theme';
import { PreviewPager } from './PreviewPager';
import { ZoomableSheet } from './ZoomableSheet';

interface ExportPreviewProps {
  context: ShareContext;
  subjects: ShareSubject[];
  isSharing: boolean;
  isEnlarged: boolean;
  onEnlargedChange: (isEnlarged: boolean) => void;
}

const { preview } = messages.share;

export function ExportPreview({
  context,
  subjects,
  isSharing,
  isEnlarged,
  onEnlargedChange,
}: ExportPreviewProps) {
  const [sheetIndex, setSheetIndex] = useState(0);
  const paddingBottom = useSafeAreaInsets().bottom;
  const isFocused = useIsFocused();
  // Encryption is slow on phones, and changes neither the image nor, noticeably, the size.
  const values = useWatch({ compute: (all: ShareFormValues) => ({ ...all, password: '' }) });
  const { frame, isUpdating, error, retry } = useExportPreview(buildShareRequest(values, context), {
    sheetIndex,
    // While this screen is focused, only recognition changes a scan.
    revision: subjects
      .map((subject) => [subject.hiddenDetailCount, subject.pendingPageCount > 0])
      .join(),
    isPaused: isSharing || !isFocused,
  });

  useEffect(() => {
    if (!isEnlarged) return;
    Keyboard.dismiss();
    return addBackButtonListener(() => onEnlargedChange(false));
  }, [isEnlarged, onEnlargedChange]);

  return (
    <View style={[styles.container, isEnlarged && { paddingBottom }]}>
      {error && (
        <View style={styles.error}>
          <Notice
            tone="danger"
            message={getErrorMessage(error)}
            action={
              error instanceof UserFacingError
                ? undefined
                : { label: messages.common.retry, onPress: retry }
            }
          />
        </View>
      )}
      {!error && !frame && <LoadingState />}
      {!error && frame && (
        <>
          <ZoomableSheet
            key={`${frame.sheet.index} ${isEnlarged}`}
            sheet={frame.sheet}
            onSwipe={(offset) => setSheetIndex(frame.sheet.index + offset)}
          />
          <PreviewPager frame={frame} isUpdating={isUpdating} onSelectSheet={setSheetIndex} />
        </>
      )}
      {(isEnlarged || !error) && (
        <View style={styles.enlargeButton}>
          <IconButton
            variant="viewer"
            icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
            label={isEnlarged ? preview.shrink : preview.enlarge}
            onPress={() => onEnlargedChange(!isEnlarged)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  error: { ...contentColumn, paddingHorizontal: GUTTER },
  enlargeButton: { position: 'absolute', top: 4, right: 4 },
});
