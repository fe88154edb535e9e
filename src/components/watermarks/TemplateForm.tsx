import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, FormTextField, ScrollContent } from '@/components/ui';
import { hasPlaceholder, PLACEHOLDERS, type WatermarkTemplate } from '@/core/watermark';
import { navigateBack } from '@/hooks/navigateBack';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import {
  DEFAULT_TEMPLATE,
  saveWatermarkTemplate,
  templateSchema,
} from '@/services/export/watermarkTemplates';
import { OpacitySlider } from './OpacitySlider';
import { TemplatePreview } from './TemplatePreview';

interface TemplateFormProps {
  template: WatermarkTemplate;
}

const text = messages.watermarks;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function TemplateForm({ template }: TemplateFormProps) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: template,
  });
  const [pattern, opacity] = useWatch({ control, name: ['pattern', 'opacity'] });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saving = useStorageMutation(saveWatermarkTemplate, {
    onSuccess() {
      allowLeaving();
      navigateBack();
    },
  });
  const unusedPlaceholders = PLACEHOLDERS.filter((name) => !hasPlaceholder(pattern, name));

  return (
    <ScrollContent gap={16}>
      <TemplatePreview template={{ ...template, pattern, opacity }} />
      <OpacitySlider
        opacity={opacity}
        onChange={(value) => setValue('opacity', value, EDIT_OPTIONS)}
      />
      <View>
        <FormTextField
          control={control}
          name="pattern"
          label={text.pattern.label}
          helpText={text.pattern.help}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
        <View style={styles.chips}>
          {unusedPlaceholders.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={text.placeholders[name]}
              accessibilityLabel={text.addPlaceholder(text.placeholders[name])}
              onPress={() => setValue('pattern', `${pattern.trim()} {${name}}`, EDIT_OPTIONS)}
            />
          ))}
        </View>
      </View>
      <FormTextField control={control} name="name" {...text.name} returnKeyType="done" />
      <Button
        label={messages.common.save}
        loading={saving.isPending}
        onPress={handleSubmit((values) => saving.mutate({ ...template, ...values }))}
      />
      {template.id === DEFAULT_TEMPLATE.id && pattern !== DEFAULT_TEMPLATE.pattern && (
        <Button
          label={text.restoreDefault}
          variant="text"
          onPress={() => setValue('pattern', DEFAULT_TEMPLATE.pattern, EDIT_OPTIONS)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
