import type { Progress } from '@/core/task';
import { messages } from '@/i18n';
import { Dialog } from './Dialog';
import { ProgressIndicator } from './ProgressIndicator';

interface ProgressDialogProps {
  title: string;
  progress: Progress | null;
  onCancel: () => void;
}

export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps) {
  return (
    <Dialog
      title={title}
      message={progress ? messages.common.progress(progress) : undefined}
      buttons={[{ label: messages.common.cancel, variant: 'neutral', onPress: onCancel }]}
    >
      <ProgressIndicator label={title} progress={progress} />
    </Dialog>
  );
}
