import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import type { ScanSummary } from '@/db/library';
import type { ScanSelection } from '@/hooks/useScanSelection';
import { playHaptic } from '@/platform/haptics';

export interface ScanItemProps {
  scan: ScanSummary;
  terms?: readonly string[];
  /** Without it, a long press shows the scan's actions. */
  selection?: ScanSelection;
  onShowActions: (scan: ScanSummary) => void;
}

interface ScanTouchableProps extends ScanItemProps, PropsWithChildren {
  style: StyleProp<ViewStyle>;
}

/** Opens the scan, or acts as its checkbox while a selection is active. */
export function ScanTouchable({
  scan,
  selection,
  onShowActions,
  style,
  children,
}: ScanTouchableProps) {
  function handlePress() {
    if (selection?.isActive) selection.toggleScan(scan.id);
    else router.navigate(`/scan/${scan.id}`);
  }

  function handleLongPress() {
    playHaptic('selection');
    if (selection) selection.toggleScan(scan.id);
    else onShowActions(scan);
  }

  return (
    <Touchable
      role={selection?.isActive ? 'checkbox' : 'button'}
      aria-checked={selection?.isActive ? selection.scanIds.includes(scan.id) : undefined}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={style}
    >
      {children}
    </Touchable>
  );
}
