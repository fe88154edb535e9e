import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { printExport } from './printExport';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const RESULT = { files: [{ name: 'Lease.pdf', bytes: Uint8Array.of(1, 2) }] };

it('prints the exported PDF', async () => {
  await printExport(RESULT);
  expect(await new File(printAsync.mock.lastCall[0].uri).bytes()).toEqual(RESULT.files[0].bytes);
});

it('reports a dismissed print dialog as canceled', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  expect(await printExport(RESULT)).toBe('canceled');
});

it('passes on any other failure', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printing job failed'));
  await expect(printExport(RESULT)).rejects.toThrow('Printing job failed');
});
