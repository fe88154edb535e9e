import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import type { TrackingStatus } from '@/core/capture';
import type { PageSide } from '@/core/model';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

interface CaptureHintProps {
  status: TrackingStatus;
  side: PageSide;
  isAutoCaptureOn: boolean;
}

function getHint({ status, side, isAutoCaptureOn }: CaptureHintProps): string {
  if (status === 'captured' && side === 'back') return messages.capture.turnOver;
  if (status === 'found' && !isAutoCaptureOn) return messages.capture.readyForShutter;
  return messages.capture.hints[status];
}

export function CaptureHint(props: CaptureHintProps) {
  const backgroundColor = usePalette().viewerScrim;
  return (
    <View style={[styles.hint, { backgroundColor }]}>
      <AppText accessibilityLiveRegion="polite" variant="labelLarge" color="onViewer" centered>
        {getHint(props)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.tile,
  },
});
