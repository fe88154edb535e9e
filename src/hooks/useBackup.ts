import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import { useForm } from 'react-hook-form';
import { AbortError } from '@/core/errors';
import { messages } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { saveBackupFile } from '@/platform/backupFile';
import type { ByteSource } from '@/platform/backupFile.types';
import { existingPassphraseSchema, newPassphraseSchema } from '@/services/backup/passphraseSchemas';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { writeBackup } from '@/services/backup/writeBackup';
import { startRecognition } from '@/store/recognitionStore';
import { showToast } from '@/store/toastStore';
import { useStorageTask } from './useStorageTask';

export function useCreateBackup(onFinish: () => void) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const task = useStorageTask(async (storage, passphrase: string, options) => {
    const fileName = messages.backup.fileName(lightFormat(new Date(), 'yyyy-MM-dd HHmmss'));
    await saveBackupFile(fileName, (write) => writeBackup(storage, { write, passphrase }, options));
    showToast(messages.backup.create.finished);
    onFinish();
  });
  return { control, task, submitForm: handleSubmit(({ passphrase }) => task.mutate(passphrase)) };
}

export function useRestoreBackup(source: ByteSource, onFinish: () => void) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(existingPassphraseSchema),
    defaultValues: { passphrase: '' },
  });
  const task = useStorageTask(
    async (storage, passphrase: string, options) => {
      const { addedCount, existingCount } = await restoreBackup(
        storage,
        { source, passphrase },
        options,
      );
      startRecognition();
      showToast(messages.backup.restore.finished(addedCount, existingCount));
      onFinish();
    },
    {
      onError(error) {
        if (!(error instanceof AbortError))
          setError('passphrase', { message: getErrorMessage(error) });
      },
    },
  );
  return { control, task, submitForm: handleSubmit(({ passphrase }) => task.mutate(passphrase)) };
}
