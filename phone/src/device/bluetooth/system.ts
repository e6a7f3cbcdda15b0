import { Linking, PermissionsAndroid } from 'react-native';
import type { Bluetooth, Permission } from './bluetooth';

/** The part of Bluetooth that the operating system provides, and the scanning library does not. */
export type BluetoothSystem = Pick<
  Bluetooth,
  'hasPermission' | 'requestPermission' | 'openSettings'
>;

const ANDROID_12 = 31;

const ANDROID_SETTINGS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/**
 * iOS asks by itself when the radio is first used, and reports a refusal as the radio's state.
 * It lets an app open no settings page but its own.
 */
export const iosSystem: BluetoothSystem = {
  hasPermission: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve('granted'),
  openSettings: () => Linking.openSettings(),
};

export function createAndroidSystem(apiLevel: number): BluetoothSystem {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const needed =
    apiLevel >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  let openRequest: Promise<Permission> | null = null;

  async function request(): Promise<Permission> {
    const results = Object.values(await PermissionsAndroid.requestMultiple(needed));
    if (results.includes('never_ask_again')) return 'blocked';
    return results.includes('denied') ? 'denied' : 'granted';
  }

  return {
    async hasPermission() {
      const granted = await Promise.all(needed.map((name) => PermissionsAndroid.check(name)));
      return granted.every(Boolean);
    },

    requestPermission() {
      // Android cancels a request made while its dialog is open, which would read as a refusal.
      openRequest ??= request().finally(() => {
        openRequest = null;
      });
      return openRequest;
    },

    openSettings(page) {
      return page === 'app' ? Linking.openSettings() : Linking.sendIntent(ANDROID_SETTINGS[page]);
    },
  };
}
