import type { PageSide } from '@/core/model';
import { messages } from '.';

export function getPageLabel(index: number, side: PageSide = 'none'): string {
  return side === 'none' ? messages.common.pageNumber(index + 1) : messages.common.sides[side];
}
