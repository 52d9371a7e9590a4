import { Camera } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('@modules/frame-reader', () => ({ frameReader: {} }));

describe.each([
  ['getPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s', (methodName, libraryMethodName) => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ])('converts %j to %s', async (response, expectedPermission) => {
    Camera[libraryMethodName] = async () => response;

    expect(await camera[methodName]()).toBe(expectedPermission);
  });
});
