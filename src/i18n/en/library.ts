import type { ScanMode } from '@/core/model';
import { formatNumber } from '../format';
import { common } from './common';

export const library = {
  search: 'Search',
  searchPlaceholder: 'Search titles and text',
  clearSearch: 'Clear search',
  pendingScans: (count: number) =>
    `${common.scanCount(count)} still being read. More matches may appear.`,
  tabs: { scans: 'Scans', folders: 'Folders' },
  allModes: 'All',
  modeFilters: {
    document: 'Documents',
    id: 'IDs',
    receipt: 'Receipts',
    card: 'Cards',
  } satisfies Record<ScanMode, string>,
  sortBy: 'Sort by',
  orders: {
    newest: 'Newest',
    oldest: 'Oldest',
    titleAscending: 'A to Z',
    titleDescending: 'Z to A',
  },
  showLayout: { list: 'Show as list', grid: 'Show as grid' },
  empty: {
    title: 'No scans yet',
    message: 'Everything you scan is kept here, on this device only.',
    action: 'Go to Home',
  },
  noMatches: {
    title: 'No matches',
    message: 'Try fewer words, or look in every kind of scan.',
    action: 'Show all scans',
  },
  share: 'Share',
  shareScan: (title: string) => `Share ${title}`,
  shareAsOnePdf: 'Share as one PDF',
  moreActions: (name: string) => `More actions for ${name}`,
  select: 'Select',
  selectAll: 'Select all',
  selectedCount: (count: number) => `${formatNumber(count)} selected`,
  cancelSelection: 'Cancel selection',
  rename: 'Rename',
  renameScan: 'Rename scan',
  titleLabel: 'Scan title',
  titleRequired: 'Enter a title.',
  tagRequired: 'Enter a tag.',
  move: {
    action: 'Move',
    title: 'Move to folder',
    noFolder: 'No folder',
    moved: (folderName: string) => `Moved to “${folderName}”`,
    unfiled: 'No longer in a folder',
  },
  deletion: {
    title: (count: number) =>
      count === 1 ? 'Delete this scan?' : `Delete ${common.scanCount(count)}?`,
    message:
      'The pages, text and redacted versions are erased from this device. This cannot be undone.',
    done: (count: number) => `${common.scanCount(count)} deleted`,
  },
  folders: {
    create: 'New folder',
    createAction: 'Create',
    rename: 'Rename folder',
    nameLabel: 'Folder name',
    nameRequired: 'Enter a name.',
    nameTaken: 'There is already a folder with this name.',
    deleteTitle: (name: string) => `Delete “${name}”?`,
    deleteMessage: 'Only the folder goes. Its scans stay in the Library.',
    empty: {
      title: 'No folders yet',
      message: 'Make your own, or let Smart Organize suggest them.',
    },
    noScans: {
      title: 'This folder is empty',
      message: 'In the Library, press and hold a scan, then choose Move.',
    },
    missing: {
      title: 'Folder not found',
      message: 'It may have been deleted. Its scans are still in the Library.',
    },
    openLibrary: 'Go to Library',
  },
};
