import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import {
  hasUnknownPlaceholder,
  hasPlaceholder,
  MAX_OPACITY,
  MIN_OPACITY,
  type WatermarkTemplate,
} from '@/core/watermark';
import {
  deleteWatermarkTemplate,
  listStoredWatermarkTemplates,
  upsertWatermarkTemplate,
} from '@/db/watermarkTemplates';
import { messages } from '@/i18n';
import { commitRows, type AppStorage } from '../storage';
import { createRequiredTextSchema } from '../textSchemas';

const MAX_NAME_LENGTH = 40;
const MAX_PATTERN_LENGTH = 140;

/** Always available. It gets a row only once it is used or edited. */
export const DEFAULT_TEMPLATE: WatermarkTemplate = {
  id: 'default',
  ...messages.watermarks.defaultTemplate,
  lastPurpose: '',
  opacity: 0.35,
};

const { errors } = messages.watermarks;

export const templateSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, errors.nameRequired),
  pattern: createRequiredTextSchema(MAX_PATTERN_LENGTH, errors.purposeMissing)
    .refine((pattern) => hasPlaceholder(pattern, 'purpose'), errors.purposeMissing)
    .refine((pattern) => !hasUnknownPlaceholder(pattern), errors.unknownPlaceholder),
  opacity: z.number().min(MIN_OPACITY).max(MAX_OPACITY),
});

/** The default template comes first. */
export async function listWatermarkTemplates({
  database,
}: AppStorage): Promise<WatermarkTemplate[]> {
  const templates = await listStoredWatermarkTemplates(database);
  return [
    templates.find(({ id }) => id === DEFAULT_TEMPLATE.id) ?? DEFAULT_TEMPLATE,
    ...templates.filter(({ id }) => id !== DEFAULT_TEMPLATE.id),
  ];
}

export function createBlankTemplate(): WatermarkTemplate {
  return { ...DEFAULT_TEMPLATE, id: randomUUID(), name: '' };
}

export function saveWatermarkTemplate(
  storage: AppStorage,
  template: WatermarkTemplate,
): Promise<void> {
  return commitRows(storage, (tx) => upsertWatermarkTemplate(tx, template));
}

export function removeWatermarkTemplate(storage: AppStorage, templateId: string): Promise<void> {
  return commitRows(storage, (tx) => deleteWatermarkTemplate(tx, templateId));
}
