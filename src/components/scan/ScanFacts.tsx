import { ListRow, SectionLabel } from '@/components/ui';
import type { Scan } from '@/core/model';
import { useFolders } from '@/hooks/useFolders';
import { messages } from '@/i18n';
import { formatDateTime } from '@/i18n/format';

interface ScanFactsProps {
  scan: Scan;
  onMove: () => void;
}

const { filing } = messages.scan;

export function ScanFacts({ scan, onMove }: ScanFactsProps) {
  const folder = useFolders().data?.find(({ id }) => id === scan.folderId);
  const { modes, pageCount } = messages.common;
  return (
    <>
      <SectionLabel>{filing.section}</SectionLabel>
      <ListRow
        icon="calendar-outline"
        title={formatDateTime(scan.createdAt)}
        description={filing.summary(modes[scan.mode], pageCount(scan.pageCount))}
      />
      <ListRow
        icon="folder-outline"
        title={folder?.name ?? filing.noFolder}
        description={filing.folder}
        onPress={onMove}
      />
    </>
  );
}
