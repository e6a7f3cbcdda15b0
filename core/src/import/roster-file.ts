import type { PastedRoster } from '../roster/pasted-roster';

export interface RosterGroup {
  /** The class and section, such as VI-A. Null where the file names none. */
  name: string | null;
  roster: PastedRoster;
}

export declare function readRosterFile(bytes: Uint8Array): { groups: RosterGroup[] };
