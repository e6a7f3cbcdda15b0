import { viewOf } from './advertisement';
import { ADDRESS_SIZE, idFromAddress } from './clicker-id';

const COMPANY = [0xa9, 0x0b];
const FLAGS_BLOCK = 0x01;
const ADDRESS_BLOCK = 0x0a;
const MODEL_BLOCK = 0x0b;

const BLOCK_SIZES = new Map([
  [FLAGS_BLOCK, 2],
  [ADDRESS_BLOCK, ADDRESS_SIZE],
  [MODEL_BLOCK, 2],
]);

/** Shelly repeats its address in its manufacturer data, where iOS does not hide it. */
export function idFromShellyData(manufacturerData: Uint8Array): string | null {
  if (manufacturerData[0] !== COMPANY[0] || manufacturerData[1] !== COMPANY[1]) return null;

  const bytes = viewOf(manufacturerData);
  let offset = COMPANY.length;
  while (offset < bytes.byteLength) {
    const block = bytes.getUint8(offset);
    const size = BLOCK_SIZES.get(block);
    if (size === undefined || offset + 1 + size > bytes.byteLength) return null;
    if (block === ADDRESS_BLOCK) return idFromAddress(bytes, offset + 1);
    offset += 1 + size;
  }
  return null;
}
