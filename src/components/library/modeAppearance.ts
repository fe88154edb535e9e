import type { IconName } from '@/components/ui';
import type { ScanMode } from '@/core/model';
import type { Tone } from '@/theme';

export const MODE_APPEARANCE: Record<ScanMode, { icon: IconName; tone: Tone }> = {
  document: { icon: 'document-text', tone: 'brand' },
  id: { icon: 'id-card', tone: 'danger' },
  receipt: { icon: 'receipt', tone: 'success' },
  card: { icon: 'person-circle', tone: 'warning' },
};
