import type { PageSide, ScanMode } from '@/core/model';
import type { Progress } from '@/core/task';
import { formatCount, formatNumber } from '../format';

export const common = {
  appName: 'Inkveil',
  tabs: { home: 'Home', library: 'Library', settings: 'Settings' },
  modes: {
    document: 'Document',
    id: 'ID',
    receipt: 'Receipt',
    card: 'Business card',
  } satisfies Record<ScanMode, string>,
  sides: { front: 'Front', back: 'Back' } satisfies Record<Exclude<PageSide, 'none'>, string>,
  add: 'Add',
  goBack: 'Go back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  openSettings: 'Open settings',
  retry: 'Retry',
  save: 'Save',
  discardChanges: { title: 'Discard your changes?', keepEditing: 'Keep editing' },
  pageNumber: (number: number) => `Page ${formatNumber(number)}`,
  pageCount: (count: number) => formatCount(count, 'page', 'pages'),
  scanCount: (count: number) => formatCount(count, 'scan', 'scans'),
  progress: ({ completed, total }: Progress) =>
    `${formatNumber(completed)} of ${formatNumber(total)}`,
  maxLength: (length: number) => `Use ${formatNumber(length)} characters or fewer.`,
  errors: {
    title: 'Something went wrong',
    unexpected: 'That did not work. Your scans are safe, so please try again.',
    storageFull: 'Storage is full. Free some space on this device, then try again.',
    newerData:
      'Your scans were saved by a newer version of Inkveil and have not been changed. Update the app to open them.',
    openElsewhere: 'Inkveil is open in another tab or window. Close it there, then try again.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link does not lead anywhere in Inkveil.',
    goHome: 'Go to Home',
  },
};
