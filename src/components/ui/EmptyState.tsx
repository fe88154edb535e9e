import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { TintedIcon } from './TintedIcon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <TintedIcon name={icon} size={100} tone={tone} round />
      <AppText role="heading" variant="titleLarge" centered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" centered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
  title: { marginTop: 12 },
  message: { maxWidth: 340 },
  actions: { minWidth: 180, marginTop: 12, gap: 8 },
});
