import { ListRow } from '@/components/ui';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { messages } from '@/i18n';

export function DeleteAllDataRow() {
  const { title, help } = messages.settings.deleteAll;
  const deletion = useDeleteAllData();
  return (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title={title}
      description={help}
      disabled={deletion.isPending}
      onPress={deletion.mutate}
    />
  );
}
