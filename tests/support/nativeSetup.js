require('react-native-gesture-handler/jestSetup');

// expo-router's testing library installs reanimated's mock, on which gesture-handler 3 fails.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
