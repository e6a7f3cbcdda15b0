import { randomUUID } from 'expo-crypto';
import { createBluetooth } from './bluetooth/ble-plx';
import { databases } from './databases';
import type { Device } from './device';
import { display } from './display';
import { createNetwork } from './network';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { toasts } from './toasts';

export function createPhoneDevice(serverUrl: string): Device {
  return {
    bluetooth: createBluetooth(),
    databases,
    display,
    network: createNetwork(serverUrl),
    secrets,
    sharing,
    toasts,
    now: Date.now,
    newId: randomUUID,
  };
}
