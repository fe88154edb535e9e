import { Skia } from '@shopify/react-native-skia';
import { extractPage } from './processPhoto';
import { renderImage, runWithDisposalAsync, type Draw } from './toolkit';

const PHOTO_SIZE = { width: 600, height: 800 };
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

/** Processes a drawn photo, which starts the codecs, opens the GPU surface and compiles the shader. */
export async function warmUpProcessing(): Promise<void> {
  await runWithDisposalAsync((track) =>
    extractPage(track(renderImage(PHOTO_SIZE, drawPageOnDesk)), {
      mode: 'document',
      detectEdges: true,
    }),
  );
}
