import { clipboard } from '@clicker/phone/src/device/clipboard';
import { databases } from '@clicker/phone/src/device/databases';
import type { Device } from '@clicker/phone/src/device/device';
import { display } from '@clicker/phone/src/device/display';
import { files } from '@clicker/phone/src/device/files';
import { languages } from '@clicker/phone/src/device/languages';
import { listening } from '@clicker/phone/src/device/listening';
import { pictures } from '@clicker/phone/src/device/pictures/pictures';
import { secrets } from '@clicker/phone/src/device/secrets';
import { sharing } from '@clicker/phone/src/device/sharing';
import { speech } from '@clicker/phone/src/device/speech';
import { ClipPlayer } from '@clicker/phone/src/device/views/ClipPlayer';
import { DateTimePicker } from '@clicker/phone/src/device/views/DateTimePicker';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { networkBehind } from '../stand-ins/airplane-mode';
import { browserDatabases } from '../stand-ins/browser-databases';
import { browserFiles } from '../stand-ins/browser-files';
import { browserPictures } from '../stand-ins/browser-pictures';
import { browserSecrets } from '../stand-ins/browser-secrets';
import { browserSharing } from '../stand-ins/browser-sharing';
import { BrowserDateTimePicker, YouTubeLink } from '../stand-ins/browser-views';
import { SimulatedAlerts } from '../stand-ins/simulated-alerts';
import { SimulatedRadio } from '../stand-ins/simulated-radio';

const inBrowser = Platform.OS === 'web';

export const alerts = new SimulatedAlerts();
export const radio = new SimulatedRadio();
export const airplaneMode = createStore<boolean>(() => false);
export const toast = createStore<{ message: string | null }>(() => ({ message: null }));

// Reloading the page stands for killing the app, which leaves airplane mode as it was.
if (inBrowser) {
  airplaneMode.setState(sessionStorage.getItem('airplane-mode') === 'true');
  airplaneMode.subscribe((on) => sessionStorage.setItem('airplane-mode', String(on)));
}

function showToast(message: string): void {
  toast.setState({ message });
}

export const device: Device = {
  alerts,
  bluetooth: radio,
  clipboard,
  databases: inBrowser ? browserDatabases : databases,
  display,
  files: inBrowser ? browserFiles : files,
  listening,
  network: networkBehind(airplaneMode, String(process.env.EXPO_PUBLIC_API_URL)),
  pictures: inBrowser ? browserPictures : pictures,
  secrets: inBrowser ? browserSecrets : secrets,
  sharing: inBrowser ? browserSharing(showToast) : sharing,
  speech,
  toasts: { done: showToast, error: showToast },
  views: {
    ClipPlayer,
    DateTimePicker: inBrowser ? BrowserDateTimePicker : DateTimePicker,
    YouTubePlayer: YouTubeLink,
  },
  languages,
  now: Date.now,
  newId: randomUUID,
};
