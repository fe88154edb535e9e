import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText, Icon, ProgressDialog, Touchable } from '@/components/ui';
import { useStorageTask } from '@/hooks/useStorageTask';
import { messages } from '@/i18n';
import { runSmartOrganize, type OrganizeOutcome } from '@/services/organize';
import { setOrganizeRun } from '@/store/organizeStore';
import { useIsSubscriber } from '@/store/subscriptionStore';
import { showToast } from '@/store/toastStore';
import { TOUCH_TARGET } from '@/theme';

function showOutcome(outcome: OrganizeOutcome): void {
  if (outcome.status === 'suggested') {
    setOrganizeRun(outcome.run);
    router.navigate('/organize');
  } else if (outcome.status === 'limitReached') {
    router.navigate('/paywall');
  } else {
    showToast(messages.organize[outcome.status]);
  }
}

export function SmartOrganizeButton() {
  const isSubscriber = useIsSubscriber();
  const task = useStorageTask(runSmartOrganize, { onSuccess: showOutcome });
  return (
    <>
      <Touchable
        disabled={task.isPending}
        onPress={() => task.mutate({ isSubscriber })}
        style={styles.button}
      >
        <Icon name="sparkles" size={16} color="brandText" />
        <AppText variant="labelLarge" color="brandText">
          {messages.organize.title}
        </AppText>
      </Touchable>
      {task.isPending && task.progress && (
        <ProgressDialog
          title={messages.organize.running}
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
  },
});
