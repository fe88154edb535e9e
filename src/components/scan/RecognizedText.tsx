import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, QueryView, SectionLabel } from '@/components/ui';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { getPageLabel } from '@/i18n/getPageLabel';
import { getPageHiddenBoxes, getPagesText, type RedactionPage } from '@/services/redaction';
import { showToast } from '@/store/toastStore';

interface RecognizedTextProps {
  pages: RedactionPage[];
  pageIndex: number;
  isRedacted: boolean;
}

const { text: labels } = messages.scan;

async function copyText(text: string): Promise<void> {
  showToast((await setStringAsync(text)) ? labels.copied : labels.copyFailed);
}

export function RecognizedText({ pages, pageIndex, isRedacted }: RecognizedTextProps) {
  const page = pages[pageIndex];
  const hasSeveralPages = pages.length > 1;
  const textQuery = useStorageQuery(
    ['pageText', page.id, page.ocrText, isRedacted && getPageHiddenBoxes(page)],
    ({ database }) => getPagesText(database, [page], { isRedacted }),
  );
  const { mutate: copyAllPages } = useStorageMutation(async ({ database }) =>
    copyText(await getPagesText(database, pages, { isRedacted })),
  );

  return (
    <>
      <SectionLabel>
        {hasSeveralPages ? labels.pageSection(getPageLabel(pageIndex, page.side)) : labels.section}
      </SectionLabel>
      <Card>
        <QueryView query={textQuery}>
          {(text) =>
            text ? (
              <AppText selectable>{text}</AppText>
            ) : (
              <AppText color="secondaryText">{labels[page.ocrStatus]}</AppText>
            )
          }
        </QueryView>
        {isRedacted && (
          <AppText variant="bodySmall" color="secondaryText">
            {labels.redactedNote}
          </AppText>
        )}
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            icon="copy-outline"
            label={labels.copy}
            disabled={!textQuery.data}
            onPress={() => copyText(textQuery.data ?? '')}
            style={styles.button}
          />
          {hasSeveralPages && (
            <Button
              variant="neutral"
              label={labels.copyAll}
              disabled={pages.every(({ ocrText }) => ocrText === '')}
              onPress={copyAllPages}
              style={styles.button}
            />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
