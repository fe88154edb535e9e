import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radii, usePalette } from '@/theme';
import { AppText } from './AppText';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'label' | 'theme'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  helpText?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  helpText,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const backgroundColor = usePalette().card;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText variant="labelLarge" aria-hidden>
        {label}
      </AppText>
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        // Spelling and autofill services may send what is typed off the device.
        spellCheck={false}
        autoComplete="off"
        importantForAutofill="no"
        outlineStyle={styles.outline}
        style={[!inputProps.multiline && styles.singleLine, { backgroundColor }]}
        {...inputProps}
      />
      {error && (
        <AppText role="alert" variant="bodySmall" color="dangerText">
          {error.message}
        </AppText>
      )}
      {!error && helpText ? (
        <AppText variant="bodySmall" color="secondaryText">
          {helpText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: { borderRadius: radii.control },
  singleLine: { height: 48 },
});
