import type { DetectionCategory } from '../model';
import type { TextSpan } from '../text/spans';

export interface DetailSpan extends TextSpan {
  category: DetectionCategory;
}
