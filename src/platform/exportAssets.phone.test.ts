import { Asset } from 'expo-asset';
import { getSampleCardUri } from './exportAssets';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn(), fromURI: jest.fn() } }));

it('gives a file for an image that is bundled as an Android resource', async () => {
  Asset.fromModule.mockReturnValue({ uri: 'sample', localUri: 'sample', downloaded: true });
  Asset.fromURI.mockImplementation((uri) => ({
    downloadAsync: async () => ({ uri, localUri: `file:///cache/${uri}` }),
  }));
  expect(await getSampleCardUri()).toBe('file:///cache/sample');
});
