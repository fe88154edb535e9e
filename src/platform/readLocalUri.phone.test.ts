import { readLocalUri } from './readLocalUri';

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    arrayBuffer: async () => Uint8Array.of(7).buffer,
  }));
});

it('reads a file URI', async () => {
  expect([...(await readLocalUri('file:///scans/page.jpg'))]).toEqual([7]);
});

it('rejects a network URL without requesting it', async () => {
  await expect(readLocalUri('http://localhost/page.jpg')).rejects.toThrow('scheme');
  expect(fetch).not.toHaveBeenCalled();
});
