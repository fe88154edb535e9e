import { FormDialog, FormTextField, ProgressDialog } from '@/components/ui';
import { useRestoreBackup } from '@/hooks/useBackup';
import { messages } from '@/i18n';
import type { ByteSource } from '@/platform/backupFile.types';

interface RestoreBackupDialogProps {
  source: ByteSource;
  onClose: () => void;
}

export function RestoreBackupDialog({ source, onClose }: RestoreBackupDialogProps) {
  const { restore, passphrase } = messages.backup;
  const { control, task, submitForm } = useRestoreBackup(source, onClose);
  if (task.isPending)
    return (
      <ProgressDialog title={restore.running} progress={task.progress} onCancel={task.cancel} />
    );
  return (
    <FormDialog
      title={restore.title}
      control={control}
      submitLabel={restore.submit}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="passphrase"
        label={passphrase}
        secureTextEntry
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
