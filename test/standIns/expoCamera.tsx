import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
};
export const takePictureAsync = jest.fn();

export function resetCamera({ granted = true } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  takePictureAsync.mockReset().mockResolvedValue({
    uri: 'file:///cache/Camera/photo.jpg',
    width: 4000,
    height: 3000,
    exif: { Orientation: 6 },
  });
}

/** Tests start the camera with `fireEvent(view, 'cameraReady')`. */
export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  return <View testID="camera" {...props} />;
}
