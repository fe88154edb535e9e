import type { Paper, ScanVersion, ShareMethod } from '@/core/export';
import type { Progress } from '@/core/task';
import { formatCount, formatFileSize, formatNumber } from '../format';

const formatPageCount = (count: number) => formatCount(count, 'page', 'pages');

export const share = {
  title: 'Share',
  submit: 'Share',
  preparing: 'Preparing…',
  waitingForRecognition: 'Reading the text first…',
  progress: ({ completed, total }: Progress) =>
    `Preparing ${formatNumber(completed)} of ${formatNumber(total)}`,
  downloaded: 'Saved to your downloads.',
  mark: 'Scanned with Inkveil',
  multipleScansFileName: 'Documents',
  reference: (reference: string) => `Ref ${reference}`,
  missing: { title: 'Nothing to share', message: 'This scan has been deleted.' },

  watermark: 'Watermark',
  purpose: { label: 'Purpose', placeholder: 'For example, flat rental' },
  recipient: {
    label: 'Recipient',
    placeholder: 'Who gets this copy',
    optionalHelp: 'Optional. Noted in the scan’s list of shared copies, not in the file.',
  },
  templatePicker: {
    open: (name: string) => `Template: ${name}`,
    title: 'Template',
    manage: 'Manage templates',
  },
  version: 'Version',
  versions: { redacted: 'Redacted', original: 'Original' } satisfies Record<ScanVersion, string>,
  format: 'Format',
  methods: { pdf: 'PDF', jpeg: 'JPEG', print: 'Printed' } satisfies Record<ShareMethod, string>,

  options: {
    title: 'More options',
    hint: 'Size limit, password, print',
    pages: 'Pages',
    selectAllPages: 'Select all',
    selectNoPages: 'Select none',
    excludedPages: (count: number) => `${formatPageCount(count)} left out`,
    sizeLimit: {
      title: 'Fit a size limit',
      description: 'The best quality that fits',
      label: 'Keep the file under',
    },
    sizeLimitSummary: (byteCount: number) => `Under ${formatFileSize(byteCount)}`,
    idOnOneSheet: {
      title: 'ID on one sheet',
      description: 'Front and back together, at true size',
    },
    paper: 'Paper',
    papers: { a4: 'A4', letter: 'Letter' } satisfies Record<Paper, string>,
    searchable: { title: 'Searchable text', description: 'Only the words that are visible' },
    reference: {
      title: 'Tracing reference',
      description: 'Adds a code to the watermark. Search the Library for it to trace a copy.',
    },
    password: {
      title: 'Password protect',
      label: 'Password',
      help: 'It is not saved. Send it separately from the file.',
      show: 'Show password',
      hide: 'Hide password',
    },
    print: 'Print',
  },

  preview: {
    label: 'Preview of the copy',
    updating: 'Updating the preview',
    enlarge: 'Enlarge the preview',
    shrink: 'Back to the options',
    estimatedSize: (byteCount: number) => `About ${formatFileSize(byteCount)}`,
  },

  notices: {
    redact: 'Redact',
    forScan: (title: string, message: string) => `${title}\n${message}`,
    original: 'The original shows everything, with nothing hidden.',
    pending: 'Still looking for personal details. Nothing is hidden in this copy.',
    pendingHidden: 'Still reading the text. Share waits for it, so that nothing hidden slips out.',
    failed: (count: number) =>
      `${formatPageCount(count)} could not be read, so personal details may be visible.`,
    unreviewed: (count: number) =>
      `${formatPageCount(count)} changed since you redacted this scan.`,
    unhidden: (count: number) =>
      `${formatCount(count, 'personal detail is', 'personal details are')} not hidden.`,
  },

  failedPagesPrompt: {
    title: 'Share without checking?',
    message: (count: number) =>
      `${formatPageCount(count)} could not be read. Always-hidden words and personal details may still be visible there.`,
    confirm: 'Share anyway',
  },
  readyPrompt: { title: 'Your copy is ready', confirm: 'Share now' },

  errors: {
    purposeRequired: 'Enter what this copy is for.',
    recipientRequired: 'Enter who gets this copy.',
    shortPassword: (length: number) => `Use at least ${formatNumber(length)} characters.`,
    noPages: 'Choose at least one page.',
    missingGlyphs: (characters: string[]) =>
      `This device has no font for ${characters.join(' ')}, so the watermark would show empty squares. Please use other characters.`,
    sizeLimit: (byteCount: number) =>
      `This copy cannot fit under ${formatFileSize(byteCount)} and stay readable. Choose a higher limit or fewer pages.`,
  },

  history: {
    title: 'Shared copies',
    empty: 'Not shared yet. Each copy you share is listed here, on this device only.',
    noWatermark: 'No watermark',
    purpose: (purpose: string) => `For ${purpose}`,
    recipient: (recipient: string) => `To ${recipient}`,
    remove: (title: string) => `Remove from the list: ${title}`,
    removePrompt: {
      title: 'Remove this entry?',
      message: 'Do this if you did not send the copy. A copy that was sent cannot be taken back.',
      confirmLabel: 'Remove',
    },
  },
};
