import pLimit from 'p-limit';
import type { Draft, DraftPage } from '@/core/capture';
import type { RecognitionEngines } from '@/core/model';
import { loadDetailRules } from '../redaction/loadDetailRules';
import type { AppStorage } from '../storage';
import { prefetchRecognition } from './recognizePage';

/** A running page cannot be cancelled, so quick edits must not start one recognition each. */
const MAX_RUNNING_PAGE_COUNT = 2;

const limit = pLimit(MAX_RUNNING_PAGE_COUNT);

/** Recognizes a draft's pages ahead of Save. Never rejects: the queue repeats whatever failed. */
export async function prefetchDraftRecognition(
  { files }: AppStorage,
  engines: RecognitionEngines,
  { mode, pages }: Pick<Draft, 'mode' | 'pages'>,
  signal: AbortSignal,
): Promise<void> {
  async function prefetchPage({ processedPath, width, height }: DraftPage): Promise<void> {
    if (signal.aborted) return;
    const uri = await files.getUri(processedPath);
    await prefetchRecognition(engines, { uri, width, height }, mode);
  }
  await Promise.allSettled([loadDetailRules(), ...pages.map((page) => limit(prefetchPage, page))]);
}
