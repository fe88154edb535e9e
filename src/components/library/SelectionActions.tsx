import { useState } from 'react';
import { ActionRow } from '@/components/ui';
import { listScanIds, type ScanFilter } from '@/db/library';
import { useDeleteScans } from '@/hooks/useDeleteScans';
import type { ScanSelection } from '@/hooks/useScanSelection';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { MoveToFolderSheet } from './MoveToFolderSheet';
import { openShare } from './openShare';

interface SelectionActionsProps {
  selection: ScanSelection;
  /** What "Select all" selects. */
  filter: ScanFilter;
}

export function SelectionActions({ selection, filter }: SelectionActionsProps) {
  const { scanIds, addScans, clearSelection } = selection;
  const [isMoving, setIsMoving] = useState(false);
  const deleteScans = useDeleteScans();
  const { mutate: selectAll } = useStorageMutation(
    ({ database }) => listScanIds(database, filter),
    {
      onSuccess: addScans,
    },
  );

  async function handleDelete() {
    if (await deleteScans(scanIds)) clearSelection();
  }

  const { library, common } = messages;
  const shareLabel = scanIds.length > 1 ? library.shareAsOnePdf : library.share;
  return (
    <>
      <ActionRow
        actions={[
          {
            label: shareLabel,
            icon: 'share-outline',
            primary: true,
            onPress: () => openShare(scanIds),
          },
          { label: library.move.action, icon: 'folder-outline', onPress: () => setIsMoving(true) },
          { label: library.selectAll, icon: 'checkmark-done', onPress: selectAll },
          { label: common.delete, icon: 'trash-outline', tone: 'danger', onPress: handleDelete },
        ]}
      />
      {isMoving && (
        <MoveToFolderSheet
          scanIds={scanIds}
          onMoved={clearSelection}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
