import { z } from 'zod';
import type { ExportFormat, Paper } from '@/core/export';
import {
  deriveReference,
  fillPattern,
  hasPlaceholder,
  type WatermarkTemplate,
} from '@/core/watermark';
import { messages } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { createOptionalTextSchema, createRequiredTextSchema } from '../textSchemas';
import type { ExportRequest } from './prepareExport';

/** The choices that are remembered from one share to the next. */
export interface SharePreferences {
  format: ExportFormat;
  templateId: string | null;
  paper: Paper;
  isIdOnOneSheet: Record<ExportFormat, boolean>;
  isSearchable: boolean;
  hasReference: boolean;
  hasPassword: boolean;
  maxByteCount: number | null;
}

export interface ShareRequest extends ExportRequest {
  /** Null without a watermark. */
  template: WatermarkTemplate | null;
  recipient: string;
  reference: string;
}

export interface ShareContext {
  scanIds: string[];
  preferences: SharePreferences;
  template: WatermarkTemplate;
  /** Random for each copy. It decides the watermark's tiling and reference. */
  seed: string;
  isSubscriber: boolean;
}

const MAX_TEXT_LENGTH = 60;
const MIN_PASSWORD_LENGTH = 6;
/** Stands in the preview for a value that is not typed yet. */
const EMPTY_VALUE = '…';

const { errors } = messages.share;
const purposeSchema = createRequiredTextSchema(MAX_TEXT_LENGTH, errors.purposeRequired);
const requiredRecipientSchema = createRequiredTextSchema(MAX_TEXT_LENGTH, errors.recipientRequired);
const optionalRecipientSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);
const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, errors.shortPassword(MIN_PASSWORD_LENGTH));

const shareFormSchema = z.object({
  version: z.enum(['original', 'redacted']),
  excludedPageIds: z.array(z.string()),
  hasWatermark: z.boolean(),
  purpose: z.string(),
  recipient: z.string(),
  hasPassword: z.boolean(),
  password: z.string(),
});
export type ShareFormValues = z.infer<typeof shareFormSchema>;

/** A text is validated only while the copy uses it. */
export function createShareFormSchema({ template, preferences }: ShareContext) {
  return shareFormSchema.superRefine((values, context) => {
    function checkField(name: keyof ShareFormValues, schema: z.ZodType) {
      const message = schema.safeParse(values[name]).error?.issues[0].message;
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
    const needsRecipient = values.hasWatermark && hasPlaceholder(template.pattern, 'recipient');
    if (values.hasWatermark) checkField('purpose', purposeSchema);
    checkField('recipient', needsRecipient ? requiredRecipientSchema : optionalRecipientSchema);
    if (values.hasPassword && preferences.format === 'pdf') checkField('password', passwordSchema);
  });
}

export function buildShareRequest(
  values: ShareFormValues,
  { scanIds, preferences, template, seed, isSubscriber }: ShareContext,
): ShareRequest {
  const { version, excludedPageIds, hasWatermark } = values;
  const { format, paper, isSearchable, maxByteCount } = preferences;
  const purpose = hasWatermark ? values.purpose.trim() : '';
  const recipient = values.recipient.trim();
  const reference = hasWatermark && preferences.hasReference ? deriveReference(seed) : '';
  const sentence = fillPattern(template.pattern, {
    // The preview is built before validation, from text of any length.
    purpose: purpose.slice(0, MAX_TEXT_LENGTH) || EMPTY_VALUE,
    recipient: recipient.slice(0, MAX_TEXT_LENGTH) || EMPTY_VALUE,
    date: formatDate(new Date()),
  });
  const text = reference ? `${sentence} ${messages.share.reference(reference)}` : sentence;
  return {
    scanIds,
    version,
    excludedPageIds,
    format,
    paper,
    isIdOnOneSheet: preferences.isIdOnOneSheet[format],
    isSearchable,
    maxByteCount,
    password: values.hasPassword && format === 'pdf' ? values.password : '',
    watermark: hasWatermark ? { text, opacity: template.opacity, seed } : null,
    shareMark: isSubscriber ? null : messages.share.mark,
    template: hasWatermark ? template : null,
    purpose,
    recipient,
    reference,
  };
}
