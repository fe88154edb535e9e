import { lightFormat } from 'date-fns/lightFormat';
import { FREE_ORGANIZE_RUNS_PER_DAY } from '@/core/organize/limits';
import type { TaskOptions } from '@/core/task';
import { getOrganizeRunCount, incrementOrganizeRunCount, listUnfiledScans } from '@/db/organize';
import { commitRows, type AppStorage } from '../storage';
import type { OrganizeRun } from './types';

export type OrganizeOutcome =
  | { status: 'limitReached' | 'nothingToFile' | 'stillReading' }
  | { status: 'suggested'; run: OrganizeRun };

/** A run counts only when a free user receives suggestions from it. */
export async function runSmartOrganize(
  storage: AppStorage,
  { isSubscriber }: { isSubscriber: boolean },
  options: TaskOptions = {},
): Promise<OrganizeOutcome> {
  const today = lightFormat(new Date(), 'yyyy-MM-dd');
  const runCount = await getOrganizeRunCount(storage.database, today);
  if (!isSubscriber && runCount >= FREE_ORGANIZE_RUNS_PER_DAY) return { status: 'limitReached' };

  const unfiledScans = await listUnfiledScans(storage.database);
  if (unfiledScans.length === 0) return { status: 'nothingToFile' };
  const readyScans = unfiledScans.filter((scan) => !scan.hasPendingPage);
  if (readyScans.length === 0) return { status: 'stillReading' };

  // The vocabularies and recognizers are large, so they stay out of the launch path.
  const { createSuggestions } = await import('./createSuggestions');
  const suggestions = await createSuggestions(storage, readyScans, options);
  if (!isSubscriber) await commitRows(storage, (tx) => incrementOrganizeRunCount(tx, today));
  return {
    status: 'suggested',
    run: {
      suggestions,
      pendingScanCount: unfiledScans.length - readyScans.length,
      remainingRunCount: isSubscriber ? null : FREE_ORGANIZE_RUNS_PER_DAY - runCount - 1,
    },
  };
}
