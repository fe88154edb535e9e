import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TintedIcon } from './TintedIcon';

export interface RowSummaryProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The icon, title and description that every list row starts with. */
export function RowSummary({ title, description, icon, tone }: RowSummaryProps) {
  return (
    <View style={styles.summary}>
      {icon && <TintedIcon name={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="titleSmall" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="bodySmall" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
