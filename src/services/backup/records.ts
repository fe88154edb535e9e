import { z } from 'zod';
import { UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';

const rowsSchema = z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()])));

export const formatSchema = z.object({ storageFormat: z.number() });

/** The first frame. */
export const manifestSchema = formatSchema.extend({
  scanCount: z.number(),
  tables: z.record(z.string(), rowsSchema),
});

/** One frame for each scan, followed by one frame for each of its `imagePaths`. */
export const scanRecordSchema = z.object({
  scanId: z.string(),
  imagePaths: z.array(z.string()),
  tables: z.record(z.string(), rowsSchema),
});

export function encodeRecord(
  record: z.infer<typeof manifestSchema | typeof scanRecordSchema>,
): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(record));
}

export function decodeRecord<Result>(bytes: Uint8Array, schema: z.ZodType<Result>): Result {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new UserFacingError(messages.backup.errors.altered, { cause });
  }
}
