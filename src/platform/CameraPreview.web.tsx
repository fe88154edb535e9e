import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { DETECTION_SIZE } from '@/core/edges';
import { limitSize } from '@/core/geometry';
import {
  FRAME_QUALITY,
  PHOTO_QUALITY,
  type CameraDevice,
  type CameraPreviewProps,
} from './camera.types';

// expo-camera's web view asks for no resolution, which gives 640 × 480, and mirrors webcams.
const STREAM_CONSTRAINTS: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } },
};
const FRAME_MAX_SIDE = DETECTION_SIZE * 2;

async function takeStill(video: HTMLVideoElement, quality: number, maxSide = Infinity) {
  const { width, height } = limitSize(
    { width: video.videoWidth, height: video.videoHeight },
    maxSide,
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot allocate a ${width} × ${height} canvas`);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(video, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

function hasTorch(track: MediaStreamTrack): boolean {
  return 'torch' in track.getSettings();
}

function createCameraDevice(video: HTMLVideoElement, track: MediaStreamTrack): CameraDevice {
  return {
    hasTorch: hasTorch(track),
    takePhoto: () => takeStill(video, PHOTO_QUALITY),
    takeFrame: async () => ({
      uri: await takeStill(video, FRAME_QUALITY, FRAME_MAX_SIDE),
      quarterTurns: 0,
    }),
  };
}

export function CameraPreview({ bounds, isTorchOn, onReady, onProblem }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const reportReady = useEffectEvent(onReady);
  const reportProblem = useEffectEvent(onProblem);

  useEffect(() => {
    const controller = new AbortController();
    async function openStream() {
      const stream = await navigator.mediaDevices.getUserMedia(STREAM_CONSTRAINTS);
      const [videoTrack] = stream.getVideoTracks();
      const video = videoRef.current;
      if (controller.signal.aborted || !video) return videoTrack.stop();
      controller.signal.addEventListener('abort', () => videoTrack.stop());
      videoTrack.addEventListener('ended', () => reportProblem('unavailable'));
      video.onloadeddata = () => reportReady(createCameraDevice(video, videoTrack));
      video.srcObject = stream;
      setTrack(videoTrack);
    }
    openStream().catch(({ name }: Error) =>
      reportProblem(name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!track || !hasTorch(track)) return;
    // TypeScript's DOM types have `torch` among the settings but not among the constraints.
    const torchSetting: MediaTrackSettings = { torch: isTorchOn };
    void track.applyConstraints({ advanced: [torchSetting] });
  }, [track, isTorchOn]);

  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={bounds} />;
}
