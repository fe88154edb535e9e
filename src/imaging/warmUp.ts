import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { BYTES_PER_PIXEL, DETECTION_SIZE } from '@/core/edges';
import { FULL_FRAME, limitSize } from '@/core/geometry';
import type { PhotoFile } from '@/core/photos';
import { decodePhoto } from './photoDecoder';
import { createImage } from './pixels';
import { processPhoto } from './processPhoto';
import { preloadTexture } from './renderShader';
import { sampleQuad } from './sampling';
import { renderImage, runWithDisposal, type Draw } from './toolkit';

const PHOTO_SIZE = { width: 600, height: 800 };
const CAMERA_PHOTO_SIZE = { width: 3072, height: 4096 };
const PAGE_RECT = { x: 80, y: 90, width: 440, height: 620 };
const PICTURE_RECT = { x: 150, y: 160, width: 80, height: 80 };
/** Skia compiles a separate GPU program for a page that is seen in perspective. */
const PERSPECTIVE = [1, 0, 0, 0, 1, 0, 0, 0.0001, 1];

const drawPageOnDesk: Draw = (canvas, track) => {
  canvas.clear(Skia.Color('gray'));
  canvas.concat(PERSPECTIVE);
  const paint = track(Skia.Paint());
  paint.setColor(Skia.Color('white'));
  canvas.drawRect(PAGE_RECT, paint);
  paint.setColor(Skia.Color('black'));
  canvas.drawRect(PICTURE_RECT, paint);
};

function createPhotoFile(): PhotoFile {
  return runWithDisposal((track) => {
    const image = track(renderImage(PHOTO_SIZE, drawPageOnDesk));
    return {
      uri: `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG)}`,
      bytes: new Uint8Array(image.encodeToBytes(ImageFormat.JPEG)),
      format: 'jpg',
    };
  });
}

/** The wasm heap and WebGL's upload buffers are slow to grow, so a blank photo grows them first. */
function reservePhotoMemory(): void {
  const { width, height } = CAMERA_PHOTO_SIZE;
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
  runWithDisposal((track) => {
    const photo = track(createImage({ width, height, data }));
    preloadTexture(photo);
    sampleQuad(photo, FULL_FRAME, limitSize(CAMERA_PHOTO_SIZE, DETECTION_SIZE));
  });
}

/** Processes a drawn photo, which starts the codecs, opens the GPU surface and compiles the shader. */
export async function warmUpProcessing(): Promise<void> {
  if (process.env.EXPO_OS === 'web') reservePhotoMemory();
  await processPhoto(await decodePhoto(createPhotoFile()), { mode: 'document', detectEdges: true });
}
