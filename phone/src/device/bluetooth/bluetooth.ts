import type { Advertisement } from '@clicker/core/clickers/advertisement';

/** `blocked` is denied for good: the system no longer asks, and only its settings can allow it. */
export type Permission = 'granted' | 'denied' | 'blocked';

/** `unknown` passes by itself: the radio is starting up, or iOS is asking for permission. */
export type RadioState = 'unknown' | 'on' | 'off' | 'blocked' | 'unsupported';

export type ScanProblem = 'denied' | 'blocked' | 'off' | 'locationOff' | 'unsupported' | 'failed';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface ScanListener {
  onAdvertisement: (advertisement: Advertisement) => void;
  /** The scan did not start, or has ended. Never called before `scan` returns. */
  onProblem: (problem: ScanProblem) => void;
}

/** The phone's radio. It only listens, and knows nothing about clickers. */
export interface Bluetooth {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<Permission>;
  openSettings: (page: SettingsPage) => Promise<void>;
  /** Calls back with the state, then with each change. Returns a function that stops it. */
  watchState: (listener: (state: RadioState) => void) => () => void;
  /** An app has one scan, so stop it before starting another. Returns a function that stops it. */
  scan: (listener: ScanListener) => () => void;
}
