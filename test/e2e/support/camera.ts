import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { findChromium } from '../../../scripts/chromium';
import { CAMERA_FRAME_SIZE, drawCameraFrame } from '../../helpers/cameraFrames';

// Each Playwright worker has a browser, and so a video, of its own.
const VIDEO_PATH = path.join(
  __dirname,
  `../../out/camera-${process.env.TEST_PARALLEL_INDEX}.mjpeg`,
);
const SECONDS_PER_PAPER = 5;
// Chromium plays MJPEG at 30 frames a second.
const FRAMES_PER_PAPER = SECONDS_PER_PAPER * 30;

export const FAKE_CAMERA_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    '--deny-permission-prompts',
  ],
};

export const NO_CAMERA_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream=device-count=0'],
};

function drawEmptyDesk() {
  return sharp({ create: { ...CAMERA_FRAME_SIZE, channels: 3, background: 'sienna' } })
    .jpeg()
    .toBuffer();
}

/** Makes the fake camera show `papers` in a loop, from the next time that it is opened. */
export async function setCameraVideo(papers) {
  const frames = await Promise.all(papers.map((paper) => drawCameraFrame(paper)));
  if (frames.length === 0) frames.push(await drawEmptyDesk());
  const video = Buffer.concat(frames.flatMap((frame) => Array(FRAMES_PER_PAPER).fill(frame)));
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  // Replaced rather than overwritten, because Chromium may still have the previous video mapped.
  await writeFile(`${VIDEO_PATH}.new`, video);
  await rename(`${VIDEO_PATH}.new`, VIDEO_PATH);
}

/** Waits until the camera has shown all of its `paperCount` papers once more. */
export async function waitForVideoLoop(page, paperCount) {
  const startTime = await page.locator('video').evaluate((video) => video.currentTime);
  await page.waitForFunction(
    (endTime) => document.querySelector('video').currentTime > endTime,
    startTime + paperCount * SECONDS_PER_PAPER,
  );
}
