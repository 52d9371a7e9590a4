import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type Detection, DocumentDetector } from '@/workflows/documentDetector';

import { type ScanActions, useScanActions } from './useScanActions';

const IDLE_TIMEOUT_MS = 2 * 60_000;

interface Scanner extends Pick<ScanActions, 'isLocked' | 'openManualCheck' | 'undoLastDecision'> {
  isRunning: boolean;
  isPaused: boolean;
  /** What the camera saw last. */
  view: Detection['type'];
  handleBarcode: (payload: string) => void;
  handleTextFrame: (lines: string[]) => void;
  scanAgain: () => void;
  resumeScanning: () => void;
}

/** Feeds camera events to the detector, acts on its detections and pauses an idle camera. */
export function useScanner(isCameraAvailable: boolean): Scanner {
  const { getNow } = useServices();
  const { isBusy, openDocument, ...actions } = useScanActions();
  const [detector] = useState(() => new DocumentDetector());
  const [view, setView] = useState<Scanner['view']>('nothing');
  const [isPaused, setIsPaused] = useState(false);
  const isRunning = isCameraAvailable && !isPaused && !actions.isLocked;

  const resumeScanning = useCallback(() => {
    setView('nothing');
    setIsPaused(false);
  }, []);
  useFocusEffect(resumeScanning);

  useEffect(() => {
    if (isRunning) detector.restartDetection();
  }, [detector, isRunning]);

  useEffect(() => {
    if (!isRunning || view !== 'nothing') return;
    const timeout = setTimeout(() => setIsPaused(true), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isRunning, view]);

  function handleDetection(detection: Detection): void {
    setView(detection.type);
    if (detection.type === 'document') openDocument(detection.document);
    if (detection.type === 'unreadable') actions.openManualCheck();
  }

  return {
    ...actions,
    isRunning,
    isPaused,
    view,
    resumeScanning,
    handleBarcode: (payload) => {
      if (!isBusy()) handleDetection(detector.addBarcode(payload, getNow()));
    },
    handleTextFrame: (lines) => {
      if (!isBusy()) handleDetection(detector.addTextFrame(lines, getNow()));
    },
    scanAgain: () => detector.clearLastDocument(),
  };
}
