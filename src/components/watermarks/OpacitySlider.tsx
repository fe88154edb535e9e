import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { MAX_OPACITY, MIN_OPACITY } from '@/core/watermark';
import { messages } from '@/i18n';
import { formatPercent } from '@/i18n/format';
import { TOUCH_TARGET, usePalette } from '@/theme';

interface OpacitySliderProps {
  opacity: number;
  onChange: (opacity: number) => void;
}

const STEP_PERCENT = 5;

/** The slider counts in whole percent, because fractional steps drift past the limits. */
function convertToPercent(opacity: number): number {
  return Math.round(opacity * 100);
}

export function OpacitySlider({ opacity, onChange }: OpacitySliderProps) {
  const palette = usePalette();
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="labelLarge" aria-hidden>
          {messages.watermarks.opacity}
        </AppText>
        <AppText variant="labelLarge" color="secondaryText">
          {formatPercent(opacity)}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={messages.watermarks.opacity}
        aria-valuenow={convertToPercent(opacity)}
        value={convertToPercent(opacity)}
        minimumValue={convertToPercent(MIN_OPACITY)}
        maximumValue={convertToPercent(MAX_OPACITY)}
        step={STEP_PERCENT}
        onValueChange={(percent) => onChange(percent / 100)}
        minimumTrackTintColor={palette.brandText}
        maximumTrackTintColor={palette.inputBorder}
        thumbTintColor={palette.brandText}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: TOUCH_TARGET },
});
