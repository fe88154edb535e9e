import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { FormTextField, SwitchRow } from '@/components/ui';
import { messages } from '@/i18n';
import type { ShareFormValues } from '@/services/export/shareRequest';
import { setSharePreferences } from '@/store/shareStore';

const { password } = messages.share.options;

export function PasswordFields() {
  const { control, clearErrors } = useFormContext<ShareFormValues>();
  const { value: hasPassword, onChange } = useController({ control, name: 'hasPassword' }).field;
  const [isVisible, setVisible] = useState(false);
  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        title={password.title}
        value={hasPassword}
        onChange={(value) => {
          onChange(value);
          setSharePreferences({ hasPassword: value });
          clearErrors('password');
        }}
      />
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          label={password.label}
          helpText={password.help}
          secureTextEntry={!isVisible}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          right={
            <TextInput.Icon
              icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={isVisible ? password.hide : password.show}
              onPress={() => setVisible(!isVisible)}
            />
          }
        />
      )}
    </>
  );
}
