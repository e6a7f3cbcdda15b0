import { randomInt } from 'node:crypto';

/** Codes are copied from a blackboard, so there is no 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B. */
const ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';
const LENGTH = 6;

/** Draws `count` different codes, and draws again for those that `findTaken` returns. */
export async function drawJoinCodes(
  count: number,
  findTaken: (codes: string[]) => Promise<(string | null)[]>,
): Promise<string[]> {
  const free = new Set<string>();
  while (free.size < count) {
    const drawn = Array.from({ length: count - free.size }, randomCode);
    const taken = new Set(await findTaken(drawn));
    for (const code of drawn) if (!taken.has(code)) free.add(code);
  }
  return [...free];
}

function randomCode(): string {
  return Array.from({ length: LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}
