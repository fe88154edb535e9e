import { MAX_PAGES_PER_SCAN, type PageFilter, type ScanMode } from '@/core/model';
import type { QualityIssue } from '@/core/photos';
import type { Progress } from '@/core/task';
import { formatCount, formatDateTime, formatNumber } from '../format';
import { common } from './common';

const multiPageLimit = `A scan holds up to ${formatNumber(MAX_PAGES_PER_SCAN)} pages. Put the rest in another scan.`;

export const review = {
  title: 'Review',
  defaultTitle: (mode: ScanMode, createdAt: string) =>
    `${common.modes[mode]} ${formatDateTime(createdAt)}`,
  unavailable: 'This scan is no longer available.',
  pageLimit: {
    document: multiPageLimit,
    receipt: multiPageLimit,
    id: 'An ID has two sides. Choose one photo of the front and one of the back.',
    card: 'A business card takes one photo.',
  } satisfies Record<ScanMode, string>,
  empty: { title: 'No pages yet', message: 'Add a page to save this scan.' },
  pages: 'Pages',
  position: (number: number, count: number) =>
    `Page ${formatNumber(number)} of ${formatNumber(count)}`,
  actions: {
    crop: 'Crop',
    rotate: 'Rotate',
    look: 'Look',
    retake: 'Retake',
    move: 'Move',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    addPage: 'Add page',
    addBack: 'Add the back',
  },
  source: { camera: 'Use the camera', photos: 'Import from Photos' },
  backMissing: 'The back of this ID is missing.',
  qualityIssues: {
    blur: 'This page looks blurred.',
    glare: 'Glare may hide part of this page.',
  } satisfies Record<QualityIssue, string>,
  retakePage: 'Retake page',
  queue: {
    progress: ({ completed, total }: Progress) =>
      total === 1
        ? 'Preparing the page'
        : `Preparing photo ${formatNumber(completed + 1)} of ${formatNumber(total)}`,
    failed: (name: string) => `“${name}” could not be added.`,
    dismiss: 'Dismiss',
    discardPrompt: {
      title: 'Discard the waiting photos?',
      message: 'Photos from the camera are not kept anywhere else.',
    },
    storageFull: (count: number) =>
      `Storage is full, so ${formatCount(count, 'photo is', 'photos are')} waiting. Keep Inkveil open, free some space, then retry.`,
    discardWaiting: (count: number) => `Discard ${formatCount(count, 'photo', 'photos')}`,
  },
  deletePage: 'Delete this page?',
  discardScan: { title: 'Discard this scan?', message: 'Its pages have not been saved.' },
  discardEdits: { title: common.discardChanges.title, message: 'The saved scan stays as it was.' },
  resume: {
    title: 'Unfinished scan',
    editTitle: 'Unsaved changes',
    summary: (name: string, pageCount: number) => `${name} · ${common.pageCount(pageCount)}`,
    action: 'Continue',
  },
  crop: {
    title: 'Crop',
    photo: 'Original photo',
    hint: 'Drag the handles to fit the page.',
    handles: {
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomRight: 'Bottom right corner',
      bottomLeft: 'Bottom left corner',
      top: 'Top edge',
      right: 'Right edge',
      bottom: 'Bottom edge',
      left: 'Left edge',
    },
    directions: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
    findEdges: 'Find edges',
    wholePhoto: 'Whole photo',
    reset: 'Reset',
    noEdges: 'No page edges were found. Drag the corners instead.',
  },
  look: {
    title: 'Look',
    filters: {
      color: 'Colour',
      grayscale: 'Greyscale',
      blackAndWhite: 'Black & white',
    } satisfies Record<PageFilter, string>,
    preview: 'Page preview',
    removeShadows: 'Remove shadows',
    allPages: 'All pages',
    applying: 'Updating pages',
  },
};
