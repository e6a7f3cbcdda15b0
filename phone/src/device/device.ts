import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { Bluetooth, Permission } from './bluetooth/bluetooth';

/** Everything the app needs from the phone it runs on. The entry point hands one to `<App>`. */
export interface Device {
  alerts: Alerts;
  bluetooth: Bluetooth;
  clipboard: Clipboard;
  databases: Databases;
  display: Display;
  files: Files;
  listening: Listening;
  network: Network;
  pictures: Pictures;
  secrets: Secrets;
  sharing: Sharing;
  speech: Speech;
  toasts: Toasts;
  views: Views;
  /** The user's languages in the phone's settings, as tags, the favourite first. */
  languages: () => string[];
  /** The phone's clock in epoch milliseconds. It may be wrong. */
  now: () => number;
  /** A random UUID. */
  newId: () => string;
}

export interface AlertTarget {
  userId: string;
  assignmentId: string;
}

/** The system's notifications. The phone raises them itself, with no push service. */
export interface Alerts {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  openSettings: () => Promise<void>;
  show: (alert: { title: string; body: string; target: AlertTarget }) => Promise<void>;
  /** Also reports a tap that launched the app. Returns a function that stops it. */
  onTap: (listener: (target: AlertTarget) => void) => () => void;
}

export interface Clipboard {
  /** Empty when it holds no text, or the user would not let the app paste. */
  read: () => Promise<string>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements that take no parameters. */
  execute: (script: string) => Promise<void>;
  /** Runs one statement, and gives each row it returns as an array of column values. */
  query: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface Databases {
  open: (fileName: string) => Promise<SqlConnection>;
  /** The file must be closed. */
  remove: (fileName: string) => Promise<void>;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
}

export type FilePick =
  { outcome: 'picked'; name: string; bytes: Uint8Array } | { outcome: 'cancelled' | 'tooLarge' };

/** The system's file picker. It offers every kind of file, and the app keeps no copy. */
export interface Files {
  pick: (maxBytes: number) => Promise<FilePick>;
}

/** `unavailable`: the phone has no recogniser for the language, or needs a connection for it. */
export type Heard = { outcome: 'heard'; text: string } | { outcome: 'silence' | 'unavailable' };

/** The system's speech recognition. The app never has the sound itself. */
export interface Listening {
  requestPermission: () => Promise<'granted' | 'denied' | 'blocked'>;
  /** Ends when the speaker pauses, or `signal` fires. `onWords` gets all the words so far. */
  listen: (
    language: string,
    onWords: (words: string) => void,
    signal: AbortSignal,
  ) => Promise<Heard>;
  openSettings: () => Promise<void>;
}

export interface Network {
  serverUrl: string;
  fetch: typeof fetch;
  /** Calls back each time the phone gets a connection. Returns a function that stops it. */
  onConnected: (listener: () => void) => () => void;
}

export type PictureSource = 'camera' | 'gallery';

/** `blocked` is denied for good: only the system's settings can allow the camera. */
export type PicturePick =
  | { outcome: 'picked'; base64: string }
  | { outcome: 'cancelled' | 'denied' | 'blocked' | 'tooLarge' };

/** Each picture is an upright JPEG that the server would take, with none of the photo's metadata. */
export interface Pictures {
  /** Rejects if the phone has no camera, or cannot read the image. */
  pick: (source: PictureSource) => Promise<PicturePick>;
  /** Gives, once, the base64 of the photo that was being taken when Android killed the app. */
  recover: () => Promise<string | null>;
  openSettings: () => Promise<void>;
}

/** Small values that the operating system keeps encrypted. Keys are letters, digits, `.` and `-`. */
export interface Secrets {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** The system's share sheet, from which the user can also save or print. */
export interface Sharing {
  shareText: (message: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Shares what a view shows, as a PNG. */
  shareView: (fileName: string, view: RefObject<View | null>) => Promise<void>;
  /** `write` builds the file piece by piece. */
  shareFile: (
    fileName: string,
    write: (append: (text: string) => void) => Promise<void>,
  ) => Promise<void>;
  /** Removes the app's own copies of whatever was shared. */
  eraseFiles: () => void;
}

export interface Speech {
  say: (text: string, language: string) => Promise<'done' | 'stopped' | 'failed'>;
  stop: () => void;
}

export interface Toasts {
  done: (message: string) => void;
  error: (message: string) => void;
}

export interface DateTimePickerProps {
  /** The other half of the value stays as it is. */
  mode: 'date' | 'time';
  value: number;
  onPick: (value: number) => void;
  onClose: () => void;
}

export interface PlayerProps {
  /** A clip's address, or a YouTube video's id. */
  source: string;
  onError: () => void;
}

/** Views that only a phone can draw. */
export interface Views {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  ClipPlayer: ComponentType<PlayerProps>;
  YouTubePlayer: ComponentType<PlayerProps>;
}
