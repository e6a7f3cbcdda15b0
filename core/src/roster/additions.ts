import { MAX_ROLL_NUMBER, MAX_ROSTER_SIZE, type RosterEntry } from '../rows/enrollment';
import { nameKey } from '../text/name-key';

export interface Additions {
  /** The new pupils in the order given, each with a roll number. Empty when over the limit. */
  added: RosterEntry[];
  alreadyThere: RosterEntry[];
  /** Entries whose roll number belongs to a pupil with another name. */
  clashes: { entry: RosterEntry; holder: RosterEntry }[];
  /** Whether the new pupils would take the class past `MAX_ROSTER_SIZE`. */
  overLimit: boolean;
}

/** What adding `entries` to a class would do. Adding the same entries again adds nobody. */
export function planAdditions(
  roster: readonly RosterEntry[],
  entries: readonly RosterEntry[],
): Additions {
  const holders = byRollNumber(roster);
  const unclaimed = countUnclaimedNames(roster, entries);
  const newcomers: RosterEntry[] = [];
  const alreadyThere: RosterEntry[] = [];
  const clashes: Additions['clashes'] = [];

  for (const entry of entries) {
    const key = nameKey(entry.rosterName);

    if (entry.rollNumber === null) {
      const namesakes = unclaimed.get(key) ?? 0;
      if (namesakes > 0) {
        unclaimed.set(key, namesakes - 1);
        alreadyThere.push(entry);
      } else {
        newcomers.push(entry);
      }
      continue;
    }

    const holder = holders.get(entry.rollNumber);
    if (!holder) {
      holders.set(entry.rollNumber, entry);
      newcomers.push(entry);
    } else if (nameKey(holder.rosterName) === key) {
      alreadyThere.push(entry);
    } else {
      clashes.push({ entry, holder });
    }
  }

  const overLimit = newcomers.length > Math.max(0, MAX_ROSTER_SIZE - roster.length);
  const added = overLimit ? [] : withRollNumbers(newcomers, new Set(holders.keys()));
  return { added, alreadyThere, clashes, overLimit };
}

function byRollNumber(roster: readonly RosterEntry[]): Map<number, RosterEntry> {
  const holders = new Map<number, RosterEntry>();
  for (const pupil of roster) {
    if (pupil.rollNumber !== null) holders.set(pupil.rollNumber, pupil);
  }
  return holders;
}

/** How many pupils a bare name could stand for: those that no numbered entry stands for. */
function countUnclaimedNames(
  roster: readonly RosterEntry[],
  entries: readonly RosterEntry[],
): Map<string, number> {
  const claimed = new Set(entries.filter((entry) => entry.rollNumber !== null).map(rollAndName));
  const counts = new Map<string, number>();
  for (const pupil of roster) {
    if (claimed.has(rollAndName(pupil))) continue;
    const key = nameKey(pupil.rosterName);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function rollAndName({ rollNumber, rosterName }: RosterEntry): string {
  return `${rollNumber ?? ''} ${nameKey(rosterName)}`;
}

/** Numbers on from the highest roll, because a gap may be a pupil who is still to be added. */
function withRollNumbers(
  newcomers: readonly RosterEntry[],
  taken: ReadonlySet<number>,
): RosterEntry[] {
  let latest = Math.max(0, ...taken);

  function nextFree(): number {
    do {
      latest = latest === MAX_ROLL_NUMBER ? 1 : latest + 1;
    } while (taken.has(latest));
    return latest;
  }

  return newcomers.map(({ rosterName, rollNumber }) => ({
    rosterName,
    rollNumber: rollNumber ?? nextFree(),
  }));
}
