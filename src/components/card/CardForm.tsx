import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Button, FormTextField, Notice, SectionLabel } from '@/components/ui';
import type { CardContact, CardFields } from '@/core/model';
import { CARD_FIELD_NAMES, useCardForm } from '@/hooks/useCardForm';
import { messages } from '@/i18n';
import { MAX_CARD_FIELD_LENGTH } from '@/services/cardContacts';

interface CardFormProps {
  contact: CardContact;
}

const KEYBOARD_PROPS = {
  name: { autoCapitalize: 'words' },
  title: { autoCapitalize: 'words' },
  company: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
} satisfies Record<keyof CardFields, TextInputProps>;

export function CardForm({ contact }: CardFormProps) {
  const { control, setFocus, savedToContacts, isSaving, submitContact } = useCardForm(contact);
  return (
    <View style={styles.form}>
      <SectionLabel>{messages.card.section}</SectionLabel>
      {CARD_FIELD_NAMES.map((name, index) => {
        const nextName = CARD_FIELD_NAMES.at(index + 1);
        return (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={messages.card.fields[name]}
            maxLength={MAX_CARD_FIELD_LENGTH}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType={nextName ? 'next' : 'done'}
            submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextName && setFocus(nextName)}
            {...KEYBOARD_PROPS[name]}
          />
        );
      })}
      {savedToContacts && <Notice tone="success" message={messages.card.saved} />}
      <Button
        icon="person-add-outline"
        variant={savedToContacts ? 'tonal' : 'primary'}
        label={messages.card.saveToContacts}
        loading={isSaving}
        onPress={submitContact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});
