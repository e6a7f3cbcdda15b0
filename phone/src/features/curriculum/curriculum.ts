import { NCERT_CHAPTERS } from '@clicker/content/curriculum';
import type { Chapter } from '@clicker/core/curriculum/chapter';
import { moved, type OutlineItem, outlineUnder } from '@clicker/core/curriculum/outline';
import {
  type CurriculumEntry,
  curriculumEntryId,
  type CurriculumPath,
} from '@clicker/core/rows/curriculum-entry';
import { and, eq, isNull } from 'drizzle-orm';
import { boardChapters } from '../../store/content-tables';
import type { Database, Edit, Store } from '../../store/store';
import { curriculumEntries } from '../../store/tables';
import { readUser } from '../settings/user';

/** Whose chapters a board uses for one grade. */
export type ChapterSource = 'ncert' | 'board' | 'school';

export interface Outline {
  source: ChapterSource;
  /** Hidden ones too. */
  items: OutlineItem[];
}

export async function readOutline(db: Database, parent: CurriculumPath): Promise<Outline> {
  const entries = await readEntries(db);
  const { source, chapters } = await readChapters(db, parent, ownBoardsIn(entries));
  return { source, items: outlineUnder(parent, chapters, entries) };
}

/** The boards that the school has started from nothing. */
export async function readOwnBoards(db: Database): Promise<string[]> {
  return ownBoardsIn(await readEntries(db));
}

function readEntries(db: Database): Promise<CurriculumEntry[]> {
  return db.select().from(curriculumEntries).where(isNull(curriculumEntries.deletedAt));
}

function ownBoardsIn(entries: CurriculumEntry[]): string[] {
  return entries.flatMap(({ path }) => (path.length === 1 ? path : []));
}

async function readChapters(
  db: Database,
  [board = '', grade]: CurriculumPath,
  ownBoards: string[],
): Promise<{ source: ChapterSource; chapters: readonly Chapter[] }> {
  if (ownBoards.includes(board)) return { source: 'school', chapters: [] };

  const [imported] = await db.select().from(boardChapters).where(eq(boardChapters.id, board));
  const chapters = imported?.chapters.filter((chapter) => String(chapter.grade) === grade) ?? [];
  return chapters.length > 0
    ? { source: 'board', chapters }
    : { source: 'ncert', chapters: NCERT_CHAPTERS };
}

type Change = Pick<CurriculumEntry, 'path'> & Partial<CurriculumEntry>;

export function changeItem(store: Store, change: Change): Promise<void> {
  return store.edit((edit) => saveChange(store, edit, change));
}

/** Only for what the school added. Anything else can be hidden. */
export function removeItem(store: Store, path: CurriculumPath): Promise<void> {
  return changeItem(store, { path, deletedAt: store.now() });
}

export async function startEmptyBoard(store: Store, name: string): Promise<string> {
  await changeItem(store, { path: [name], added: true, name });
  return name;
}

export interface Addition {
  parent: CurriculumPath;
  name: string;
  /** Set for a topic from the bank, which brings its questions with it. */
  key?: string;
}

/** Adds at the end of the list. */
export function addItem(
  store: Store,
  { parent, name, key = store.newId() }: Addition,
): Promise<void> {
  return store.edit(async (edit) => {
    const keys = await readKeys(edit.db, parent);
    await saveChange(store, edit, { path: [...parent, key], added: true, name });
    await saveChange(store, edit, { path: parent, childKeys: [...keys, key] });
  });
}

export function moveItem(
  store: Store,
  { parent, key, by }: { parent: CurriculumPath; key: string; by: -1 | 1 },
): Promise<void> {
  return store.edit(async (edit) => {
    const keys = await readKeys(edit.db, parent);
    await saveChange(store, edit, { path: parent, childKeys: moved(keys, key, by) });
  });
}

async function readKeys(db: Database, parent: CurriculumPath): Promise<string[]> {
  return (await readOutline(db, parent)).items.map(({ key }) => key);
}

const UNCHANGED = { added: false, name: null, hidden: false, childKeys: [], deletedAt: null };

async function saveChange(store: Store, { db, save }: Edit, change: Change): Promise<void> {
  const { schoolId } = await readUser(db, store.userId);
  if (!schoolId) throw new Error("Only a school's staff can change its curriculum.");

  const id = curriculumEntryId(schoolId, change.path);
  const [stored] = await db
    .select()
    .from(curriculumEntries)
    .where(and(eq(curriculumEntries.id, id), isNull(curriculumEntries.deletedAt)));
  await save('curriculumEntries', [{ ...UNCHANGED, ...stored, ...change, id, schoolId }]);
}
