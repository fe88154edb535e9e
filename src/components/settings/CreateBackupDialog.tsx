import { AppText, FormDialog, FormTextField, ProgressDialog } from '@/components/ui';
import { useCreateBackup } from '@/hooks/useBackup';
import { messages } from '@/i18n';

interface CreateBackupDialogProps {
  onClose: () => void;
}

export function CreateBackupDialog({ onClose }: CreateBackupDialogProps) {
  const { create, passphrase, confirmPassphrase } = messages.backup;
  const { control, task, submitForm } = useCreateBackup(onClose);
  if (task.isPending)
    return (
      <ProgressDialog title={create.running} progress={task.progress} onCancel={task.cancel} />
    );
  return (
    <FormDialog
      title={create.title}
      control={control}
      submitLabel={create.submit}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText variant="bodySmall" color="secondaryText">
        {create.explanation}
      </AppText>
      <FormTextField
        control={control}
        name="passphrase"
        label={passphrase}
        secureTextEntry
        autoCapitalize="none"
        autoFocus
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={confirmPassphrase}
        secureTextEntry
        autoCapitalize="none"
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
