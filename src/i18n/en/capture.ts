import type { TrackingStatus } from '@/core/capture';
import { common } from './common';

export const capture = {
  unnamedPhoto: 'Photo',
  shutter: 'Take photo',
  torch: 'Torch',
  auto: 'Auto',
  autoCapture: 'Auto capture',
  importPhotos: 'Import from Photos',
  reviewPages: (count: number) => `Review ${common.pageCount(count)}`,
  hints: {
    searching: 'Looking for the edges',
    outOfFrame: 'Move back to fit every corner',
    tooSmall: 'Move closer',
    blurred: 'Waiting for focus',
    found: 'Hold steady',
    steady: 'Hold steady',
    due: 'Hold steady',
    captured: 'Captured. Show the next page',
  } satisfies Record<TrackingStatus, string>,
  turnOver: 'Now turn it over',
  readyForShutter: 'Ready. Take the photo',
  sidePrompts: { front: 'Front of the ID', back: 'Back of the ID' },
  skipBack: {
    action: 'Skip back',
    title: 'Skip the back?',
    message: 'This ID will be saved with its front only, as for a passport.',
    confirm: 'Skip',
  },
  problems: {
    denied: {
      title: 'Camera access is off',
      message: 'Inkveil needs the camera to scan your papers. The photos never leave this device.',
    },
    unavailable: {
      title: 'No camera found',
      message: 'There is no camera, or another app is using it. You can import photos instead.',
    },
  },
  browserSettings:
    'Open the site settings from the icon beside the address bar, then allow the camera.',
};
