import { useState } from 'react';
import { ListRow, Sheet } from '@/components/ui';
import type { ScanSummary } from '@/db/library';
import { useDeleteScans } from '@/hooks/useDeleteScans';
import { messages } from '@/i18n';
import { MoveToFolderSheet } from './MoveToFolderSheet';
import { openShare } from './openShare';
import { RenameScanDialog } from './RenameScanDialog';

interface ScanActionsProps {
  scan: ScanSummary;
  onSelect?: (scanId: string) => void;
  onClose: () => void;
}

/** The sheet behind a scan's "more" button, and the dialog or sheet that replaces it. */
export function ScanActions({ scan, onSelect, onClose }: ScanActionsProps) {
  const [step, setStep] = useState<'menu' | 'rename' | 'move'>('menu');
  const deleteScans = useDeleteScans();

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  if (step === 'rename') return <RenameScanDialog scan={scan} onClose={onClose} />;
  if (step === 'move') {
    return (
      <MoveToFolderSheet scanIds={[scan.id]} currentFolderId={scan.folderId} onClose={onClose} />
    );
  }
  return (
    <Sheet title={scan.title} onClose={onClose}>
      <ListRow
        icon="share-outline"
        title={messages.library.share}
        onPress={() => closeAndRun(() => openShare([scan.id]))}
      />
      <ListRow icon="pencil" title={messages.library.rename} onPress={() => setStep('rename')} />
      <ListRow
        icon="folder-outline"
        title={messages.library.move.action}
        onPress={() => setStep('move')}
      />
      {onSelect && (
        <ListRow
          icon="checkmark-circle-outline"
          title={messages.library.select}
          onPress={() => closeAndRun(() => onSelect(scan.id))}
        />
      )}
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={messages.common.delete}
        onPress={() => closeAndRun(() => deleteScans([scan.id]))}
      />
    </Sheet>
  );
}
