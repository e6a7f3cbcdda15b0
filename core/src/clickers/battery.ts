const FULL = 100;
const LOW_BELOW = 20;

/** Null for a byte that is no percentage, which is how a clicker says it does not know. */
export function batteryOf(byte: number): number | null {
  return byte <= FULL ? byte : null;
}

export function isLowBattery(percent: number | null): boolean {
  return percent !== null && percent < LOW_BELOW;
}
