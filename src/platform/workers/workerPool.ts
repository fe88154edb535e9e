import type { Remote } from 'comlink';
import pLimit from 'p-limit';
import { createWorkerClient, type WorkerClient } from './workerClient';

interface WorkerPool<Api> extends WorkerClient<Api> {
  runOnAll(task: (api: Remote<Api>) => Promise<void>): Promise<void>;
}

/** Runs each task on the next idle one of `size` identical workers. */
export function createWorkerPool<Api>(name: string, size: number): WorkerPool<Api> {
  const workers = Array.from({ length: size }, () => createWorkerClient<Api>(name));
  const idleWorkers = [...workers];
  const limit = pLimit(size);
  return {
    async runOnAll(task) {
      await Promise.all(workers.map((worker) => worker.run(task)));
    },
    run: (task) =>
      limit(async () => {
        const [worker] = idleWorkers.splice(0, 1);
        try {
          return await worker.run(task);
        } finally {
          idleWorkers.push(worker);
        }
      }),
  };
}
