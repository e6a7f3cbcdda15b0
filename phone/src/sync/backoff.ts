import { MINUTE } from '@clicker/core/durations';

const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 5 * MINUTE;

/**
 * How long to wait after `failures` failures in a row. `random`, from 0 to 1, takes off up to half,
 * so that phones which lost the server together do not all come back together.
 */
export function backoffDelay(failures: number, random: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
  return delay * (1 - random / 2);
}
