import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authEndpoints } from '@clicker/core/api/auth';
import { App } from '@clicker/phone/src/App';
import { Accounts } from '@clicker/phone/src/features/accounts/accounts';
import { syncInBackground } from '@clicker/phone/src/features/accounts/accounts-in-use';
import { formDrafts } from '@clicker/phone/src/store/draft-tables';
import { Store } from '@clicker/phone/src/store/store';
import { syncedTables } from '@clicker/phone/src/store/synced-tables';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { AppState, BackHandler, View } from 'react-native';
import { nodeDatabases } from '../../../dev/node/databases';
import { secretsInMemory } from '../../../dev/node/secrets';
import { SimulatedAlerts } from '../../../dev/stand-ins/simulated-alerts';
import { SimulatedClicker } from '../../../dev/stand-ins/simulated-clicker';
import { SimulatedRadio } from '../../../dev/stand-ins/simulated-radio';
import { TestNetwork } from '../phone-network';

export const server = { url: process.env.TEST_SERVER_URL };

const tables = { ...syncedTables, formDrafts };

const phones: AppPhone[] = [];

afterEach(async () => {
  await cleanupAsync();
  for (const phone of phones.splice(0)) phone.throwAway();
});

/** Collects what the app subscribes with, so that a test can play the operating system. */
function listenersOf(module) {
  const listeners = new Set();
  jest.spyOn(module, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = listenersOf(AppState);
const backListeners = listenersOf(BackHandler);

/** A phone with the app freshly installed: real SQLite, real HTTP and a simulated radio. */
export class AppPhone {
  alerts = new SimulatedAlerts();
  radio = new SimulatedRadio();
  network = new TestNetwork(server.url);
  toasts: string[] = [];
  /** The content of whatever was put on the share sheet. */
  shared: string[] = [];
  /** What has been read aloud. Each lasts until the test calls its `finish`. */
  said = [];
  /** Each time the app listened. It lasts until the test calls its `hear`. */
  listened = [];
  microphone = 'granted';
  copied = '';
  languages = ['en-IN'];
  /** While true, reading the clock throws, which stands for any fault in a screen. */
  isClockBroken = false;
  keptAwake = 0;
  // What the system's pickers will answer.
  nextFile = { outcome: 'cancelled' };
  nextPicture = { outcome: 'cancelled' };
  strandedPhoto = null;
  /** Where the app has asked for a picture from. */
  picked = [];

  private folder = mkdtempSync(join(tmpdir(), 'clicker-app-'));
  private connections = [];
  private clickers = new Map<string, SimulatedClicker>();
  private skippedMs = 0;
  private secrets = secretsInMemory();
  private isDiskFull = false;

  private device = {
    alerts: this.alerts,
    bluetooth: this.radio,
    clipboard: { read: async () => this.copied },
    network: this.network,
    secrets: {
      ...this.secrets,
      set: async (key, value) => {
        if (this.isDiskFull) throw new Error('The keychain cannot be written.');
        await this.secrets.set(key, value);
      },
    },
    databases: {
      ...nodeDatabases(this.folder),
      open: async (fileName) => {
        const connection = await nodeDatabases(this.folder).open(fileName);
        this.connections.push(connection);
        return connection;
      },
    },
    display: {
      keepAwake: () => {
        this.keptAwake += 1;
        return () => (this.keptAwake -= 1);
      },
    },
    files: { pick: async () => this.nextFile },
    listening: {
      requestPermission: async () => this.microphone,
      listen: (language, onWords, signal) =>
        new Promise((resolve) => {
          function hear(text) {
            onWords(text);
            resolve(text ? { outcome: 'heard', text } : { outcome: 'silence' });
          }
          this.listened.push({ language, signal, hear });
        }),
      openSettings: () => this.radio.openSettings('app'),
    },
    pictures: {
      pick: async (source) => {
        this.picked.push(source);
        return this.nextPicture;
      },
      recover: async () => this.strandedPhoto,
      openSettings: () => this.radio.openSettings('app'),
    },
    sharing: {
      eraseFiles: () => this.shared.splice(0),
      shareText: async (message) => this.shared.push(message),
      sharePdf: async (_fileName, html) => this.shared.push(html),
      shareView: async (fileName) => this.shared.push(fileName),
      shareFile: async (_fileName, write) => {
        const parts = [];
        await write((text) => parts.push(text));
        this.shared.push(parts.join(''));
      },
    },
    speech: {
      say: (text, language) => new Promise((finish) => this.said.push({ text, language, finish })),
      stop: () => this.said.at(-1)?.finish('stopped'),
    },
    views: {
      DateTimePicker: (props) => <View aria-label="Date picker" {...props} />,
      ClipPlayer: (props) => <View aria-label="Clip player" {...props} />,
      YouTubePlayer: (props) => <View aria-label="YouTube player" {...props} />,
    },
    toasts: {
      done: (message) => this.toasts.push(message),
      error: (message) => this.toasts.push(message),
    },
    languages: () => this.languages,
    now: () => {
      if (!this.isClockBroken) return Date.now() + this.skippedMs;
      throw new Error('The clock is broken.');
    },
    newId: randomUUID,
  };

  constructor() {
    phones.push(this);
  }

  /** Signs in and syncs with no screen, which most tests have no need to draw. */
  async signInUnseen(credentials) {
    const accounts = new Accounts(this.device, () => undefined);
    await accounts.restore();
    await accounts.enter(await accounts.api.call(authEndpoints.signIn, credentials));
    await accounts.sync();
    await accounts.close();
  }

  /** Only one app is on the screen at a time, so this kills any other with no chance to save. */
  async launch() {
    await cleanupAsync();
    this.connections = [];
    await renderAsync(<App device={this.device} />);
  }

  /** As the system does to free memory. The app is then opened again. */
  async killInBackground() {
    this.moveApp('background');
    await this.launch();
  }

  close() {
    return cleanupAsync();
  }

  runBackgroundTask() {
    return syncInBackground(this.device);
  }

  clicker(clickerId: string, options = {}) {
    if (!this.clickers.has(clickerId)) {
      this.clickers.set(clickerId, new SimulatedClicker(this.radio, { clickerId, ...options }));
    }
    return this.clickers.get(clickerId);
  }

  skipSeconds(seconds: number) {
    this.skippedMs += seconds * 1000;
  }

  moveApp(state: 'background' | 'active') {
    for (const listener of [...appStateListeners]) listener(state);
  }

  pressAndroidBack() {
    [...backListeners].reverse().some((listener) => listener());
  }

  /** SQLite and an iPhone's keychain refuse every write while the disk is full. */
  async setDiskFull(full: boolean) {
    this.isDiskFull = full;
    for (const connection of this.connections)
      await connection.execute(`PRAGMA query_only = ${full}`);
  }

  files() {
    return readdirSync(this.folder).filter((name) => name.endsWith('.db'));
  }

  damageFileOf(user: { id: string }) {
    for (const name of readdirSync(this.folder).filter((each) => each.includes(user.id)))
      writeFileSync(join(this.folder, name), 'This is no database.');
  }

  /** As on an iPhone, where the files go and the keychain stays. */
  async reinstall() {
    await cleanupAsync();
    for (const name of readdirSync(this.folder)) rmSync(join(this.folder, name), { force: true });
    await this.launch();
  }

  async storedRows(user: { id: string }, table: keyof typeof tables) {
    const store = await this.openStore(user);
    const rows = await store.read((db) => db.select().from(tables[table]));
    await store.close();
    return rows;
  }

  /** Saves rows behind the app's back, such as ones that no screen would let through. */
  async plantRows(user: { id: string }, table: keyof typeof syncedTables, rows) {
    const store = await this.openStore(user);
    await store.edit(({ save }) => save(table, rows));
    await store.close();
  }

  private openStore(user: { id: string }) {
    return Store.open({ ...this.device, databases: nodeDatabases(this.folder) }, user.id);
  }

  async storedAnswers(user: { id: string }) {
    return (await this.storedRows(user, 'sheets')).flatMap((sheet) => sheet.answers);
  }

  throwAway() {
    for (const clicker of this.clickers.values()) clicker.switchOff();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
