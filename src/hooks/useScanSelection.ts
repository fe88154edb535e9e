import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { addBackButtonListener } from '@/platform/backButton';

export interface ScanSelection {
  /** In the order of selection, which is their order in a combined PDF. */
  scanIds: string[];
  isActive: boolean;
  toggleScan(scanId: string): void;
  addScans(scanIds: string[]): void;
  clearSelection(): void;
}

/** Multi-select state. The back button ends the selection before it leaves the screen. */
export function useScanSelection(): ScanSelection {
  const [scanIds, setScanIds] = useState<string[]>([]);
  const isActive = scanIds.length > 0;

  useFocusEffect(
    useCallback(
      () => (isActive ? addBackButtonListener(() => setScanIds([])) : undefined),
      [isActive],
    ),
  );

  return useMemo(
    () => ({
      scanIds,
      isActive,
      toggleScan: (scanId) =>
        setScanIds((ids) =>
          ids.includes(scanId) ? ids.filter((id) => id !== scanId) : [...ids, scanId],
        ),
      addScans: (addedIds) => setScanIds((ids) => [...new Set([...ids, ...addedIds])]),
      clearSelection: () => setScanIds([]),
    }),
    [scanIds, isActive],
  );
}
