import { viewOf } from './advertisement';
import { batteryOf } from './battery';
import { ADDRESS_SIZE, idFromAddress } from './clicker-id';
import { BUTTONS, type Button } from './press';

export const BTHOME_SERVICE_UUID = '0000fcd2-0000-1000-8000-00805f9b34fb';
export const BTHOME_OBJECT = { packetId: 0x00, battery: 0x01, button: 0x3a };
export const BTHOME_EVENT = { none: 0x00, press: 0x01, longPress: 0x04, longTriplePress: 0x06 };

const ENCRYPTED_FLAG = 0b01;
const ADDRESS_FLAG = 0b10;
const VERSION_SHIFT = 5;
const VERSION = 2;

/** Objects come in ascending order of id, so none past the buttons matters. */
const VALUE_SIZES = [
  { from: 0x00, to: 0x01, size: 1 },
  { from: 0x02, to: 0x03, size: 2 },
  { from: 0x04, to: 0x05, size: 3 },
  { from: 0x06, to: 0x08, size: 2 },
  { from: 0x09, to: 0x09, size: 1 },
  { from: 0x0a, to: 0x0b, size: 3 },
  { from: 0x0c, to: 0x0e, size: 2 },
  { from: 0x0f, to: 0x11, size: 1 },
  { from: 0x12, to: 0x14, size: 2 },
  { from: 0x15, to: 0x2f, size: 1 },
  { from: 0x3a, to: 0x3a, size: 1 },
];

export interface BthomePacket {
  encrypted: boolean;
  /** False for a sensor, such as a thermometer. */
  hasButtons: boolean;
  battery: number | null;
  /** Only when the packet carries the sender's address. */
  clickerId?: string;
  /** The packet id. */
  seq?: number;
  /** Only when the packet counts as a press. */
  button?: Button;
  long: boolean;
}

/** Reads BTHome version 2 service data as far as it makes sense. Never throws. */
export function decodeBthome(serviceData: Uint8Array): BthomePacket {
  const packet: BthomePacket = { encrypted: false, hasButtons: false, battery: null, long: false };
  const header = serviceData[0];
  if (header === undefined || header >> VERSION_SHIFT !== VERSION) return packet;
  if (header & ENCRYPTED_FLAG) return { ...packet, encrypted: true };

  const bytes = viewOf(serviceData);
  let offset = 1;
  if (header & ADDRESS_FLAG) {
    if (offset + ADDRESS_SIZE > bytes.byteLength) return packet;
    packet.clickerId = idFromAddress(bytes, offset);
    offset += ADDRESS_SIZE;
  }

  const events: number[] = [];
  for (const { id, firstByte } of readObjects(bytes, offset)) {
    if (id === BTHOME_OBJECT.packetId) packet.seq = firstByte;
    if (id === BTHOME_OBJECT.battery) packet.battery = batteryOf(firstByte);
    if (id === BTHOME_OBJECT.button) events.push(firstByte);
  }
  packet.hasButtons = events.length > 0;

  // Without a packet id, nothing tells a second press from a repeat of the first.
  return packet.seq === undefined ? packet : { ...packet, ...pressIn(events) };
}

interface BthomeObject {
  id: number;
  firstByte: number;
}

function readObjects(bytes: DataView, start: number): BthomeObject[] {
  const objects: BthomeObject[] = [];
  let offset = start;
  while (offset < bytes.byteLength) {
    const id = bytes.getUint8(offset);
    const size = VALUE_SIZES.find(({ from, to }) => id >= from && id <= to)?.size;
    // An object does not carry its length, so there is no stepping over an unknown one.
    if (size === undefined || offset + 1 + size > bytes.byteLength) break;
    objects.push({ id, firstByte: bytes.getUint8(offset + 1) });
    offset += 1 + size;
  }
  return objects;
}

/** `events` holds one event for each button of the device, in order. */
function pressIn(events: number[]): { button: Button; long: boolean } | null {
  const [event, otherEvent] = events.filter((each) => each !== BTHOME_EVENT.none);
  if (event === undefined || otherEvent !== undefined) return null;
  // Holds and releases: a held button also sends a press, under another packet id.
  if (event > BTHOME_EVENT.longTriplePress) return null;

  const button = BUTTONS[events.indexOf(event)];
  return button ? { button, long: event >= BTHOME_EVENT.longPress } : null;
}
