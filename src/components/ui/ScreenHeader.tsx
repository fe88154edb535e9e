import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/hooks/navigateBack';
import { messages } from '@/i18n';
import { TOUCH_TARGET, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  /** Makes the title a button with a pencil. */
  editAction?: { label: string; onPress: () => void };
  actions?: ReactNode;
}

export function ScreenHeader({ title, editAction, actions }: ScreenHeaderProps) {
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top + 4;
  const titleText = (
    <AppText role="heading" variant="titleMedium" numberOfLines={1} style={styles.titleText}>
      {title}
    </AppText>
  );
  return (
    <View
      style={[
        styles.header,
        { paddingTop, backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      <View style={styles.side}>
        <IconButton icon="chevron-back" label={messages.common.goBack} onPress={navigateBack} />
      </View>
      {editAction ? (
        <Touchable
          aria-label={`${editAction.label}: ${title}`}
          onPress={editAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name="pencil" size={16} color="secondaryText" />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingBottom: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  side: { minWidth: 68, minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  titleText: { flexShrink: 1 },
});
