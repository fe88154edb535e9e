import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoQueueErrors } from '@/components/review/PhotoQueueErrors';
import { useCameraCapture } from '@/hooks/useCameraCapture';
import type { CaptureFlow } from '@/hooks/useCaptureFlow';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { messages } from '@/i18n';
import type { CameraDevice, CameraProblem } from '@/platform/camera.types';
import { CameraPreview } from '@/platform/CameraPreview';
import { warmUpPhotoImport } from '@/services/photos';
import { useCapturePreferencesStore } from '@/store/capturePreferencesStore';
import { usePalette } from '@/theme';
import { CameraSwitch } from './CameraSwitch';
import { CaptureControls } from './CaptureControls';
import { CaptureHeader } from './CaptureHeader';
import { CaptureHint } from './CaptureHint';
import { LiveOutline } from './LiveOutline';
import { ShutterButton } from './ShutterButton';

interface ViewfinderProps {
  flow: CaptureFlow;
  onProblem: (problem: CameraProblem) => void;
}

export function Viewfinder({ flow, onProblem }: ViewfinderProps) {
  const palette = usePalette();
  const { size: bounds, onLayout } = useLayoutSize();
  const [camera, setCamera] = useState<CameraDevice | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { track, frameSize, isAutoCaptureOn, isCapturing, capturePage } = useCameraCapture(
    camera,
    flow,
  );

  useEffect(() => void warmUpPhotoImport(), []);

  return (
    <View style={[styles.screen, { backgroundColor: palette.viewer }]}>
      <CaptureHeader flow={flow}>
        {!flow.isRetake && (
          <CameraSwitch
            label={messages.capture.autoCapture}
            caption={messages.capture.auto}
            icon={isAutoCaptureOn ? 'checkmark-circle' : 'ellipse-outline'}
            value={isAutoCaptureOn}
            onChange={(value) => useCapturePreferencesStore.setState({ isAutoCaptureOn: value })}
          />
        )}
        {camera?.hasTorch && (
          <CameraSwitch
            label={messages.capture.torch}
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            value={isTorchOn}
            onChange={setIsTorchOn}
          />
        )}
      </CaptureHeader>
      <View onLayout={onLayout} style={styles.preview}>
        {bounds && (
          <CameraPreview
            bounds={bounds}
            isTorchOn={isTorchOn}
            onReady={setCamera}
            onProblem={onProblem}
          />
        )}
        {bounds && frameSize && (
          <LiveOutline
            corners={track.page?.corners}
            frameSize={frameSize}
            bounds={bounds}
            color={track.status === 'captured' ? palette.success : palette.brand}
          />
        )}
        {isCapturing && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.viewerScrim }]} />
        )}
        <CaptureHint
          status={isCapturing ? 'due' : track.status}
          side={flow.side}
          isAutoCaptureOn={isAutoCaptureOn}
        />
        <View style={styles.errors}>
          <PhotoQueueErrors draftId={flow.draft.id} />
        </View>
      </View>
      <CaptureControls flow={flow} disabled={isCapturing}>
        <ShutterButton
          isCountingDown={track.status === 'steady'}
          disabled={!camera || isCapturing}
          onPress={capturePage}
        />
      </CaptureControls>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  errors: { position: 'absolute', top: 8, left: 8, right: 8, gap: 8 },
});
