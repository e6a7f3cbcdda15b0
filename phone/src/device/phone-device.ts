import { randomUUID } from 'expo-crypto';
import { createAlerts } from './alerts';
import { createBluetooth } from './bluetooth/ble-plx';
import { clipboard } from './clipboard';
import { databases } from './databases';
import type { Device } from './device';
import { display } from './display';
import { files } from './files';
import { languages } from './languages';
import { listening } from './listening';
import { createNetwork } from './network';
import { pictures } from './pictures/pictures';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { speech } from './speech';
import { toasts } from './toasts';
import { ClipPlayer } from './views/ClipPlayer';
import { DateTimePicker } from './views/DateTimePicker';
import { YouTubePlayer } from './views/YouTubePlayer';

export function createPhoneDevice(serverUrl: string): Device {
  return {
    alerts: createAlerts(),
    bluetooth: createBluetooth(),
    clipboard,
    databases,
    display,
    files,
    listening,
    network: createNetwork(serverUrl),
    pictures,
    secrets,
    sharing,
    speech,
    toasts,
    views: { ClipPlayer, DateTimePicker, YouTubePlayer },
    languages,
    now: Date.now,
    newId: randomUUID,
  };
}
