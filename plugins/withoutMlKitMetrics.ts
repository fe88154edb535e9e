import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

function createRemoval(className: string) {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

/** ML Kit has no switch for its usage metrics, so the components that upload them are removed. */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []),
      createRemoval('backends.TransportBackendDiscovery'),
      createRemoval('scheduling.jobscheduling.JobInfoSchedulerService'),
    ];
    application.receiver = [
      ...(application.receiver ?? []),
      createRemoval('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    ];
    return modConfig;
  });

export default withoutMlKitMetrics;
