import type { Advertisement } from '@clicker/core/clickers/advertisement';
import type { ClickerEvent } from '@clicker/core/clickers/press';
import { Receiver } from '@clicker/core/clickers/receiver';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bluetooth, SettingsPage } from '../../device/bluetooth/bluetooth';
import {
  sharedScanOf,
  type ScanMember,
  type ScanState,
  type SharedScan,
} from './scanner-shared-scan';

const RELEASE_EVERY_MS = 250;

export interface ScanStatus {
  state: ScanState;
  /** A BTHome device in range has encryption on, so its presses cannot be read. */
  heardEncrypted: boolean;
}

export interface ScannerOptions {
  bluetooth: Bluetooth;
  now: () => number;
}

/**
 * Listens to clickers for one screen, and reports each press once in its whole life, however often
 * it is stopped and started. No method throws or rejects: what goes wrong shows in `status`.
 */
export class Scanner {
  readonly status: StoreApi<ScanStatus> = createStore<ScanStatus>(() => ({
    state: 'starting',
    heardEncrypted: false,
  }));

  private readonly receiver = new Receiver();
  private readonly scan: SharedScan;
  private readonly member: ScanMember = {
    onAdvertisement: (advertisement) => this.receive(advertisement),
    onState: (state) => this.status.setState({ state }),
  };
  /** Null while the scanner is stopped. */
  private onEvent: ((event: ClickerEvent) => void) | null = null;
  private releaseIsDue = false;

  constructor(private readonly options: ScannerOptions) {
    this.scan = sharedScanOf(options.bluetooth, options.now);
  }

  /** Asks for permission, but only once a launch: on Android a second refusal is for good. */
  async start(onEvent: (event: ClickerEvent) => void): Promise<void> {
    this.onEvent = onEvent;
    if (this.scan.refusal === null) return this.askAndListen();
    this.giveUp(this.scan.refusal);
    return this.listenIfAllowed();
  }

  stop(): void {
    this.onEvent = null;
    this.scan.leave(this.member);
  }

  /** A restart is deaf for a moment, so it is best made while nobody is answering. */
  betweenQuestions(): void {
    if (this.started) this.scan.restartIfOld();
  }

  /** Never prompts: closing Android's prompt is itself a return to the foreground. */
  async returnedToForeground(): Promise<void> {
    if (!this.started) return;
    this.scan.restart();
    await this.listenIfAllowed();
  }

  /** Does what the banner's button offers in the current state. */
  async fix(): Promise<void> {
    switch (this.status.getState().state) {
      case 'denied':
      case 'failed':
        return this.askAndListen();
      case 'blocked':
        return this.unblock();
      case 'off':
        return this.openSettings('bluetooth');
      case 'locationOff':
        return this.openSettings('location');
      case 'starting':
      case 'scanning':
      case 'unsupported':
        return;
    }
  }

  private get started(): boolean {
    return this.onEvent !== null;
  }

  private async listenIfAllowed(): Promise<void> {
    try {
      if (await this.options.bluetooth.hasPermission()) this.listen();
    } catch {
      this.giveUp('failed');
    }
  }

  private async askAndListen(): Promise<void> {
    try {
      const permission = await this.options.bluetooth.requestPermission();
      this.scan.refusal = permission === 'granted' ? null : permission;
      if (permission === 'granted') this.listen();
      else this.giveUp(permission);
    } catch {
      this.giveUp('failed');
    }
  }

  /** On Android a prompt that was only dismissed also reads as blocked, so asking may still work. */
  private async unblock(): Promise<void> {
    await this.askAndListen();
    if (this.status.getState().state === 'blocked') await this.openSettings('app');
  }

  private async openSettings(page: SettingsPage): Promise<void> {
    try {
      await this.options.bluetooth.openSettings(page);
    } catch {
      // Not every Android phone has every page. The banner stays, and says what to switch on.
    }
  }

  private listen(): void {
    // The screen may have closed while the system was answering.
    if (this.started) this.scan.join(this.member);
  }

  private giveUp(state: ScanState): void {
    this.scan.leave(this.member);
    this.status.setState({ state });
  }

  private receive(advertisement: Advertisement): void {
    this.deliver(this.receiver.receive(advertisement, this.options.now()));

    const { heardEncrypted } = this.receiver;
    if (heardEncrypted !== this.status.getState().heardEncrypted) {
      this.status.setState({ heardEncrypted });
    }
  }

  private deliver(events: ClickerEvent[]): void {
    if (this.receiver.isWaiting) this.releaseSoon();
    for (const event of events) this.onEvent?.(event);
  }

  private releaseSoon(): void {
    if (this.releaseIsDue) return;

    this.releaseIsDue = true;
    setTimeout(() => {
      this.releaseIsDue = false;
      this.deliver(this.receiver.releaseOverdue(this.options.now()));
    }, RELEASE_EVERY_MS);
  }
}
