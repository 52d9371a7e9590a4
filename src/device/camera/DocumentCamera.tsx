import type { BarcodeScanningResult, BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { DocumentCameraProps } from '@/services';

import { CameraPreview } from './CameraPreview';
import { runStillLoop, type StillFrame } from './stillLoop';

// Android reports only the first code in a frame, and many licences also carry a linear code.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['pdf417'] };

export function DocumentCamera({
  isTorchOn,
  zoom,
  onBarcode,
  onTextFrame,
  onError,
}: DocumentCameraProps): ReactElement {
  const [readyView, setReadyView] = useState<CameraView | null>(null);

  const handleLoopError = useEffectEvent(onError);
  const handleFrame = useEffectEvent(({ barcodePayloads, textRows }: StillFrame) => {
    for (const payload of barcodePayloads) onBarcode(payload);
    onTextFrame(textRows);
  });

  useEffect(() => {
    if (!readyView) return;
    const controller = new AbortController();
    void runStillLoop(readyView, {
      signal: controller.signal,
      onFrame: handleFrame,
      onError: handleLoopError,
    });
    return () => controller.abort();
  }, [readyView]);

  function handleBarcodeScanned({ type, raw, data }: BarcodeScanningResult): void {
    // On Android, `data` is ML Kit's short display text and a missing value is the string "null".
    const payload = raw ?? data;
    if (type === 'pdf417' && payload && payload !== 'null') onBarcode(payload);
  }

  return (
    <CameraPreview
      isTorchOn={isTorchOn}
      zoom={zoom}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcodeScanned}
      onReady={setReadyView}
      onError={onError}
    />
  );
}
