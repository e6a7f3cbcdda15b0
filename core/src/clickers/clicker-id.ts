export const ADDRESS_SIZE = 6;
const ID_DIGITS = 6;

/** The id in three bytes that are in printed order. */
export function idFromBytes(bytes: DataView, offset: number): string {
  return printId((bytes.getUint8(offset) << 16) | bytes.getUint16(offset + 1));
}

/** The id is the end of the address as printed, and an address is sent last byte first. */
export function idFromAddress(bytes: DataView, offset: number): string {
  return printId((bytes.getUint8(offset + 2) << 16) | bytes.getUint16(offset, true));
}

/** The last digits of the address that Android gives, or of the UUID that iOS gives. */
export function idFromDeviceId(deviceId: string): string {
  return deviceId.replaceAll(':', '').slice(-ID_DIGITS).toUpperCase();
}

function printId(id: number): string {
  return id.toString(16).padStart(ID_DIGITS, '0').toUpperCase();
}
