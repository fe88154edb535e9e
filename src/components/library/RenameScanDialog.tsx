import { PromptDialog } from '@/components/ui';
import type { Scan } from '@/core/model';
import { messages } from '@/i18n';
import { renameScan, titleSchema } from '@/services/scans';
import { getStorage } from '@/store/servicesStore';

interface RenameScanDialogProps {
  scan: Pick<Scan, 'id' | 'title'>;
  onClose: () => void;
}

export function RenameScanDialog({ scan, onClose }: RenameScanDialogProps) {
  return (
    <PromptDialog
      title={messages.library.renameScan}
      label={messages.library.titleLabel}
      schema={titleSchema}
      initialValue={scan.title}
      onSubmit={(title) => renameScan(getStorage(), scan.id, title)}
      onClose={onClose}
    />
  );
}
