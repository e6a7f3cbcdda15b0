import { CODE_SHAPES } from '@clicker/core/accounts/codes';
import { drawCode } from '../codes/codes';

/** Draws `count` different codes, and draws again for those that `findTaken` returns. */
export async function drawJoinCodes(
  count: number,
  findTaken: (codes: string[]) => Promise<(string | null)[]>,
): Promise<string[]> {
  const free = new Set<string>();
  while (free.size < count) {
    const drawn = Array.from({ length: count - free.size }, () => drawCode(CODE_SHAPES.class));
    const taken = new Set(await findTaken(drawn));
    for (const code of drawn) if (!taken.has(code)) free.add(code);
  }
  return [...free];
}
