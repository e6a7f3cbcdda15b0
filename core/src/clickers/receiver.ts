import type { Advertisement } from './advertisement';
import { BTHOME_SERVICE_UUID, decodeBthome } from './bthome';
import { BthomeClickers } from './bthome-clickers';
import { decodeOwnFormat, OWN_SERVICE_UUID } from './own-format';
import type { ClickerEvent } from './press';
import type { ClickerRecord } from './record';
import { RepeatFilter } from './repeat-filter';

/** Picks what is new from clickers out of everything that the radio hears. */
export class Receiver {
  private readonly bthomeClickers = new BthomeClickers();
  private readonly repeats = new RepeatFilter();
  private encrypted = false;

  /** Whether any BTHome device has sent a packet that cannot be read without its key. */
  get heardEncrypted(): boolean {
    return this.encrypted;
  }

  /** Whether a packet is waiting for its sender's address. While so, call `releaseOverdue`. */
  get isWaiting(): boolean {
    return this.bthomeClickers.isWaiting;
  }

  receive(advertisement: Advertisement, now: number): ClickerEvent[] {
    return this.withoutRepeats(this.decode(advertisement, now));
  }

  releaseOverdue(now: number): ClickerEvent[] {
    return this.withoutRepeats(this.bthomeClickers.releaseOverdue(now));
  }

  private decode(advertisement: Advertisement, now: number): ClickerRecord[] {
    const ownData = advertisement.serviceData[OWN_SERVICE_UUID];
    const record = ownData && decodeOwnFormat(ownData, now);
    if (record) return [record];

    const bthomeData = advertisement.serviceData[BTHOME_SERVICE_UUID];
    const packet = bthomeData ? decodeBthome(bthomeData) : null;
    if (packet?.encrypted) this.encrypted = true;
    return this.bthomeClickers.hear(advertisement, packet, now);
  }

  private withoutRepeats(records: ClickerRecord[]): ClickerEvent[] {
    return records
      .filter((record) => this.repeats.admit(record))
      .map(({ clickerId, battery, press, heardAt }) => ({ clickerId, battery, press, heardAt }));
  }
}
