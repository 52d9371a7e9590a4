import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';

import { Button } from '../Button';
import { ErrorState } from '../MessageState';
import type { CameraControl } from './useCamera';

export function CameraProblemState({ camera }: { camera: CameraControl }): ReactNode {
  const { common, scan } = useMessages();
  const { system } = useServices();
  if (camera.problem === 'failed') {
    return (
      <ErrorState icon="alert-circle-outline" {...scan.cameraError}>
        <Button label={common.retry} onPress={camera.requestAccess} />
      </ErrorState>
    );
  }
  const canAskAgain = camera.problem === 'denied';
  return (
    <ErrorState icon="videocam-off-outline" {...scan.permission}>
      {canAskAgain && <Button label={scan.allowCamera} onPress={camera.requestAccess} />}
      <Button
        label={scan.openSettings}
        variant={canAskAgain ? 'link' : 'primary'}
        size={canAskAgain ? 'compact' : 'regular'}
        onPress={() => system.openAppSettings()}
      />
    </ErrorState>
  );
}
