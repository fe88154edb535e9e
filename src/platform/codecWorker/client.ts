import { createWorkerClient } from '@/platform/workers/workerClient';
import type { Codec } from './codec.worker';

/** The browser's own codecs, which use SIMD, unlike CanvasKit's, and leave the main thread free. */
export const codecWorker = createWorkerClient<Codec>('codec');

/** A second instance for imported photos, so that a page never waits behind its larger original. */
export const photoCodecWorker = createWorkerClient<Codec>('codec');
