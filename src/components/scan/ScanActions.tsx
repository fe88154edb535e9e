import { openShare } from '@/components/library/openShare';
import { ActionRow } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';
import { useDeleteScans } from '@/hooks/useDeleteScans';
import { useEditScan } from '@/hooks/useEditScan';
import { messages } from '@/i18n';

interface ScanActionsProps {
  scanId: string;
  primaryAction: 'redact' | 'share';
  onRedact: () => void;
  onRename: () => void;
  onMove: () => void;
}

const { actions } = messages.scan;

export function ScanActions({
  scanId,
  primaryAction,
  onRedact,
  onRename,
  onMove,
}: ScanActionsProps) {
  const editScan = useEditScan();
  const deleteScans = useDeleteScans();

  async function deleteScan() {
    if (await deleteScans([scanId])) navigateBack();
  }

  return (
    <ActionRow
      actions={[
        {
          label: actions.redact,
          icon: 'eye-off-outline',
          primary: primaryAction === 'redact',
          onPress: onRedact,
        },
        {
          label: actions.share,
          icon: 'share-outline',
          primary: primaryAction === 'share',
          onPress: () => openShare([scanId]),
        },
        { label: actions.edit, icon: 'crop-outline', onPress: () => editScan(scanId) },
        { label: actions.rename, icon: 'text-outline', onPress: onRename },
        { label: actions.move, icon: 'folder-outline', onPress: onMove },
        {
          label: messages.common.delete,
          icon: 'trash-outline',
          tone: 'danger',
          onPress: deleteScan,
        },
      ]}
    />
  );
}
