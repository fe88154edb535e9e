import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  /** When defined, the action is a switch. */
  active?: boolean;
  /** Filled with the brand colour. */
  primary?: boolean;
  disabled?: boolean;
}

interface ActionRowProps {
  actions: RowAction[];
}

/** The captioned icon buttons at the bottom of a page screen. Five fit on the narrowest phone. */
export function ActionRow({ actions }: ActionRowProps) {
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View
      style={[
        styles.row,
        { paddingBottom, backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {actions.map(({ label, icon, onPress, tone = 'brand', active, primary, disabled }) => (
          <Touchable
            key={label}
            role={active === undefined ? 'button' : 'switch'}
            aria-checked={active}
            onPress={() => onPress()}
            disabled={disabled}
            style={styles.action}
          >
            <View
              style={[
                styles.icon,
                { backgroundColor: active || primary ? palette.brand : palette[`${tone}Tint`] },
              ]}
            >
              <Icon name={icon} color={active || primary ? 'onBrand' : `${tone}Text`} />
            </View>
            <AppText variant="labelSmall" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  action: { flexGrow: 1, maxWidth: 112, alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  icon: {
    width: 48,
    height: 48,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
