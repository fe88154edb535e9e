import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { resetCamera, takePictureAsync } from '../../test/standIns/expoCamera';
import { CameraPreview } from './CameraPreview';

jest.mock('expo-camera', () => jest.requireActual('../../test/standIns/expoCamera'));

beforeEach(() => resetCamera());

function renderPreview() {
  const handlers = { onReady: jest.fn(), onProblem: jest.fn() };
  render(<CameraPreview bounds={{ width: 390, height: 700 }} isTorchOn={false} {...handlers} />);
  return handlers;
}

async function startCamera() {
  const { onReady } = renderPreview();
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  return onReady.mock.calls[0][0];
}

it('gives the preview the shape of the sensor', async () => {
  await startCamera();
  expect(screen.getByTestId('camera')).toHaveStyle({ width: 390, height: 520 });
});

it('reports a denied permission', async () => {
  resetCamera({ granted: false });
  const { onProblem } = renderPreview();
  await waitFor(() => expect(onProblem).toHaveBeenCalledWith('denied'));
});

it('reports a camera that cannot start', async () => {
  const { onProblem } = renderPreview();
  fireEvent(await screen.findByTestId('camera'), 'mountError');
  expect(onProblem).toHaveBeenCalledWith('unavailable');
});

it('polls frames without sound or animation', async () => {
  await (await startCamera()).takeFrame();
  expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
  expect(screen.getByTestId('camera')).toHaveProp('animateShutter', false);
});

it('takes a photo only after the frame in progress', async () => {
  const camera = await startCamera();
  let resolveFrame;
  takePictureAsync.mockReturnValueOnce(new Promise((resolve) => (resolveFrame = resolve)));

  const captures = Promise.all([camera.takeFrame(), camera.takePhoto()]);
  await waitFor(() => expect(takePictureAsync).toHaveBeenCalledTimes(1));
  resolveFrame({});
  await captures;
  expect(takePictureAsync).toHaveBeenCalledTimes(2);
});

it.each([
  ['upright', { exif: { Orientation: 6 } }, 0],
  ['turned left', { exif: { Orientation: 1 } }, 1],
  ['upside down', { exif: { Orientation: 8 } }, 2],
  ['turned right', { exif: { Orientation: 3 } }, 3],
  ['upright, with pixels that the hardware rotated', { width: 3000, height: 4000 }, 0],
])('maps a frame onto the preview when the phone is held %s', async (_, picture, quarterTurns) => {
  const camera = await startCamera();
  takePictureAsync.mockResolvedValue({ width: 4000, height: 3000, ...picture });
  expect(await camera.takeFrame()).toMatchObject({ quarterTurns });
});
