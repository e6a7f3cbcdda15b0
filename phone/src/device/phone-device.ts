import { randomUUID } from 'expo-crypto';
import { createBluetooth } from './bluetooth/ble-plx';
import { databases } from './databases';
import type { Device } from './device';
import { display } from './display';
import { files } from './files';
import { createNetwork } from './network';
import { pictures } from './pictures/pictures';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { toasts } from './toasts';

export function createPhoneDevice(serverUrl: string): Device {
  return {
    bluetooth: createBluetooth(),
    databases,
    display,
    files,
    network: createNetwork(serverUrl),
    pictures,
    secrets,
    sharing,
    toasts,
    now: Date.now,
    newId: randomUUID,
  };
}
