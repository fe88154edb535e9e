import { useLocalSearchParams } from 'expo-router';
import { ShareForm } from '@/components/share/ShareForm';
import { EmptyState, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { listShareSubjects } from '@/services/export/shareSubjects';
import { listWatermarkTemplates } from '@/services/export/watermarkTemplates';

export default function ShareScreen() {
  const { ids = '' } = useLocalSearchParams();
  const scanIds = [...new Set(String(ids).split(','))];
  const query = useStorageQuery(['share', scanIds], async (storage) => ({
    subjects: await listShareSubjects(storage, scanIds),
    templates: await listWatermarkTemplates(storage),
  }));
  const isUnavailable = query.isError || query.data?.subjects.length === 0;
  return (
    <Screen background={isUnavailable ? 'screen' : 'viewer'}>
      {isUnavailable && <ScreenHeader title={messages.share.title} />}
      <QueryView query={query}>
        {(data) =>
          isUnavailable ? (
            <EmptyState icon="document-outline" {...messages.share.missing} />
          ) : (
            <ShareForm {...data} />
          )
        }
      </QueryView>
    </Screen>
  );
}
