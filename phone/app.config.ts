import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins.js';

/** Google Play infers these from the permissions, and would hide the app from a phone without one. */
const OPTIONAL_HARDWARE = ['bluetooth', 'camera', 'camera.autofocus', 'location', 'microphone'];

/** Adds to `app.json` what it has no field for. */
export default function withStoreSettings({ config }: { config: ExpoConfig }): ExpoConfig {
  checkServerAddress();
  return withoutPush(withOptionalHardware(config));
}

/** A release build may not use plain HTTP, and would only ever say that it is offline. */
function checkServerAddress(): void {
  const isRelease = ['preview', 'production'].includes(String(process.env.EAS_BUILD_PROFILE));
  if (isRelease && !String(process.env.EXPO_PUBLIC_API_URL).startsWith('https://')) {
    throw new Error('A release build needs an EXPO_PUBLIC_API_URL that starts with https://.');
  }
}

function withOptionalHardware(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (changed) => {
    const features = (changed.modResults.manifest['uses-feature'] ??= []);
    for (const name of OPTIONAL_HARDWARE) {
      features.push({
        $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
      });
    }
    return changed;
  });
}

/** expo-notifications asks for it, but the app raises only local notifications. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
}
