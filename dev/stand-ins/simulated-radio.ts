import type { Advertisement } from '@clicker/core/clickers/advertisement';
import type {
  Bluetooth,
  Permission,
  RadioState,
  ScanListener,
  ScanProblem,
  SettingsPage,
} from '@clicker/phone/src/device/bluetooth/bluetooth';

export type RadioCondition = 'on' | ScanProblem;

/** A phone's radio, which reports its troubles in the way that Android does. */
export class SimulatedRadio implements Bluetooth {
  /** The settings pages that the app has opened, oldest first. */
  readonly openedSettings: SettingsPage[] = [];

  private readonly stateListeners = new Set<(state: RadioState) => void>();
  private scanListener: ScanListener | null = null;
  private condition: RadioCondition = 'on';

  get isScanning(): boolean {
    return this.scanListener !== null && this.condition === 'on';
  }

  /** Puts an advertisement on the air. It is lost unless a scan is running. */
  broadcast(advertisement: Advertisement): void {
    if (this.isScanning) this.scanListener?.onAdvertisement(advertisement);
  }

  setCondition(condition: RadioCondition): void {
    this.condition = condition;
    this.endScanOnProblem();
    for (const listener of this.stateListeners) listener(this.state());
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.permission() === 'granted');
  }

  requestPermission(): Promise<Permission> {
    return Promise.resolve(this.permission());
  }

  openSettings(page: SettingsPage): Promise<void> {
    this.openedSettings.push(page);
    return Promise.resolve();
  }

  watchState(listener: (state: RadioState) => void): () => void {
    this.stateListeners.add(listener);
    listener(this.state());
    return () => {
      this.stateListeners.delete(listener);
    };
  }

  scan(listener: ScanListener): () => void {
    if (this.scanListener) throw new Error('Stop the running scan before starting another.');

    this.scanListener = listener;
    void Promise.resolve().then(() => this.endScanOnProblem());
    return () => {
      this.scanListener = null;
    };
  }

  private endScanOnProblem(): void {
    if (this.condition === 'on') return;

    const listener = this.scanListener;
    this.scanListener = null;
    listener?.onProblem(this.condition);
  }

  private permission(): Permission {
    return this.condition === 'denied' || this.condition === 'blocked' ? this.condition : 'granted';
  }

  private state(): RadioState {
    return this.condition === 'off' || this.condition === 'unsupported' ? this.condition : 'on';
  }
}
