import { type ConfigPlugin, withPodfileProperties } from 'expo/config-plugins';

/**
 * Unlinks expo-camera's ZXing pod, so that AVFoundation decodes PDF417 on iOS. ZXing misses tilted
 * codes and can terminate the app on a damaged one. expo-camera's own `barcodeScannerEnabled`
 * option would also remove ML Kit on Android.
 *
 * List this plugin before expo-camera: mods run in reverse order, and expo-camera deletes the
 * property.
 */
const withoutZxing: ConfigPlugin = (config) =>
  withPodfileProperties(config, (podfileConfig) => {
    podfileConfig.modResults['expo.camera.barcode-scanner-enabled'] = 'false';
    return podfileConfig;
  });

export default withoutZxing;
