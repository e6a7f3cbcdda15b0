import { isAddress, type Advertisement } from './advertisement';
import type { BthomePacket } from './bthome';
import { idFromDeviceId } from './clicker-id';
import { DeviceMemory } from './device-memory';
import type { ClickerRecord } from './record';
import { idFromShellyData } from './shelly';

const ADDRESS_WAIT_MS = 1000;

type UnnamedRecord = Omit<ClickerRecord, 'clickerId'>;

/**
 * Finds out which clicker sent each BTHome packet.
 *
 * The clicker id comes from the address, which iOS hides. A Shelly sends it separately, sometimes
 * after its first press, so packets from an unknown sender wait for it. Naming the sender at once
 * would give that press to a clicker that nobody holds.
 */
export class BthomeClickers {
  private readonly clickerIds = new DeviceMemory<string>();
  private readonly waiting = new Map<string, UnnamedRecord[]>();

  get isWaiting(): boolean {
    return this.waiting.size > 0;
  }

  /** `packet` is null when the advertisement has none. It may still bring the sender's address. */
  hear(advertisement: Advertisement, packet: BthomePacket | null, now: number): ClickerRecord[] {
    const { deviceId, manufacturerData } = advertisement;
    const record = packet && recordOf(packet, now);
    const shellyId = manufacturerData && idFromShellyData(manufacturerData);
    if (!record) return shellyId === null ? [] : this.name(deviceId, shellyId);

    const androidId = isAddress(deviceId) ? idFromDeviceId(deviceId) : null;
    const clickerId = packet.clickerId ?? androidId ?? shellyId ?? this.clickerIds.get(deviceId);
    if (clickerId) return [...this.name(deviceId, clickerId), { ...record, clickerId }];

    this.waiting.set(deviceId, [...(this.waiting.get(deviceId) ?? []), record]);
    return [];
  }

  /** Gives each sender whose address never came an id that holds on this phone alone. */
  releaseOverdue(now: number): ClickerRecord[] {
    // The phone's clock can be set back.
    const isOverdue = ({ heardAt }: UnnamedRecord): boolean =>
      Math.abs(now - heardAt) >= ADDRESS_WAIT_MS;

    return [...this.waiting]
      .filter(([, records]) => records.some(isOverdue))
      .flatMap(([deviceId]) => this.name(deviceId, idFromDeviceId(deviceId)));
  }

  /** Remembers who a device is, and gives the records that were waiting to know. */
  private name(deviceId: string, clickerId: string): ClickerRecord[] {
    const records = this.waiting.get(deviceId) ?? [];
    this.waiting.delete(deviceId);
    this.clickerIds.set(deviceId, clickerId);
    return records.map((record) => ({ ...record, clickerId }));
  }
}

/** Null when the sender is no clicker: it has no buttons, or does not number its packets. */
function recordOf(packet: BthomePacket, heardAt: number): UnnamedRecord | null {
  const { hasButtons, seq, battery, button, long } = packet;
  if (!hasButtons || seq === undefined) return null;

  const press = button ? { button, long, ageMs: null } : null;
  return { seq, boot: null, battery, press, heardAt };
}
