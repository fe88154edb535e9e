import type { ComponentProps, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, radii, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  buttons: ComponentProps<typeof Button>[];
  onClose?: () => void;
}

/** A centred card with equal buttons. It is open while it is mounted. */
export function Dialog({ title, message, buttons, onClose, children }: DialogProps) {
  const backgroundColor = usePalette().card;
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <View style={[styles.card, { backgroundColor }]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="titleMedium" centered>
            {title}
          </AppText>
          {message ? (
            <AppText color="secondaryText" centered>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {buttons.map((button, index) => (
            <Button key={index} {...button} style={styles.button} />
          ))}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 360,
    alignSelf: 'center',
    marginBottom: GUTTER,
    borderRadius: radii.tile,
  },
  content: { padding: 20, paddingTop: 24, gap: 12 },
  buttons: { flexDirection: 'row', gap: 12, paddingHorizontal: 20, paddingBottom: 20 },
  button: { flex: 1, paddingHorizontal: 8 },
});
