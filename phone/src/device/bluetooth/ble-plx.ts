import type { Advertisement } from '@clicker/core/clickers/advertisement';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Device,
  type ScanOptions,
} from 'react-native-ble-plx';
import type { Bluetooth, RadioState, ScanListener, ScanProblem } from './bluetooth';
import { createAndroidSystem, iosSystem } from './system';

// By default iOS reports each device once, and Android listens so seldom that it loses presses.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

// Android matches a UUID filter against the list of services, and clickers send only service data.
const ALL_DEVICES = null;

const RADIO_STATES: Record<State, RadioState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'blocked',
  [State.Unsupported]: 'unsupported',
};

export function createBluetooth(): Bluetooth {
  // Making the manager is what brings up iOS's permission prompt, so it waits until it is needed.
  let manager: BleManager | undefined;
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    ...(Platform.OS === 'android' ? createAndroidSystem(Platform.Version) : iosSystem),
    watchState: (listener) => watchState(getManager(), listener),
    scan: (listener) => scan(getManager(), listener),
  };
}

function watchState(manager: BleManager, listener: (state: RadioState) => void): () => void {
  const subscription = manager.onStateChange((state) => listener(RADIO_STATES[state]), true);
  return () => subscription.remove();
}

function scan(manager: BleManager, { onAdvertisement, onProblem }: ScanListener): () => void {
  // A failed scan reaches the listener. The promises reject only for a destroyed manager, and this
  // one lasts as long as the app.
  void manager.startDeviceScan(ALL_DEVICES, SCAN_OPTIONS, (error, device) => {
    if (error) onProblem(problemOf(error));
    if (device) onAdvertisement(advertisementOf(device));
  });
  return () => void manager.stopDeviceScan();
}

function advertisementOf(device: Device): Advertisement {
  const serviceData: Record<string, Uint8Array> = {};
  for (const [uuid, base64] of Object.entries(device.serviceData ?? {})) {
    serviceData[uuid.toLowerCase()] = toByteArray(base64);
  }
  return {
    deviceId: device.id,
    serviceData,
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
  };
}

function problemOf(error: BleError): ScanProblem {
  switch (error.errorCode) {
    case BleErrorCode.BluetoothUnsupported:
      return 'unsupported';
    case BleErrorCode.BluetoothUnauthorized:
      // iOS never asks a second time.
      return Platform.OS === 'android' ? 'denied' : 'blocked';
    case BleErrorCode.BluetoothPoweredOff:
      return 'off';
    case BleErrorCode.LocationServicesDisabled:
      return 'locationOff';
    case BleErrorCode.BluetoothInUnknownState:
    case BleErrorCode.BluetoothResetting:
    case BleErrorCode.ScanStartFailed:
    default:
      return 'failed';
  }
}
