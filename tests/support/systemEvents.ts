import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { advanceTime } from './appDriver';

const appStateListeners = new Set<(state: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  await act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}
