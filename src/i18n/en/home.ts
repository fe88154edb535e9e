import type { ScanMode } from '@/core/model';

export const home = {
  tagline: 'Your papers never leave this device',
  searchScans: 'Search scans',
  modeHelp: {
    document: 'Letters and forms',
    id: 'Front and back',
    receipt: 'Finds the total',
    card: 'Saves a contact',
  } satisfies Record<ScanMode, string>,
  importPhotos: 'Import from Photos',
  importMode: (modeLabel: string) => `Import from Photos: ${modeLabel}`,
  recent: 'Recent scans',
  seeAll: 'See all',
  firstRun: {
    title: 'Share only what they need',
    message:
      'Scan a paper, hide its personal details in one tap, and stamp the copy with its purpose.',
    watermark: 'For flat rental use only',
  },
};
