import { StyleSheet, View } from 'react-native';
import { radii, TOUCH_TARGET, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillSwitchProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillSwitch<Value>({ label, options, value, onChange }: PillSwitchProps<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.control }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.pill, isSelected && { backgroundColor: palette.brand }]}
          >
            <AppText variant="labelLarge" color={isSelected ? 'onBrand' : 'text'} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.sheet, padding: 2 },
  pill: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
});
