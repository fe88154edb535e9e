import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, PillSwitch } from '@/components/ui';

/** A label with a pill switch beside it, or below it when the text is large. */
export function ChoiceRow<Value>(props: ComponentProps<typeof PillSwitch<Value>>) {
  return (
    <View style={styles.row}>
      <AppText variant="titleSmall" aria-hidden>
        {props.label}
      </AppText>
      <View style={styles.switch}>
        <PillSwitch {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  switch: { minWidth: 196, maxWidth: '100%' },
});
