import type { Item, Note } from '@clicker/core/rows/note';
import { differenceOf } from '@clicker/core/whiteboard/edits';
import { and, desc, eq, isNull, max, sql } from 'drizzle-orm';
import { notes, noteShapes } from '../../store/classroom-tables';
import type { Database, Edit, Store } from '../../store/store';

export interface ListedNote extends Pick<Note, 'id' | 'title' | 'shareCode'> {
  drawnAt: number;
}

/** Those with the typed words in their title or in a text on them, last drawn on first. */
export async function searchNotes(db: Database, typed: string): Promise<ListedNote[]> {
  const lastDrawn = db
    .select({ at: max(noteShapes.drawnAt) })
    .from(noteShapes)
    .where(eq(noteShapes.noteId, notes.id));
  const drawnAt = sql<number>`coalesce(${lastDrawn}, ${notes.updatedAt})`;
  const all = await db
    .select({ id: notes.id, title: notes.title, shareCode: notes.shareCode, drawnAt })
    .from(notes)
    .where(isNull(notes.deletedAt))
    .orderBy(desc(drawnAt));
  const words = typed.trim().toLowerCase();
  if (words === '') return all;

  const hasWords = (text: string): boolean => text.toLowerCase().includes(words);
  const texts = await db
    .select({ noteId: noteShapes.noteId, text: sql<string>`${noteShapes.shape} ->> 'text'` })
    .from(noteShapes)
    .where(sql`${noteShapes.shape} ->> 'kind' = 'text'`);
  const foundIds = new Set(texts.filter(({ text }) => hasWords(text)).map(({ noteId }) => noteId));
  return all.filter(({ id, title }) => hasWords(title) || foundIds.has(id));
}

/** Null for a board on which nothing has been drawn yet. */
export async function readNote(db: Database, noteId: string): Promise<Note | null> {
  const [note] = await db.select().from(notes).where(eq(notes.id, noteId));
  return note ?? null;
}

/** In the order of drawing. */
export async function readItems(db: Database, noteId: string, limit = -1): Promise<Item[]> {
  const { id, drawnAt, shape } = noteShapes;
  const rows = await db
    .select({ id, drawnAt, shape })
    .from(noteShapes)
    .where(and(eq(noteShapes.noteId, noteId), isNull(noteShapes.deletedAt)))
    .orderBy(drawnAt, id)
    .limit(limit);
  return rows.flatMap((row) => (row.shape ? { ...row, shape: row.shape } : []));
}

interface Changes {
  noteId: string;
  written: Item[];
  erased: Item[];
}

interface SavedBoard {
  noteId: string;
  title: string;
  /** What it held when it was last saved. */
  stored: readonly Item[];
  items: readonly Item[];
}

/** The note itself is made, under this title, with its first shape. */
export function saveBoard(store: Store, board: SavedBoard): Promise<void> {
  return store.edit(async (edit) => {
    const { noteId: id, title, items } = board;
    const note = await readNote(edit.db, id);
    // It may also have been deleted on another device while it was open here.
    if (note?.deletedAt !== null) {
      await edit.save('notes', [
        { id, title, ownerId: store.userId, shareCode: null, ...note, deletedAt: null },
      ]);
    }
    const stored = note?.deletedAt === null ? board.stored : [];
    await saveShapes(store, edit, { noteId: id, ...differenceOf(stored, items) });
  });
}

export function renameNote(
  store: Store,
  { note, title }: { note: Note; title: string },
): Promise<void> {
  return store.edit(({ save }) => save('notes', [{ ...note, title }]));
}

export function deleteNote(store: Store, note: Note): Promise<void> {
  return store.edit(async (edit) => {
    await edit.save('notes', [{ ...note, deletedAt: store.now() }]);
    await saveShapes(store, edit, {
      noteId: note.id,
      written: [],
      erased: await readItems(edit.db, note.id),
    });
  });
}

function saveShapes(
  store: Store,
  { save }: Edit,
  { noteId, written, erased }: Changes,
): Promise<void> {
  const own = { noteId, ownerId: store.userId };
  return save('noteShapes', [
    ...written.map((item) => ({ ...item, ...own, deletedAt: null })),
    ...erased.map((item) => ({ ...item, ...own, shape: null, deletedAt: store.now() })),
  ]);
}
