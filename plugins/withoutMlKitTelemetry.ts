import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit uploads usage metrics and has no opt-out. Its transport drops events when it finds no
 * backend, so this removes the service that lists the backends from the merged manifest.
 */
const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    const removalAttributes = { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: removalAttributes }];
    return manifestConfig;
  });

export default withoutMlKitTelemetry;
