import { router } from 'expo-router';
import { ListRow, ProgressDialog, SectionLabel } from '@/components/ui';
import { useStorageTask } from '@/hooks/useStorageTask';
import { loadSkiaModule } from '@/platform/loadSkiaModule';

export function SampleScansSection() {
  const task = useStorageTask(async (storage, _: void, options) => {
    const { loadSampleScans } = await loadSkiaModule(() => import('./loadSampleScans'));
    await loadSampleScans(storage, options);
    router.navigate('/');
  });
  return (
    <>
      <SectionLabel>Development</SectionLabel>
      <ListRow
        icon="flask-outline"
        tone="warning"
        title="Load sample papers"
        description="A fictional ID, payslip, invoice, receipt and card"
        onPress={task.mutate}
      />
      {task.isPending && (
        <ProgressDialog
          title="Loading sample papers"
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
    </>
  );
}
