import { randomUUID } from 'node:crypto';
import { FULL_FRAME } from '@/core/geometry';
import type { Detection } from '@/core/model';

export const TEST_PAGE = { id: 'page', corners: FULL_FRAME };

export function createDetection(overrides: Partial<Detection> = {}): Detection {
  return {
    id: randomUUID(),
    pageId: TEST_PAGE.id,
    pageCorners: TEST_PAGE.corners,
    category: 'idNumber',
    box: { x: 0.25, y: 0.25, w: 0.25, h: 0.125 },
    matchedText: null,
    hidden: false,
    dismissed: false,
    ...overrides,
  };
}
