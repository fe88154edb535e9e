import type { ScanVersion, ShareMethod } from '@/core/export';

export const share = {
  versions: { redacted: 'Redacted', original: 'Original' } satisfies Record<ScanVersion, string>,
  methods: { pdf: 'PDF', jpeg: 'JPEG', print: 'Printed' } satisfies Record<ShareMethod, string>,
  reference: (reference: string) => `Ref ${reference}`,
  history: {
    title: 'Shared copies',
    empty: 'Not shared yet. Each copy you share is listed here, on this device only.',
    noWatermark: 'No watermark',
    purpose: (purpose: string) => `For ${purpose}`,
    recipient: (recipient: string) => `To ${recipient}`,
  },
};
