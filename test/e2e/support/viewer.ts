import { getBoxCenter } from '@/core/geometry';
import { decodeJpeg, getPixelFraction } from '../../helpers/exportPixels';

const MAX_BLACK_LEVEL = 24;
const DRAG_STEP_COUNT = 8;

/** The page in the viewer. `label` is "Page 1", "Front" or "Back". */
export const getViewerPage = (page, label = 'Page 1') =>
  page.getByRole('img', { name: label, exact: true });

/** The stored file that the viewer shows. */
export async function readViewerFile(viewerPage) {
  const dataUrl = await viewerPage.locator('img').evaluate(async (image) => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(image.src)).blob());
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Whether every pixel of the normalised `box` is black in `jpeg`. */
export async function isBlackedOut(jpeg, box) {
  const isBlack = (rgb) => Math.max(...rgb) <= MAX_BLACK_LEVEL;
  return getPixelFraction(await decodeJpeg(jpeg), box, isBlack) === 1;
}

async function getScreenPoint(viewerPage, [x, y]) {
  const frame = await viewerPage.boundingBox();
  return [frame.x + x * frame.width, frame.y + y * frame.height];
}

export async function tapBox(viewerPage, box) {
  await viewerPage.page().mouse.click(...(await getScreenPoint(viewerPage, getBoxCenter(box))));
}

/** `from` and `to` are normalised to the page. */
export async function dragOnPage(viewerPage, from, to) {
  const { mouse } = viewerPage.page();
  const end = await getScreenPoint(viewerPage, to);
  await mouse.move(...(await getScreenPoint(viewerPage, from)));
  await mouse.down();
  await mouse.move(...end, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}

/** Spreads two fingers around `point`. Playwright's own touch API has only one finger. */
export async function pinchOpen(viewerPage, point) {
  const page = viewerPage.page();
  const [x, y] = await getScreenPoint(viewerPage, point);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + offset, y })),
    });
  await dispatchTouch('touchStart', [-20, 20]);
  for (let offset = 25; offset <= 80; offset += 5)
    await dispatchTouch('touchMove', [-offset, offset]);
  await dispatchTouch('touchEnd', []);
}
