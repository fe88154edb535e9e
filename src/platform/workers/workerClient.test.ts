import { expose } from 'comlink';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createWorkerClient } from './workerClient';

const workerApi = {
  add: (a, b) => a + b,
  waitForever: () => new Promise(() => undefined),
  loadMissingModel: () => Promise.reject(new Error('Status 404')),
};

let workers;

/** A message port in place of a thread. */
function InProcessWorker() {
  const { port1, port2 } = new MessageChannel();
  expose(workerApi, port2);
  workers.push(port1);
  return Object.assign(port1, { terminate: () => port1.close() });
}

beforeEach(() => {
  workers = [];
  vi.stubGlobal('Worker', InProcessWorker);
});

afterEach(() => {
  workers.forEach((worker) => worker.terminate());
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('starts no worker before the first call', () => {
  createWorkerClient('text');

  expect(workers).toHaveLength(0);
});

it('reuses its worker', async () => {
  const client = createWorkerClient('text');

  await client.run((api) => api.add(1, 2));
  await client.run((api) => api.add(3, 4));

  expect(workers).toHaveLength(1);
});

it('rejects a pending call when the worker crashes', async () => {
  const call = createWorkerClient('text').run((api) => api.waitForever());

  workers[0].dispatchEvent(Object.assign(new Event('error'), { message: 'Out of memory' }));

  await expect(call).rejects.toThrow('Worker "text" failed: Out of memory');
});

it('starts a new worker after a failed call', async () => {
  const client = createWorkerClient('text');
  await expect(client.run((api) => api.loadMissingModel())).rejects.toThrow('Status 404');

  expect(await client.run((api) => api.add(1, 2))).toBe(3);
  expect(workers).toHaveLength(2);
});

it('replaces a worker that was closed while idle', async () => {
  vi.useFakeTimers();
  const client = createWorkerClient('text', { closeWhenIdle: true });
  await client.run((api) => api.add(1, 2));

  await vi.runAllTimersAsync();

  expect(await client.run((api) => api.add(3, 4))).toBe(7);
  expect(workers).toHaveLength(2);
});
