import { CameraView, type CameraViewProps } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

// iOS accepts only the names of its capture presets. Android picks the nearest supported size.
const PICTURE_SIZE = Platform.OS === 'ios' ? '3840x2160' : '2560x1920';

interface CameraPreviewProps extends Pick<
  CameraViewProps,
  'zoom' | 'barcodeScannerSettings' | 'onBarcodeScanned'
> {
  isTorchOn: boolean;
  /** Called when `view` can capture. Android repeats it each time the camera reopens. */
  onReady: (view: CameraView) => void;
  onError: () => void;
}

export function CameraPreview({
  isTorchOn,
  onReady,
  onError,
  ...viewProps
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  function handleCameraReady(): void {
    setIsReady(true);
    if (viewRef.current) onReady(viewRef.current);
  }

  // `autofocus` is omitted: the default is continuous, and "on" focuses once and then locks.
  return (
    <CameraView
      {...viewProps}
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      // iOS can switch off a torch that was enabled before the camera started.
      enableTorch={isReady && isTorchOn}
      onCameraReady={handleCameraReady}
      onMountError={() => onError()}
    />
  );
}
