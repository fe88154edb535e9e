import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui';
import type { CaptureFlow } from '@/hooks/useCaptureFlow';
import { messages } from '@/i18n';
import { FinishButton } from './FinishButton';
import { LastPageButton } from './LastPageButton';

interface CaptureControlsProps extends PropsWithChildren {
  flow: CaptureFlow;
  /** Leaving while the shutter is open would lose that photo. */
  disabled: boolean;
}

/** The row under the viewfinder, with the shutter as `children` in its centre. */
export function CaptureControls({ flow, disabled, children }: CaptureControlsProps) {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <View style={[styles.row, { paddingBottom }]}>
      <View style={styles.leading}>
        <IconButton
          icon="images-outline"
          variant="band"
          label={messages.capture.importPhotos}
          disabled={disabled}
          onPress={flow.addPickedPhotos}
        />
        {flow.pageCount > 0 && !flow.isRetake && <LastPageButton flow={flow} disabled={disabled} />}
      </View>
      {children}
      <View style={styles.trailing}>
        <FinishButton flow={flow} disabled={disabled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingTop: 12,
  },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
