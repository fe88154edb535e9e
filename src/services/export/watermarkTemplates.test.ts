import { expect, it } from 'vitest';
import { createTestStorage } from '../../../test/helpers/storage';
import {
  createBlankTemplate,
  DEFAULT_TEMPLATE,
  listWatermarkTemplates,
  removeWatermarkTemplate,
  saveWatermarkTemplate,
  templateSchema,
} from './watermarkTemplates';

it('offers the default template on a fresh install', async () => {
  expect(await listWatermarkTemplates(await createTestStorage())).toEqual([DEFAULT_TEMPLATE]);
});

it('keeps the order of templates when they are edited', async () => {
  const storage = await createTestStorage();
  const bank = { ...createBlankTemplate(), name: 'Bank' };
  const edits = [
    bank,
    { ...createBlankTemplate(), name: 'Agent' },
    { ...bank, name: 'Lender' },
    { ...DEFAULT_TEMPLATE, name: 'Usual' },
  ];
  for (const template of edits) await saveWatermarkTemplate(storage, template);
  expect((await listWatermarkTemplates(storage)).map(({ name }) => name)).toEqual([
    'Usual',
    'Lender',
    'Agent',
  ]);
});

it('removes a template', async () => {
  const storage = await createTestStorage();
  const template = { ...createBlankTemplate(), name: 'Bank' };
  await saveWatermarkTemplate(storage, template);
  await removeWatermarkTemplate(storage, template.id);
  expect(await listWatermarkTemplates(storage)).toEqual([DEFAULT_TEMPLATE]);
});

it.each([
  [{ pattern: '{purpose} for {recipient} on {date}' }, true],
  [{ pattern: 'Copy only' }, false],
  [{ pattern: '{purpose} by {name}' }, false],
  [{ name: ' ' }, false],
  [{ opacity: 0.05 }, false],
  [{ opacity: 0.65 }, false],
])('with %j, a template is valid: %s', (changes, expected) => {
  expect(templateSchema.safeParse({ ...DEFAULT_TEMPLATE, ...changes }).success).toBe(expected);
});
