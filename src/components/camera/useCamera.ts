import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useClockStore } from '@/contexts/clockStore';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraPermission } from '@/services';

type CameraProblem = Exclude<CameraPermission, 'granted'> | 'failed';

export interface CameraControl {
  /** True while the screen is focused, the app is active and nothing is wrong. */
  isAvailable: boolean;
  problem: CameraProblem | null;
  reportFailure: () => void;
  /** Asks for the permission where needed, and restarts a failed camera. */
  requestAccess: () => void;
  isTorchOn: boolean;
  toggleTorch: () => void;
}

export function useCamera(): CameraControl {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  // iOS stops the camera behind a system sheet, and a capture before it restarts would crash.
  const isVisible = useClockStore(({ isActive }) => isActive) && isFocused;
  const [status, setStatus] = useState<'checking' | 'granted' | CameraProblem>('checking');
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The permission can change in the system settings, so it is read again on every return.
  // That wait also lets another screen's camera unmount first, which Android requires.
  useEffect(() => {
    if (!isVisible) return;
    camera.getPermission().then(setStatus, () => setStatus('failed'));
    return () => setStatus((previous) => (previous === 'granted' ? 'checking' : previous));
  }, [camera, isVisible]);

  const reportFailure = (): void => setStatus('failed');

  return {
    isAvailable: isVisible && status === 'granted',
    problem: status === 'checking' || status === 'granted' ? null : status,
    reportFailure,
    requestAccess: () => void camera.requestPermission().then(setStatus, reportFailure),
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
