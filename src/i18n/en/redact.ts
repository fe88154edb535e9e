import type { DetectionCategory } from '@/core/model';
import type { DetectionCount } from '@/core/redaction';
import { formatCount, formatNumber } from '../format';

const describeCount = ({ hiddenCount, totalCount }: DetectionCount) =>
  `${formatNumber(hiddenCount)} of ${formatNumber(totalCount)} hidden`;

export const redact = {
  title: 'Redact',
  categories: {
    face: 'Face',
    idNumber: 'ID number',
    birthDate: 'Birth date',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
    account: 'Account',
    barcode: 'Barcode',
    customWord: 'Always-hidden word',
    manual: 'Added by you',
  } satisfies Record<DetectionCategory, string>,
  categoryChip: (name: string, count: number) => `${name} ${formatNumber(count)}`,
  categoryState: (name: string, count: DetectionCount) => `${name}: ${describeCount(count)}`,
  hideAll: 'Hide all',
  hideAllEarly: 'Also hides what is found later.',
  draw: 'Draw',
  blur: 'Blur',
  undo: 'Undo',
  redo: 'Redo',
  apply: 'Apply',
  applying: 'Hiding details',
  applied: 'Redacted version saved. The original is unchanged.',
  appliedNothing: 'Nothing is hidden, so this scan has no redacted version.',
  discardMessage: 'What you hid or showed here has not been applied yet.',
  status: {
    found: (count: number) => `${formatCount(count, 'detail', 'details')} found`,
    hidden: describeCount,
    soFar: (status: string) => `${status} so far`,
    notChecked: 'Not checked yet',
    nothingFound: 'No personal details found',
  },
  hints: {
    tap: 'Tap a box or any word to hide it.',
    tapWord: 'Tap any word to hide it, or draw a box.',
    adjust: 'Tap a name to hide it. Hold a box to adjust it.',
    draw: 'Drag over what you want to hide.',
    unread: 'You can already draw boxes on this page.',
    hideLater: 'Details will be hidden as they are found.',
  },
  selection: {
    alwaysHide: 'Always hide this',
    delete: 'Delete box',
    deselect: 'Done adjusting',
  },
  list: {
    open: 'List',
    title: 'Boxes',
    empty: 'There are no boxes on this page.',
    notChecked: 'This page has not been checked for personal details.',
    boxLabel: (category: string, text: string | null) => (text ? `${category}: ${text}` : category),
    delete: (boxLabel: string) => `Delete ${boxLabel}`,
    hidden: 'Hidden',
    visible: 'Visible',
    otherText: 'Other text',
    hideText: (text: string) => `Hide ${text}`,
  },
  hiddenWords: {
    required: 'Enter a word or phrase.',
    needsLetter: 'Include at least one letter or digit.',
    duplicate: 'This is already one of your always-hidden words.',
    added: (word: string) => `“${word}” is now hidden in all of your scans.`,
  },
};
