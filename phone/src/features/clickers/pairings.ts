import { numberInKit } from '@clicker/core/clickers/kit';
import { clickerHolders, type Pairing } from '@clicker/core/clickers/pairing';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { firstRow } from '../../store/first-row';
import type { Database, Store } from '../../store/store';
import { readPupil, readPupils } from '../roster/roster';
import { readKit } from './kit';

export interface PairedPupil extends Enrollment {
  /** The clicker that answers for this pupil. Its number is null when it is not in the kit. */
  held: { clickerId: string; number: number | null } | null;
}

export async function readPairedPupils(db: Database, classId: string): Promise<PairedPupil[]> {
  const kit = await readKit(db);
  const roster = await readPupils(db, classId);
  const held = new Map<string, PairedPupil['held']>();
  for (const [clickerId, enrollmentId] of clickerHolders(kit, roster)) {
    held.set(enrollmentId, { clickerId, number: numberInKit(kit, clickerId) });
  }
  return roster.map((pupil) => ({ ...pupil, held: held.get(pupil.id) ?? null }));
}

export interface PupilInClass {
  pupil: PairedPupil;
  classmates: PairedPupil[];
}

export async function readPupilInClass(db: Database, enrollmentId: string): Promise<PupilInClass> {
  const { classId } = await readPupil(db, enrollmentId);
  const pupils = await readPairedPupils(db, classId);
  return {
    pupil: firstRow(pupils.filter(({ id }) => id === enrollmentId)),
    classmates: pupils.filter(({ id }) => id !== enrollmentId),
  };
}

/** Maps a clicker to a pupil by hand, taking it from any classmate it was mapped to. */
export function pairClicker(store: Store, { clickerId, enrollmentId }: Pairing): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const pupil = await readPupil(db, enrollmentId);
    const previousHolders = (await readPupils(db, pupil.classId))
      .filter((classmate) => classmate.clickerId === clickerId && classmate.id !== pupil.id)
      .map((classmate) => ({ ...classmate, clickerId: null }));
    await save('enrollments', [...previousHolders, { ...pupil, clickerId }]);
  });
}
