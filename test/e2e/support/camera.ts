import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findChromium } from '../../../scripts/chromium';
import { drawCameraFrame } from '../../helpers/cameraFrames';

// Each Playwright worker has a browser, and so a video, of its own.
const VIDEO_PATH = path.join(
  __dirname,
  `../../out/camera-${process.env.TEST_PARALLEL_INDEX}.mjpeg`,
);
// Chromium plays MJPEG at 30 frames a second.
const FRAMES_PER_PAPER = 5 * 30;

export function getCameraLaunchOptions({ deviceCount = 1 } = {}) {
  const videoArguments = deviceCount > 0 ? [`--use-file-for-fake-video-capture=${VIDEO_PATH}`] : [];
  return {
    executablePath: findChromium(),
    args: [`--use-fake-device-for-media-stream=device-count=${deviceCount}`, ...videoArguments],
  };
}

/** Makes the fake camera show `papers` in a loop, from the next time that it is opened. */
export async function setCameraVideo(papers) {
  const frames = await Promise.all(papers.map((paper) => drawCameraFrame(paper)));
  const video = Buffer.concat(frames.flatMap((frame) => Array(FRAMES_PER_PAPER).fill(frame)));
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  // Replaced rather than overwritten, because Chromium may still have the previous video mapped.
  await writeFile(`${VIDEO_PATH}.new`, video);
  await rename(`${VIDEO_PATH}.new`, VIDEO_PATH);
}
