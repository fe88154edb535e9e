import { wrap, type Remote } from 'comlink';
import { getAssetUrl } from './assetUrl';

/** Wasm memory never shrinks, so an unused worker is terminated to release it. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface WorkerClient<Api> {
  run<Result>(task: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
}

interface Connection<Api> {
  worker: Worker;
  api: Remote<Api>;
  pendingRejections: Set<(error: unknown) => void>;
}

/**
 * Starts `<name>.worker.js` on first use. Any failure terminates the worker, because a wasm
 * instance is unusable after a trap: all pending calls reject and the next call starts a new one.
 */
export function createWorkerClient<Api>(
  name: string,
  { closeWhenIdle = false } = {},
): WorkerClient<Api> {
  let activeConnection: Connection<Api> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function closeConnection(connection: Connection<Api>, error?: unknown): void {
    if (activeConnection === connection) activeConnection = undefined;
    connection.worker.terminate();
    connection.pendingRejections.forEach((reject) => reject(error));
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => {
      if (activeConnection?.pendingRejections.size === 0) closeConnection(activeConnection);
    }, IDLE_TIMEOUT_MS);
  }

  function openConnection(): Connection<Api> {
    const worker = new Worker(getAssetUrl(`${name}.worker.js`), { type: 'module' });
    const connection: Connection<Api> = {
      worker,
      api: wrap<Api>(worker),
      pendingRejections: new Set(),
    };
    worker.addEventListener('error', (event) => {
      event.preventDefault();
      const reason = event.message || 'the script did not load';
      closeConnection(connection, new Error(`Worker "${name}" failed: ${reason}`));
    });
    return connection;
  }

  return {
    run: (task) =>
      new Promise((resolve, reject) => {
        const connection = (activeConnection ??= openConnection());
        connection.pendingRejections.add(reject);
        task(connection.api)
          .then(resolve, (error) => closeConnection(connection, error))
          .finally(() => {
            connection.pendingRejections.delete(reject);
            if (closeWhenIdle) restartIdleTimer();
          });
      }),
  };
}
