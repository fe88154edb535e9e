import type { QuarterTurns, Size } from '@/core/geometry';

export interface CameraFrame {
  uri: string;
  /** The clockwise rotation that takes the upright frame to the orientation of the preview. */
  quarterTurns: QuarterTurns;
}

/** Both functions return a temporary file, which the caller removes. */
export interface CameraDevice {
  hasTorch: boolean;
  /** A photo at the camera's full resolution. */
  takePhoto(): Promise<string>;
  /** A quick, silent still for edge detection. */
  takeFrame(): Promise<CameraFrame>;
}

export type CameraProblem = 'denied' | 'unavailable';

/** The preview shows the camera's whole frame, as large as `bounds` allows. */
export interface CameraPreviewProps {
  bounds: Size;
  isTorchOn: boolean;
  onReady: (camera: CameraDevice) => void;
  onProblem: (problem: CameraProblem) => void;
}

export const PHOTO_QUALITY = 0.95;
export const FRAME_QUALITY = 0.7;
