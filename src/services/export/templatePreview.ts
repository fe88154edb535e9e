import { layoutSheets, type RenderedSheet } from '@/core/export';
import { fillPattern, type WatermarkTemplate } from '@/core/watermark';
import { messages } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { getSampleCardUri } from '@/platform/exportAssets';
import { createExport } from './createExport';

export const SAMPLE_CARD_SIZE = { width: 1070, height: 675 };

/** Exports a sample card under the template, with its last purpose or an example. */
export async function renderTemplatePreview(
  { id, pattern, opacity, lastPurpose }: WatermarkTemplate,
  signal: AbortSignal,
): Promise<RenderedSheet> {
  const example = messages.watermarks.preview;
  const text = fillPattern(pattern, {
    purpose: lastPurpose || example.purpose,
    recipient: example.recipient,
    date: formatDate(new Date()),
  });
  const page = { ...SAMPLE_CARD_SIZE, uri: await getSampleCardUri(), textBlocks: [] };
  const { sheets } = await createExport(
    {
      name: example.label,
      caption: '',
      format: 'jpeg',
      sheets: layoutSheets([{ mode: 'id', pages: [page] }], { paper: 'a4', isIdOnOneSheet: false }),
      watermark: text ? { text, opacity, seed: id } : null,
      shareMark: null,
      maxByteCount: null,
      password: '',
    },
    { signal },
  );
  return sheets[0];
}
