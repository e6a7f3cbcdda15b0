import type { Advertisement } from '@clicker/core/clickers/advertisement';
import { BTHOME_EVENT, BTHOME_OBJECT, BTHOME_SERVICE_UUID } from '@clicker/core/clickers/bthome';
import {
  AGE_UNIT_MS,
  NO_VALUE,
  OWN_SERVICE_UUID,
  OWN_VERSION,
} from '@clicker/core/clickers/own-format';
import { BUTTONS, type Button } from '@clicker/core/clickers/press';
import { SEQ_COUNT } from '@clicker/core/clickers/repeat-filter';
import type { SimulatedRadio } from './simulated-radio';

const REPEAT_EVERY_MS = 100;
const REPEAT_FOR_MS = 5000;
const FULL_BATTERY = 100;
const OLDEST_AGE = 0xfe;
/** Version 2, not encrypted, sent on a press. */
const BTHOME_HEADER = 0x44;

interface Packet {
  clickerId: string;
  seq: number;
  /** Null for a beacon. */
  button: Button | null;
  /** Null when the clicker does not say. */
  battery?: number | null;
}

export function ownAdvertisement(
  packet: Packet & { boot?: number; ageMs?: number | null },
): Advertisement {
  const { clickerId, seq, button, battery = FULL_BATTERY, boot = 0, ageMs = 0 } = packet;
  return advertisementOf(clickerId, OWN_SERVICE_UUID, [
    OWN_VERSION,
    ...digitPairsOf(clickerId).map((pair) => parseInt(pair, 16)),
    seq,
    button === null ? NO_VALUE : BUTTONS.indexOf(button),
    battery ?? NO_VALUE,
    boot,
    ageMs === null ? NO_VALUE : Math.min(Math.floor(ageMs / AGE_UNIT_MS), OLDEST_AGE),
  ]);
}

/** From a remote with five buttons, so that it can send IDK. */
export function bthomeAdvertisement(packet: Packet & { long?: boolean }): Advertisement {
  const { clickerId, seq, button, battery = FULL_BATTERY, long = false } = packet;
  const event = long ? BTHOME_EVENT.longPress : BTHOME_EVENT.press;
  return advertisementOf(clickerId, BTHOME_SERVICE_UUID, [
    BTHOME_HEADER,
    BTHOME_OBJECT.packetId,
    seq,
    ...(battery === null ? [] : [BTHOME_OBJECT.battery, battery]),
    ...BUTTONS.flatMap((each) => [
      BTHOME_OBJECT.button,
      each === button ? event : BTHOME_EVENT.none,
    ]),
  ]);
}

function advertisementOf(clickerId: string, serviceUuid: string, bytes: number[]): Advertisement {
  return {
    deviceId: `C0:00:00:${digitPairsOf(clickerId).join(':')}`,
    serviceData: { [serviceUuid]: Uint8Array.from(bytes) },
    manufacturerData: null,
  };
}

function digitPairsOf(clickerId: string): string[] {
  return [clickerId.slice(0, 2), clickerId.slice(2, 4), clickerId.slice(4, 6)];
}

export interface SimulatedClickerOptions {
  clickerId: string;
  battery?: number | null;
  format?: 'own' | 'bthome';
}

export class SimulatedClicker {
  private seq = 0;
  private repeatTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly radio: SimulatedRadio,
    private readonly options: SimulatedClickerOptions,
  ) {}

  get clickerId(): string {
    return this.options.clickerId;
  }

  /** Broadcasts the press at once, then repeats it for five seconds or until the next press. */
  press(button: Button): void {
    clearTimeout(this.repeatTimer);
    this.seq = (this.seq + 1) % SEQ_COUNT;
    this.broadcast(button, 0);
  }

  /** Stops repeating. The next press wakes the clicker. */
  switchOff(): void {
    clearTimeout(this.repeatTimer);
  }

  private broadcast(button: Button, ageMs: number): void {
    if (ageMs < REPEAT_FOR_MS) {
      this.repeatTimer = setTimeout(
        () => this.broadcast(button, ageMs + REPEAT_EVERY_MS),
        REPEAT_EVERY_MS,
      );
    }

    const { clickerId, battery, format = 'own' } = this.options;
    const packet = { clickerId, seq: this.seq, button, battery };
    this.radio.broadcast(
      format === 'own' ? ownAdvertisement({ ...packet, ageMs }) : bthomeAdvertisement(packet),
    );
  }
}
