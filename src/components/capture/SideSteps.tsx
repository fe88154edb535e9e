import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

interface SideStepsProps {
  side: 'front' | 'back';
}

interface StepProps {
  label: string;
  icon: IconName;
  isCurrent: boolean;
}

/** Prompts for the side of the ID that is taken next. */
export function SideSteps({ side }: SideStepsProps) {
  const { front, back } = messages.common.sides;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={messages.capture.sidePrompts[side]}
      style={styles.steps}
    >
      <Step
        label={front}
        icon={side === 'front' ? 'id-card-outline' : 'checkmark-circle'}
        isCurrent={side === 'front'}
      />
      <Icon name="chevron-forward" size={16} color="onViewer" />
      <Step label={back} icon="card-outline" isCurrent={side === 'back'} />
    </View>
  );
}

function Step({ label, icon, isCurrent }: StepProps) {
  const palette = usePalette();
  const color = isCurrent ? 'viewer' : 'onViewer';
  return (
    <View style={[styles.step, isCurrent && { backgroundColor: palette.onViewer }]}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="titleSmall" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
