import {
  type CurriculumEntry,
  curriculumEntryId,
  type CurriculumPath,
} from '@clicker/core/rows/curriculum-entry';
import { and, eq, isNull } from 'drizzle-orm';
import { curriculumEntries } from '../../store/school-tables';
import type { Database, Edit, Store } from '../../store/store';
import { readUser } from '../settings/user';

/** The boards that the school has started from nothing. */
export async function readOwnBoards(db: Database): Promise<string[]> {
  return ownBoardsIn(await readEntries(db));
}

export function readEntries(db: Database): Promise<CurriculumEntry[]> {
  return db.select().from(curriculumEntries).where(isNull(curriculumEntries.deletedAt));
}

export function ownBoardsIn(entries: CurriculumEntry[]): string[] {
  return entries.flatMap(({ path }) => (path.length === 1 ? path : []));
}

type Change = Pick<CurriculumEntry, 'path'> & Partial<CurriculumEntry>;

export function changeItem(store: Store, change: Change): Promise<void> {
  return store.edit((edit) => saveChange(store, edit, change));
}

/** Removes something that the school added, with all under it. Anything else can be hidden. */
export function removeItem(store: Store, path: CurriculumPath): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const entries = await readEntries(db);
    const within = entries.filter((entry) =>
      path.every((part, index) => part === entry.path[index]),
    );
    await save(
      'curriculumEntries',
      within.map((entry) => ({ ...entry, deletedAt: store.now() })),
    );
  });
}

export async function startEmptyBoard(store: Store, name: string): Promise<string> {
  await changeItem(store, { path: [name], added: true, name });
  return name;
}

const UNCHANGED = { added: false, name: null, hidden: false, childKeys: [], deletedAt: null };

export async function saveChange(store: Store, { db, save }: Edit, change: Change): Promise<void> {
  const { schoolId } = await readUser(db, store.userId);
  if (!schoolId) throw new Error("Only a school's staff can change its curriculum.");

  const id = curriculumEntryId(schoolId, change.path);
  const [stored] = await db
    .select()
    .from(curriculumEntries)
    .where(and(eq(curriculumEntries.id, id), isNull(curriculumEntries.deletedAt)));
  await save('curriculumEntries', [{ ...UNCHANGED, ...stored, ...change, id, schoolId }]);
}
