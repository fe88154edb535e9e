import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar, SheetPanel } from '@/components/ui';
import { getSum } from '@/core/math';
import type { WatermarkTemplate } from '@/core/watermark';
import { navigateBack } from '@/hooks/navigateBack';
import { useShareForm } from '@/hooks/useShareForm';
import { messages } from '@/i18n';
import type { ShareSubject } from '@/services/export/shareSubjects';
import { setSharePreferences } from '@/store/shareStore';
import { ChoiceRow } from './ChoiceRow';
import { ExportPreview } from './ExportPreview';
import { MoreOptions } from './MoreOptions';
import { ShareButton } from './ShareButton';
import { VersionField } from './VersionField';
import { WatermarkFields } from './WatermarkFields';

interface ShareFormProps {
  subjects: ShareSubject[];
  templates: WatermarkTemplate[];
}

/** On a shorter screen, such as a small phone with its keyboard open, the form takes all of it. */
const MIN_HEIGHT_WITH_PREVIEW = 440;
const MIN_PREVIEW_FRACTION = 0.28;
const FORMAT_OPTIONS = (['pdf', 'jpeg'] as const).map((value) => ({
  value,
  label: messages.share.methods[value],
}));

function getSubtitle(subjects: ShareSubject[]): string {
  const { pageCount, scanCount } = messages.common;
  const name = subjects.length === 1 ? subjects[0].scan.title : scanCount(subjects.length);
  return `${name} · ${pageCount(getSum(subjects.map(({ pages }) => pages.length)))}`;
}

export function ShareForm({ subjects, templates }: ShareFormProps) {
  const scanIds = subjects.map(({ scan }) => scan.id);
  const { form, context, task, submitForm, selectTemplate } = useShareForm(scanIds, templates);
  const [isPreviewEnlarged, setPreviewEnlarged] = useState(false);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const marginTop = useSafeAreaInsets().top;
  const isCompact = height < MIN_HEIGHT_WITH_PREVIEW;
  const maxHeight = isCompact ? height : height * (1 - MIN_PREVIEW_FRACTION);

  return (
    <FormProvider {...form}>
      <LightStatusBar />
      <View
        style={[styles.container, { marginTop }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <ExportPreview
          context={context}
          subjects={subjects}
          isSharing={task.isPending}
          isEnlarged={isPreviewEnlarged}
          onEnlargedChange={setPreviewEnlarged}
        />
        <SheetPanel
          title={messages.share.title}
          subtitle={isCompact ? undefined : getSubtitle(subjects)}
          onClose={navigateBack}
          style={isPreviewEnlarged ? styles.hidden : { maxHeight }}
          footer={
            <ShareButton
              subjects={subjects}
              isSharing={task.isPending}
              progress={task.progress}
              onShare={() => submitForm('shareSheet')}
              onCancel={task.cancel}
            />
          }
        >
          <View style={[styles.fields, task.isPending && styles.inert]}>
            <WatermarkFields
              templates={templates}
              template={context.template}
              onSelectTemplate={selectTemplate}
            />
            <VersionField subjects={subjects} />
            <ChoiceRow
              label={messages.share.format}
              options={FORMAT_OPTIONS}
              value={context.preferences.format}
              onChange={(format) => setSharePreferences({ format })}
            />
            <MoreOptions
              context={context}
              subjects={subjects}
              onPrint={() => submitForm('printer')}
            />
          </View>
        </SheetPanel>
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fields: { gap: 10 },
  hidden: { display: 'none' },
  inert: { pointerEvents: 'none' },
});
