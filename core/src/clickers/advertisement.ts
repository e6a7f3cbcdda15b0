/** One Bluetooth Low Energy broadcast, from any device in range. */
export interface Advertisement {
  /** Android gives the sender's address. iOS hides it, and gives a UUID of that phone's own. */
  deviceId: string;
  /** Keyed by the full service UUID, in lower case. */
  serviceData: Readonly<Record<string, Uint8Array>>;
  /** Starts with the two bytes of the company identifier. */
  manufacturerData: Uint8Array | null;
}

export function isAddress(deviceId: string): boolean {
  return deviceId.includes(':');
}

export function viewOf(data: Uint8Array): DataView {
  return new DataView(data.buffer, data.byteOffset, data.byteLength);
}
