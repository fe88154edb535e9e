import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { WatermarkTemplate } from '@/core/watermark';
import { messages } from '@/i18n';
import {
  buildShareRequest,
  createShareFormSchema,
  type ShareContext,
  type ShareFormValues,
} from '@/services/export/shareRequest';
import { shareScans, type ShareDestination, type ShareOptions } from '@/services/export/shareScans';
import { requestConfirmation } from '@/store/confirmationStore';
import { useLockStore } from '@/store/lockStore';
import { startRecognition } from '@/store/recognitionStore';
import { setSharePreferences, useSharePreferences } from '@/store/shareStore';
import { useIsSubscriber } from '@/store/subscriptionStore';
import { showToast } from '@/store/toastStore';
import { navigateBack } from './navigateBack';
import { useDiscardGuard } from './useDiscardGuard';
import { getPreviewExport } from './useExportPreview';
import { useStorageTask } from './useStorageTask';

function confirmFailedPages(pageCount: number): Promise<boolean> {
  const { title, message, confirm } = messages.share.failedPagesPrompt;
  return requestConfirmation({
    title,
    message: message(pageCount),
    confirmLabel: confirm,
    destructive: true,
  });
}

function requestTap(): Promise<boolean> {
  const { title, confirm } = messages.share.readyPrompt;
  return requestConfirmation({ title, confirmLabel: confirm });
}

export function useShareForm(scanIds: string[], templates: WatermarkTemplate[]) {
  const preferences = useSharePreferences();
  const isSubscriber = useIsSubscriber();
  const [seed, setSeed] = useState(randomUUID);
  const template = templates.find(({ id }) => id === preferences.templateId) ?? templates[0];
  const context: ShareContext = { scanIds, preferences, template, seed, isSubscriber };

  // The Library offers several scans "as one PDF", whichever format was used last.
  const hasSeveralScans = scanIds.length > 1;
  useEffect(() => {
    if (hasSeveralScans) setSharePreferences({ format: 'pdf' });
  }, [hasSeveralScans]);

  const form = useForm<ShareFormValues>({
    resolver: zodResolver(createShareFormSchema(context)),
    defaultValues: {
      version: 'redacted',
      excludedPageIds: [],
      hasWatermark: true,
      purpose: template.lastPurpose,
      recipient: '',
      hasPassword: preferences.hasPassword,
      password: '',
    },
  });
  const { dirtyFields } = form.formState;
  const { allowLeaving } = useDiscardGuard(Boolean(dirtyFields.purpose || dirtyFields.recipient));

  const task = useStorageTask(
    (storage, delivery: Pick<ShareOptions, 'destination' | 'preview'>, taskOptions) =>
      shareScans(storage, buildShareRequest(form.getValues(), context), {
        ...taskOptions,
        ...delivery,
        confirmFailedPages,
        requestTap,
      }),
    {
      onSuccess(outcome, { destination }) {
        if (outcome === 'canceled') return;
        if (outcome === 'downloaded') showToast(messages.share.downloaded);
        if (destination === 'printer') {
          // The screen stays open, and whatever leaves it next is another copy.
          setSeed(randomUUID());
          form.reset(form.getValues());
        } else {
          allowLeaving();
          navigateBack();
        }
      },
    },
  );

  // The system's share sheet would open above the lock screen.
  const isLocked = useLockStore((state) => state.isLocked);
  useEffect(() => {
    if (isLocked) task.cancel();
  }, [isLocked, task]);

  function startTask(destination: ShareDestination) {
    Keyboard.dismiss();
    // Share may wait for pending pages, and a storage error may have stopped their queue.
    startRecognition();
    task.mutate({ destination, preview: getPreviewExport() });
  }

  return {
    form,
    context,
    task,
    submitForm(destination: ShareDestination) {
      if (!task.isPending) void form.handleSubmit(() => startTask(destination))();
    },
    selectTemplate({ id, lastPurpose }: WatermarkTemplate) {
      setSharePreferences({ templateId: id });
      if (!dirtyFields.purpose) form.resetField('purpose', { defaultValue: lastPurpose });
    },
  };
}
