import type { Advertisement } from '@clicker/core/clickers/advertisement';
import type { Bluetooth, RadioState, ScanProblem } from '../../device/bluetooth/bluetooth';
import { ScanStarts } from './scanner-starts';

// Android stops delivering a long scan, and reports nothing.
const RESTART_IN_PAUSE_AFTER_MS = 2 * 60_000;
const RESTART_AFTER_MS = 4 * 60_000;
const RETRY_AFTER_MS = 10_000;
const TRUST_RETRY_AFTER_MS = 500;

export type ScanState = 'starting' | 'scanning' | ScanProblem;

export interface ScanMember {
  onAdvertisement: (advertisement: Advertisement) => void;
  onState: (state: ScanState) => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** A radio's one scan, kept alive for as long as it has a member. */
export class SharedScan {
  /** How the user answered the last permission prompt, unless they allowed it. */
  refusal: 'denied' | 'blocked' | null = null;

  private readonly members = new Set<ScanMember>();
  private readonly starts: ScanStarts;
  private state: ScanState = 'starting';
  private radio: RadioState = 'unknown';
  private stopWatchingRadio: (() => void) | null = null;
  private stopNativeScan: (() => void) | null = null;
  private startTimer?: Timer;
  private trustTimer?: Timer;
  private closeTimer?: Timer;

  constructor(
    private readonly bluetooth: Bluetooth,
    now: () => number,
  ) {
    this.starts = new ScanStarts(now);
  }

  /** Needs permission. Joining again retries a scan that has failed. */
  join(member: ScanMember): void {
    this.stopWatchingRadio ??= this.bluetooth.watchState((radio) => this.onRadioState(radio));
    clearTimeout(this.closeTimer);
    if (!this.stopNativeScan) this.restart();
    this.members.add(member);
    member.onState(this.state);
  }

  leave(member: ScanMember): void {
    const wasMember = this.members.delete(member);
    if (!wasMember || this.members.size > 0) return;

    // A scan that could not be started again runs on until it could, so the next screen can hear.
    const wait = this.starts.msUntilStart();
    if (this.stopNativeScan && wait > 0) this.closeTimer = setTimeout(() => this.close(), wait);
    else this.close();
  }

  /** Starts a new scan as soon as Android allows. The old one listens until then. */
  restart(): void {
    if (this.radio !== 'on') return;

    const wait = this.stopNativeScan ? this.starts.msUntilRestart() : this.starts.msUntilStart();
    if (wait > 0) this.restartAfter(wait);
    else this.startScan();
  }

  restartIfOld(): void {
    if (this.starts.msSinceLast() >= RESTART_IN_PAUSE_AFTER_MS) this.restart();
  }

  private restartAfter(delay: number): void {
    clearTimeout(this.startTimer);
    this.startTimer = setTimeout(() => this.restart(), delay);
  }

  private startScan(): void {
    this.stopScan();
    this.starts.add();
    this.stopNativeScan = this.bluetooth.scan({
      onAdvertisement: (advertisement) => {
        for (const member of this.members) member.onAdvertisement(advertisement);
      },
      onProblem: (problem) => this.onProblem(problem),
    });
    this.restartAfter(RESTART_AFTER_MS);

    if (this.state === 'starting' || this.state === 'scanning') {
      this.setState('scanning');
    } else {
      // Only failure is reported. Trusting each retry at once would make the banner blink.
      this.trustTimer = setTimeout(() => this.setState('scanning'), TRUST_RETRY_AFTER_MS);
    }
  }

  private stopScan(): void {
    clearTimeout(this.startTimer);
    clearTimeout(this.trustTimer);
    this.stopNativeScan?.();
    this.stopNativeScan = null;
  }

  private onProblem(problem: ScanProblem): void {
    this.stopScan();
    // Nothing announces the end of some problems, such as the location switch being off.
    this.restartAfter(RETRY_AFTER_MS);
    this.setState(problem);
  }

  /** A scan does not outlive the radio going off, and does not come back with it. */
  private onRadioState(radio: RadioState): void {
    if (radio === this.radio) return;

    this.radio = radio;
    this.stopScan();
    this.setState(radio === 'on' || radio === 'unknown' ? 'starting' : radio);
    this.restart();
  }

  private close(): void {
    this.stopScan();
    this.stopWatchingRadio?.();
    this.stopWatchingRadio = null;
    this.radio = 'unknown';
    this.state = 'starting';
  }

  private setState(state: ScanState): void {
    if (state === this.state) return;

    this.state = state;
    for (const member of this.members) member.onState(state);
  }
}

const sharedScans = new WeakMap<Bluetooth, SharedScan>();

/** The one scan and Android's count of starts belong to the radio, whichever screen is open. */
export function sharedScanOf(bluetooth: Bluetooth, now: () => number): SharedScan {
  const scan = sharedScans.get(bluetooth) ?? new SharedScan(bluetooth, now);
  sharedScans.set(bluetooth, scan);
  return scan;
}
