import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CameraGuide, CARD_ASPECT_RATIO } from '@/components/camera/CameraGuide';
import { CameraHint } from '@/components/camera/CameraHint';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { TorchButton } from '@/components/camera/TorchButton';
import { useCamera } from '@/components/camera/useCamera';
import { layout } from '@/components/layout';
import { useMessages } from '@/contexts/LocalizationContext';
import { revokeAuthorization } from '@/contexts/managerStore';
import { closeScan } from '@/contexts/scanStore';
import { selectNight } from '@/contexts/selectedNightStore';
import { useServices } from '@/contexts/ServicesContext';
import { RADII, SIZES } from '@/theme';

import { PinchZoom } from './PinchZoom';
import { ScanHeader } from './ScanHeader';
import { LimitState, PausedState } from './stoppedStates';
import { UndoBar } from './UndoBar';
import { useScanner } from './useScanner';

export function ScanScreen(): ReactNode {
  const { scan: text } = useMessages();
  const {
    camera: { DocumentCamera },
    system,
  } = useServices();
  const camera = useCamera();
  const scanner = useScanner(camera.isAvailable);
  const [zoom, setZoom] = useState(0);

  useFocusEffect(
    useCallback(() => {
      // The phone is back at the door: drop the last document and the manager's state.
      closeScan();
      selectNight(null);
      revokeAuthorization();
    }, []),
  );

  useEffect(() => {
    if (!scanner.isRunning) return;
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system, scanner.isRunning]);

  return (
    <CameraScreen
      camera={camera}
      preview={
        <PinchZoom zoom={zoom} onChange={setZoom}>
          <DocumentCamera
            isTorchOn={camera.isTorchOn}
            zoom={zoom}
            onBarcode={scanner.handleBarcode}
            onTextFrame={scanner.handleTextFrame}
            onError={camera.reportFailure}
          />
        </PinchZoom>
      }
      replacement={
        scanner.isLocked ? (
          <LimitState />
        ) : (
          scanner.isPaused && <PausedState onResume={scanner.resumeScanning} />
        )
      }
      header={<ScanHeader />}
      footer={
        <>
          <View style={scanner.isRunning && styles.undoSlot}>
            <UndoBar onUndo={scanner.undoLastDecision} />
          </View>
          <View style={layout.row}>
            <Button
              label={text.wontScan}
              icon="keypad"
              variant="secondary"
              onPress={scanner.openManualCheck}
              style={styles.manualButton}
            />
            {scanner.isRunning && <TorchButton camera={camera} />}
          </View>
        </>
      }
    >
      <CameraGuide aspectRatio={CARD_ASPECT_RATIO} />
      {scanner.view === 'repeat' ? (
        <Button label={text.sameId} onPress={scanner.scanAgain} />
      ) : (
        <CameraHint {...(scanner.view === 'reading' ? text.reading : text.hint)} />
      )}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that the guide does not move between guests.
  undoSlot: { minHeight: SIZES.target },
  manualButton: { flexShrink: 1, borderRadius: RADII.sheet },
});
