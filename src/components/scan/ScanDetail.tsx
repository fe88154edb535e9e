import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardDetail } from '@/components/card/CardDetail';
import { MoveToFolderSheet } from '@/components/library/MoveToFolderSheet';
import { RenameScanDialog } from '@/components/library/RenameScanDialog';
import { ReceiptSummary } from '@/components/receipt/ReceiptSummary';
import { ShareHistory } from '@/components/share/ShareHistory';
import { PillSwitch, ScreenHeader } from '@/components/ui';
import { useSelectedPage } from '@/hooks/useSelectedPage';
import { messages } from '@/i18n';
import { summarizeRedaction, type ScanRedaction } from '@/services/redaction';
import { contentColumn, GUTTER } from '@/theme';
import { RecognitionNotice } from './RecognitionNotice';
import { RecognizedText } from './RecognizedText';
import { RedactionNotice } from './RedactionNotice';
import { ScanActions } from './ScanActions';
import { ScanFacts } from './ScanFacts';
import { ScanPages } from './ScanPages';
import { ScanTags } from './ScanTags';

interface ScanDetailProps {
  redaction: ScanRedaction;
}

const VERSION_OPTIONS = [
  { value: false, label: messages.scan.version.original },
  { value: true, label: messages.scan.version.redacted },
];

export function ScanDetail({ redaction }: ScanDetailProps) {
  const { scan, pages, style } = redaction;
  const { page, pageIndex, selectPage } = useSelectedPage(pages);
  const [prefersRedacted, setPrefersRedacted] = useState(true);
  const [overlay, setOverlay] = useState<'rename' | 'move' | null>(null);
  const summary = summarizeRedaction(redaction);
  const redactionStyle = summary.hasRedaction && prefersRedacted ? style : null;

  function openRedact() {
    setPrefersRedacted(true);
    router.navigate({ pathname: '/scan/[id]/redact', params: { id: scan.id, pageId: page.id } });
  }

  return (
    <>
      <ScreenHeader
        title={scan.title}
        editAction={{ label: messages.scan.actions.rename, onPress: () => setOverlay('rename') }}
      />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <ScanPages
          pages={pages}
          pageIndex={pageIndex}
          redactionStyle={redactionStyle}
          onPageChange={selectPage}
        />
        <View style={styles.sections}>
          {summary.hasRedaction && (
            <PillSwitch
              label={messages.scan.version.label}
              options={VERSION_OPTIONS}
              value={prefersRedacted}
              onChange={setPrefersRedacted}
            />
          )}
          <RecognitionNotice scan={scan} summary={summary} />
          <RedactionNotice summary={summary} onReview={openRedact} />
          {scan.mode === 'card' && <CardDetail scan={scan} />}
          {scan.mode === 'receipt' && <ReceiptSummary scanId={scan.id} />}
          <ScanFacts scan={scan} onMove={() => setOverlay('move')} />
          <ScanTags scan={scan} />
          <RecognizedText
            pages={pages}
            pageIndex={pageIndex}
            isRedacted={redactionStyle !== null}
          />
          <ShareHistory scanId={scan.id} />
        </View>
      </ScrollView>
      <ScanActions
        scanId={scan.id}
        primaryAction={redaction.version ? 'share' : 'redact'}
        onRedact={openRedact}
        onRename={() => setOverlay('rename')}
        onMove={() => setOverlay('move')}
      />
      {overlay === 'rename' && <RenameScanDialog scan={scan} onClose={() => setOverlay(null)} />}
      {overlay === 'move' && (
        <MoveToFolderSheet
          scanIds={[scan.id]}
          currentFolderId={scan.folderId}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { ...contentColumn, padding: GUTTER, paddingTop: 12, gap: 8 },
});
