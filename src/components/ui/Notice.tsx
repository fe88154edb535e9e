import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TOUCH_TARGET, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline status message with an optional action. */
export function Notice({ message, tone = 'brand', action, children }: NoticeProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <Icon name={TONE_ICONS[tone]} size={20} color={`${tone}Text`} />
          <AppText variant="bodySmall" style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="labelLarge" color={`${tone}Text`}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control, paddingHorizontal: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 12 },
  summary: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
  },
  message: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  details: { paddingBottom: 10, gap: 6 },
});
