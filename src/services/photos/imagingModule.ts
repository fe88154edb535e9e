import pLimit from 'p-limit';
import { loadSkiaModule } from '@/platform/loadSkiaModule';

type ImagingModule = typeof import('@/imaging/photos');

// A decoded photo takes about 50 MB, so only one is held at a time.
const limit = pLimit(1);

export function loadImaging(): Promise<ImagingModule> {
  return loadSkiaModule(() => import('@/imaging/photos'));
}

/** Runs `task` after the tasks queued before it. */
export function queuePhotoTask<Result>(
  task: (imaging: ImagingModule) => Promise<Result>,
): Promise<Result> {
  return limit(async () => task(await loadImaging()));
}
