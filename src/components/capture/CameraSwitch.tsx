import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { radii, TOUCH_TARGET, usePalette } from '@/theme';

interface CameraSwitchProps {
  label: string;
  icon: IconName;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CameraSwitch({ label, icon, caption, value, onChange }: CameraSwitchProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.switch, { backgroundColor: value ? palette.brand : palette.brandOverlay }]}
    >
      <Icon name={icon} size={20} color="onViewer" />
      {caption && (
        <AppText variant="labelLarge" color="onViewer" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
});
