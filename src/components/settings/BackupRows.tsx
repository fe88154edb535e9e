import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ListRow } from '@/components/ui';
import { messages } from '@/i18n';
import { pickBackupFile } from '@/platform/backupFile';
import { showErrorToast } from '@/store/toastStore';
import { CreateBackupDialog } from './CreateBackupDialog';
import { RestoreBackupDialog } from './RestoreBackupDialog';

export function BackupRows() {
  const { create, restore } = messages.backup;
  const [isCreating, setIsCreating] = useState(false);
  const picker = useMutation({ mutationFn: pickBackupFile, onError: showErrorToast });
  return (
    <>
      <ListRow
        icon="archive-outline"
        tone="success"
        title={create.title}
        description={create.help}
        onPress={() => setIsCreating(true)}
      />
      <ListRow
        icon="refresh-outline"
        tone="success"
        title={restore.title}
        description={restore.help}
        onPress={picker.mutate}
      />
      {isCreating && <CreateBackupDialog onClose={() => setIsCreating(false)} />}
      {picker.data && <RestoreBackupDialog source={picker.data} onClose={picker.reset} />}
    </>
  );
}
