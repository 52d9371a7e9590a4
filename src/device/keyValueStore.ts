import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services';

// The wrappers drop extra arguments, such as an array index, which AsyncStorage calls as callbacks.
export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
