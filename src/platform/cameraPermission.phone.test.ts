import { AppState } from 'react-native';
import { resetCamera } from '../../test/standIns/expoCamera';
import { addCameraGrantListener } from './cameraPermission';

jest.mock('expo-camera', () => jest.requireActual('../../test/standIns/expoCamera'));

async function returnFromSettings({ granted }) {
  resetCamera({ granted });
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  addCameraGrantListener(listener);
  const [, handleAppStateChange] = addEventListener.mock.lastCall;
  await handleAppStateChange('active');
  return listener;
}

it('reports access that was granted in the settings', async () => {
  expect(await returnFromSettings({ granted: true })).toHaveBeenCalled();
});

it('stays silent while access is still denied', async () => {
  expect(await returnFromSettings({ granted: false })).not.toHaveBeenCalled();
});
