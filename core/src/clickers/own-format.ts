import { viewOf } from './advertisement';
import { batteryOf } from './battery';
import { idFromBytes } from './clicker-id';
import { BUTTONS } from './press';
import type { ClickerRecord } from './record';

export const OWN_SERVICE_UUID = '7fd04557-0db8-451b-b15d-99ee37b0a9ad';
export const OWN_VERSION = 1;
export const AGE_UNIT_MS = 100;
/** In the button, battery or age byte. */
export const NO_VALUE = 0xff;

const OFFSET = { version: 0, clickerId: 1, seq: 4, button: 5, battery: 6, boot: 7, age: 8 };
const SIZE = 9;

/** Reads the format that docs/clickers.md gives to makers. Null for anything else. */
export function decodeOwnFormat(serviceData: Uint8Array, heardAt: number): ClickerRecord | null {
  if (serviceData.length < SIZE || serviceData[OFFSET.version] !== OWN_VERSION) return null;

  const bytes = viewOf(serviceData);
  const button = BUTTONS[bytes.getUint8(OFFSET.button)];
  const age = bytes.getUint8(OFFSET.age);
  const ageMs = age === NO_VALUE ? null : age * AGE_UNIT_MS;
  return {
    clickerId: idFromBytes(bytes, OFFSET.clickerId),
    seq: bytes.getUint8(OFFSET.seq),
    boot: bytes.getUint8(OFFSET.boot),
    battery: batteryOf(bytes.getUint8(OFFSET.battery)),
    press: button ? { button, long: false, ageMs } : null,
    heardAt,
  };
}
