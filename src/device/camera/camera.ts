import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';

import type { Camera, CameraPermission } from '@/services';

import { DocumentCamera } from './DocumentCamera';
import { PortraitCamera } from './PortraitCamera';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

export const camera: Camera = {
  getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  DocumentCamera,
  PortraitCamera,
};
