import type { Filing } from '@/core/organize';
import type { UnfiledScan } from '@/db/organize';

export interface Suggestion extends Filing {
  scan: UnfiledScan;
  isNewFolder: boolean;
  /** Set by the user to accept the folder and tags without the title. */
  keepsTitle: boolean;
}

export interface OrganizeRun {
  suggestions: Suggestion[];
  /** Unfiled scans that were left out because their text is not recognised yet. */
  pendingScanCount: number;
  /** Null for a subscriber. */
  remainingRunCount: number | null;
}
