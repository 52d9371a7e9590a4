import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secretStore } from './secretStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores an item for this device only, without biometrics', async () => {
  await secretStore.setItem('doorlamp.keys', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('doorlamp.keys', 'value', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('does not report a keychain failure as an absent item', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secretStore.getItem('doorlamp.keys')).rejects.toThrow('not allowed');
});
