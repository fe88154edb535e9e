import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RecognitionNotice } from '@/components/scan/RecognitionNotice';
import { Button, ProgressDialog, ScreenHeader, ThumbnailStrip } from '@/components/ui';
import { PageStepper } from '@/components/viewer/PageStepper';
import { messages } from '@/i18n';
import { summarizeRedaction, type ScanRedaction } from '@/services/redaction';
import { TOUCH_TARGET } from '@/theme';
import { BoxListSheet } from './BoxListSheet';
import { CategoryBar } from './CategoryBar';
import { EditorActions } from './EditorActions';
import { EditorStatus } from './EditorStatus';
import { PageBadge } from './PageBadge';
import { RedactionCanvas } from './RedactionCanvas';
import { SelectionBar } from './SelectionBar';
import { useApplyRedaction } from './useApplyRedaction';
import { useRedactionEditor } from './useRedactionEditor';

interface RedactionEditorProps {
  redaction: ScanRedaction;
  initialPageId?: string;
}

/** In a shorter window the thumbnail strip would leave too little room for the page. */
const MIN_HEIGHT_FOR_THUMBNAILS = 720;

export function RedactionEditor({ redaction, initialPageId }: RedactionEditorProps) {
  const { scan, pages } = redaction;
  const editor = useRedactionEditor(redaction, initialPageId);
  const { pageIndex, selectPage, selectedDetection } = editor;
  const applyTask = useApplyRedaction(scan.id, editor);
  const [isListOpen, setIsListOpen] = useState(false);
  const hasRoomForThumbnails = useWindowDimensions().height >= MIN_HEIGHT_FOR_THUMBNAILS;
  const summary = summarizeRedaction(redaction);
  const isRecognized = pages.every(({ ocrStatus }) => ocrStatus === 'done');

  return (
    <>
      <ScreenHeader
        title={messages.redact.title}
        actions={
          <Button
            label={messages.redact.apply}
            disabled={!editor.canUndo && !summary.hasRedaction}
            onPress={applyTask.start}
            style={styles.applyButton}
          />
        }
      />
      {!isRecognized && (
        <View style={styles.notice}>
          <RecognitionNotice scan={scan} summary={summary} />
        </View>
      )}
      <RedactionCanvas pages={pages} editor={editor} />
      {pages.length > 1 && !hasRoomForThumbnails && (
        <PageStepper pageIndex={pageIndex} pageCount={pages.length} onPageChange={selectPage} />
      )}
      {selectedDetection ? (
        <SelectionBar
          detection={selectedDetection}
          hiddenWords={redaction.hiddenWords}
          onDelete={() => editor.deleteBox(selectedDetection)}
          onDeselect={editor.selectBox}
        />
      ) : (
        <EditorStatus editor={editor} isRecognized={isRecognized} />
      )}
      {pages.length > 1 && hasRoomForThumbnails && (
        <ThumbnailStrip
          pages={pages}
          selectedIndex={pageIndex}
          onSelect={selectPage}
          renderBadge={(index) => (
            <PageBadge
              ocrStatus={pages[index].ocrStatus}
              detections={editor.detectionsByPage[index]}
            />
          )}
        />
      )}
      <CategoryBar editor={editor} isRecognized={isRecognized} />
      <EditorActions editor={editor} onOpenList={() => setIsListOpen(true)} />
      {isListOpen && <BoxListSheet editor={editor} onClose={() => setIsListOpen(false)} />}
      {applyTask.isPending && (
        <ProgressDialog
          title={messages.redact.applying}
          progress={applyTask.progress}
          onCancel={applyTask.cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  applyButton: { minHeight: TOUCH_TARGET, paddingHorizontal: 13 },
  notice: { padding: 6 },
});
