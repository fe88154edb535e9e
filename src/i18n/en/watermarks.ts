import type { Placeholder } from '@/core/watermark';

export const watermarks = {
  title: 'Watermarks',
  introduction:
    'A watermark says what a copy is for, which makes it hard to use for anything else. You fill in the purpose when you share.',
  defaultTemplate: { name: 'Standard', pattern: 'For {purpose} use only. Not valid otherwise.' },
  add: 'Add template',
  newTitle: 'New template',
  editTitle: 'Edit template',
  missing: { title: 'Template not found', message: 'This template has been deleted.' },
  name: { label: 'Name', placeholder: 'For example, Landlords' },
  pattern: { label: 'Wording', help: 'The parts in braces are filled in when you share.' },
  placeholders: {
    purpose: 'Purpose',
    recipient: 'Recipient',
    date: 'Date',
  } satisfies Record<Placeholder, string>,
  addPlaceholder: (label: string) => `Add to the wording: ${label}`,
  opacity: 'Opacity',
  preview: {
    label: 'Preview of the watermark',
    purpose: 'flat rental',
    recipient: 'Oakfield Homes',
  },
  delete: (name: string) => `Delete ${name}`,
  deletePrompt: {
    title: (name: string) => `Delete “${name}”?`,
    message: 'Copies that you have already shared keep their watermark.',
  },
  restoreDefault: 'Restore the standard wording',
  errors: {
    nameRequired: 'Enter a name.',
    purposeMissing: 'The wording must contain {purpose}.',
    unknownPlaceholder: 'Only {purpose}, {recipient} and {date} can be filled in.',
  },
};
