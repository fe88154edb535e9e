import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { messages } from '@/i18n';
import { GUTTER, radii, usePalette } from '@/theme';
import { RedactedIdPicture } from './RedactedIdPicture';

export function FirstRunCard() {
  const backgroundColor = usePalette().brandTint;
  const { title, message } = messages.home.firstRun;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <RedactedIdPicture />
      <AppText role="heading" variant="titleMedium" centered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodySmall" centered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: GUTTER, gap: 4, borderRadius: radii.tile },
  title: { marginTop: 8 },
  message: { maxWidth: 310 },
});
