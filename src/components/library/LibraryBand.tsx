import type { PropsWithChildren, ReactNode } from 'react';
import { HeaderBand, IconButton } from '@/components/ui';
import type { ScanSelection } from '@/hooks/useScanSelection';
import { messages } from '@/i18n';

interface LibraryBandProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions: ReactNode;
  selection: ScanSelection;
}

/** A header band whose title and buttons give way to the count while scans are selected. */
export function LibraryBand({ selection, children, ...bandProps }: LibraryBandProps) {
  if (!selection.isActive) return <HeaderBand {...bandProps}>{children}</HeaderBand>;
  return (
    <HeaderBand
      title={messages.library.selectedCount(selection.scanIds.length)}
      actions={
        <IconButton
          icon="close"
          variant="band"
          label={messages.library.cancelSelection}
          onPress={selection.clearSelection}
        />
      }
    >
      {children}
    </HeaderBand>
  );
}
