import type { Enrollment } from '../rows/enrollment';
import type { KitClicker } from '../rows/kit';

export interface Pairing {
  clickerId: string;
  enrollmentId: string;
}

type Pupil = Pick<Enrollment, 'id' | 'rollNumber' | 'clickerId'>;

/**
 * Who holds each clicker, as enrollment ids by clicker id. Clicker N goes to roll number N, unless
 * the teacher has mapped it by hand, or has handed it out as a spare. Nobody holds two.
 */
export function clickerHolders(
  kit: readonly KitClicker[],
  roster: readonly Pupil[],
  spares: readonly Pairing[] = [],
): Map<string, string> {
  const holders = new Map<string, string>();
  const lastGiven = new Map<string, string>();

  function give(clickerId: string | null | undefined, enrollmentId: string): void {
    if (!clickerId) return;
    const previous = lastGiven.get(enrollmentId);
    if (previous && holders.get(previous) === enrollmentId) holders.delete(previous);
    holders.set(clickerId, enrollmentId);
    lastGiven.set(enrollmentId, clickerId);
  }

  const byNumber = new Map<number | null, string>(kit.map((each) => [each.number, each.clickerId]));
  for (const pupil of roster) give(byNumber.get(pupil.rollNumber), pupil.id);
  for (const pupil of roster) give(pupil.clickerId, pupil.id);
  for (const spare of spares) give(spare.clickerId, spare.enrollmentId);
  return holders;
}
