import sharp from 'sharp';
import { DETECTION_SIZE } from '@/core/edges';
import { fitSize, getBoxCorners, mapQuad } from '@/core/geometry';
import { drawPhoto } from './papers';

export const CAMERA_FRAME_SIZE = { width: 960, height: 1280 };

/** The corners of `paper` lying slightly askew in the middle of the frame. */
export function getFramedCorners(paper, { scale = 0.8, skew = 0.04 } = {}) {
  const { width, height } = fitSize(paper, CAMERA_FRAME_SIZE);
  const w = (scale * width) / CAMERA_FRAME_SIZE.width;
  const h = (scale * height) / CAMERA_FRAME_SIZE.height;
  const corners = getBoxCorners({ x: (1 - w) / 2, y: (1 - h) / 2, w, h });
  return mapQuad(corners, ([x, y]) => [x - skew * (y - 0.5), y + (skew / 2) * (x - 0.5)]);
}

export function drawCameraFrame(paper, placement?) {
  return drawPhoto(paper, { size: CAMERA_FRAME_SIZE, corners: getFramedCorners(paper, placement) });
}

/** The pixels that live detection sees. `blurSigma` is in those pixels. */
export async function decodeCameraFrame(
  jpeg,
  { rotation = 0, blurSigma = 0, brightness = 1 } = {},
) {
  const { data, info } = await sharp(jpeg)
    .rotate(rotation)
    .resize(DETECTION_SIZE, DETECTION_SIZE, { fit: 'inside', kernel: 'linear' })
    .blur(blurSigma || false)
    .linear(brightness)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}
