import type { Progress } from '@/core/task';
import { formatCount, formatNumber } from '../format';

export const scan = {
  title: 'Scan',
  missing: { title: 'Scan not found', message: 'It may have been deleted.' },
  actions: {
    redact: 'Redact',
    share: 'Share',
    edit: 'Edit',
    rename: 'Rename',
    move: 'Move',
  },
  version: { label: 'Version', original: 'Original', redacted: 'Redacted' },
  viewer: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    previousPage: 'Previous page',
    nextPage: 'Next page',
  },
  recognition: {
    progressLabel: 'Text recognition',
    pending: ({ completed, total }: Progress) =>
      total === 1
        ? 'Looking for personal details…'
        : `Looking for personal details… ${formatNumber(completed)} of ${formatNumber(total)}`,
    failed: (count: number) =>
      `${formatCount(count, 'page', 'pages')} could not be read or checked for personal details.`,
    retry: 'Retry text recognition',
  },
  redaction: {
    found: (count: number) => `${formatCount(count, 'personal detail', 'personal details')} found.`,
    stillVisible: (count: number) =>
      `${formatCount(count, 'personal detail is', 'personal details are')} still visible.`,
    unreviewed: (count: number) =>
      `${formatCount(count, 'page has', 'pages have')} changed since you redacted. New details are hidden for you, but check for names and signatures.`,
    nothingHidden: 'Nothing is hidden in the redacted version.',
    review: 'Review',
  },
  filing: {
    section: 'Details',
    folder: 'Folder',
    noFolder: 'No folder',
    summary: (mode: string, pageCount: string) => `${mode} · ${pageCount}`,
    tags: 'Tags',
    tag: 'Tag',
    addTag: 'Add tag',
    removeTag: (tag: string) => `Remove tag ${tag}`,
  },
  text: {
    section: 'Recognised text',
    pageSection: (pageLabel: string) => `Recognised text · ${pageLabel}`,
    pending: 'The text appears here once this page has been read.',
    failed: 'This page could not be read.',
    done: 'There is no text to show for this page.',
    redactedNote: 'Words under or next to a box are left out.',
    copy: 'Copy text',
    copyAll: 'Copy all pages',
    copied: 'Text copied.',
    copyFailed: 'The text could not be copied. Select it and copy it instead.',
  },
};
