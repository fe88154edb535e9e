import { useState, type ReactNode } from 'react';
import { EmptyState, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';
import { useScanRedaction } from '@/hooks/useScanRedaction';
import { messages } from '@/i18n';
import type { ScanRedaction } from '@/services/redaction';

interface ScanScreenProps {
  scanId: string;
  /** The header's title while the scan is loading or unavailable. */
  fallbackTitle: string;
  children: (redaction: ScanRedaction) => ReactNode;
}

/** Loads a scan for its screen. A failed reload keeps `children` mounted, with any unsaved edits. */
export function ScanScreen({ scanId, fallbackTitle, children }: ScanScreenProps) {
  const query = useScanRedaction(scanId);
  const [wasLoaded, setWasLoaded] = useState(false);
  if (query.data && !wasLoaded) setWasLoaded(true);

  if (query.data) return <Screen>{children(query.data)}</Screen>;
  return (
    <Screen>
      <ScreenHeader title={fallbackTitle} />
      {/* A scan that was just deleted is not reported as missing while its screen closes. */}
      {!wasLoaded && (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="document-outline"
              {...messages.scan.missing}
              action={{ label: messages.common.close, onPress: navigateBack }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
