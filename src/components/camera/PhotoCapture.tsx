import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { useWriteAction } from '@/contexts/useWriteAction';
import { containsDigitRun } from '@/rules/portraitText';
import type { PortraitCameraHandle } from '@/services';
import { CAMERA_PALETTE, RADII, SPACING } from '@/theme';

import { Button } from '../Button';
import { Pill } from '../headerControls';
import { layout } from '../layout';
import { PressableSurface, Surface } from '../Surface';
import { CameraGuide } from './CameraGuide';
import { CameraHint } from './CameraHint';
import { CameraScreen } from './CameraScreen';
import { TorchButton } from './TorchButton';
import { useCamera } from './useCamera';

interface PhotoCaptureProps {
  title: string;
  dismissLabel: string;
  savePhoto: (photoUri: string) => Promise<void>;
  onDismiss: () => void;
}

/** Takes one square photo of a guest's face and refuses a picture of a document. */
export function PhotoCapture({
  title,
  dismissLabel,
  savePhoto,
  onDismiss,
}: PhotoCaptureProps): ReactNode {
  const { lists } = useMessages();
  const { PortraitCamera } = useServices().camera;
  const camera = useCamera();
  const runWrite = useWriteAction();
  const handleRef = useRef<PortraitCameraHandle>(null);
  const [hint, setHint] = useState(lists.photoHint);
  useAnnouncement(`${hint.title}. ${hint.detail}`);

  async function capturePhoto(): Promise<void> {
    setHint(lists.photoHint);
    const portrait = await handleRef.current?.capturePortrait().catch(() => null);
    // The user dismissed the camera during the capture.
    if (handleRef.current === null) return;
    if (!portrait) setHint(lists.photoFailed);
    else if (containsDigitRun(portrait.textLines)) setHint(lists.photoRefused);
    else await savePhoto(portrait.photoUri);
  }

  return (
    <CameraScreen
      camera={camera}
      preview={
        <PortraitCamera
          ref={handleRef}
          isTorchOn={camera.isTorchOn}
          onError={camera.reportFailure}
        />
      }
      header={
        <View style={[layout.fill, layout.centered]}>
          <Pill text={title} />
        </View>
      }
      footer={
        <View style={layout.row}>
          <View style={styles.side}>
            <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
          </View>
          {camera.isAvailable && (
            <PressableSurface
              aria-label={lists.takePhoto}
              onPress={() => runWrite(capturePhoto)}
              style={styles.shutter}
            >
              <Surface fill="primary" style={styles.shutterCenter} />
            </PressableSurface>
          )}
          <View style={styles.side}>
            <TorchButton camera={camera} />
          </View>
        </View>
      }
    >
      <CameraGuide aspectRatio={1} />
      <CameraHint {...hint} />
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row' },
  shutter: {
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: CAMERA_PALETTE.primary,
    borderRadius: RADII.pill,
  },
  shutterCenter: { width: 60, height: 60, borderRadius: RADII.pill },
});
