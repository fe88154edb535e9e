import { zodResolver } from '@hookform/resolvers/zod';
import { openSettings } from 'expo-linking';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import type { CardContact, CardFields } from '@/core/model';
import { messages } from '@/i18n';
import type { ContactOutcome } from '@/platform/contacts.types';
import { contactSchema, editCardFields, saveToContacts } from '@/services/cardContacts';
import { getStorage } from '@/store/servicesStore';
import { showToast } from '@/store/toastStore';
import { useAutosave } from './useAutosave';
import { useStorageMutation } from './useStorageMutation';

export const CARD_FIELD_NAMES = contactSchema.keyof().options;

function showOutcomeToast(outcome: ContactOutcome): void {
  const settingsAction = { label: messages.common.openSettings, onPress: () => openSettings() };
  showToast(messages.card.outcomes[outcome], outcome === 'denied' ? settingsAction : undefined);
}

/** A form that stores each edit as it is typed, and fills unedited fields as recognition finishes. */
export function useCardForm(contact: CardContact) {
  const { scanId, savedToContacts, ...defaultValues } = contact;
  const { control, handleSubmit, setValue, setFocus, subscribe } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues,
  });
  const { queueEdit, flushEdits, getEdits } = useAutosave<CardFields>(
    useCallback((edits) => editCardFields(getStorage(), scanId, edits), [scanId]),
  );
  const saveMutation = useStorageMutation(
    async (storage, fields: CardFields) => {
      await flushEdits();
      return saveToContacts(storage, scanId, fields);
    },
    { onSuccess: showOutcomeToast },
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          const fieldName = CARD_FIELD_NAMES.find((candidate) => candidate === name);
          // `setValue` reports no event type, so only typing counts as an edit.
          if (fieldName && type === 'change') queueEdit({ [fieldName]: values[fieldName] });
        },
      }),
    [subscribe, queueEdit],
  );

  useEffect(() => {
    for (const name of CARD_FIELD_NAMES) {
      if (!(name in getEdits())) setValue(name, contact[name]);
    }
  }, [contact, getEdits, setValue]);

  return {
    control,
    setFocus,
    savedToContacts,
    isSaving: saveMutation.isPending,
    submitContact: handleSubmit((fields) => saveMutation.mutate(fields)),
  };
}
