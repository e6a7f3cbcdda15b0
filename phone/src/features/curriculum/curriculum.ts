import { BOARDS } from '@clicker/content/boards';
import { NCERT_CHAPTERS } from '@clicker/content/curriculum';
import type { Chapter } from '@clicker/core/curriculum/chapter';
import { type OutlineItem, outlineUnder } from '@clicker/core/curriculum/outline';
import type { CurriculumPath } from '@clicker/core/rows/curriculum-entry';
import { moved } from '@clicker/core/moved';
import { eq } from 'drizzle-orm';
import { boardChapters } from '../../store/content-tables';
import type { Database, Store } from '../../store/store';
import { ownBoardsIn, readEntries, saveChange } from './entries';

/** Whose chapters a list is made from. */
export type ChapterSource = 'ncert' | 'board' | 'mixed' | 'school';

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

export async function readChapters(
  db: Database,
  [board = '', grade, subject = '']: CurriculumPath,
  ownBoards: string[],
): Promise<{ source: ChapterSource; chapters: readonly Chapter[] }> {
  if (ownBoards.includes(board)) return { source: 'school', chapters: [] };

  const [imported] = await db.select().from(boardChapters).where(eq(boardChapters.id, board));
  const chapters = imported?.chapters.filter((chapter) => String(chapter.grade) === grade) ?? [];
  if (chapters.length === 0) return { source: 'ncert', chapters: NCERT_CHAPTERS };

  // An Indian board keeps NCERT's chapters for the subjects that have not been imported.
  const subjects = new Set(chapters.map((chapter) => chapter.subject));
  const isIndian = BOARDS.some(({ code }) => code === board);
  if (!isIndian || subjects.has(subject)) return { source: 'board', chapters };
  const borrowed = NCERT_CHAPTERS.filter((chapter) => !subjects.has(chapter.subject));
  return { source: subject === '' ? 'mixed' : 'ncert', chapters: [...chapters, ...borrowed] };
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
    const path = [...parent, key];
    if (keys.includes(key)) {
      await saveChange(store, edit, { path, hidden: false });
      return;
    }
    await saveChange(store, edit, { path, added: true, name });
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
