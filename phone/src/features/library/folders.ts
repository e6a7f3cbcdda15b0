import { moved } from '@clicker/core/moved';
import type { Folder } from '@clicker/core/rows/folder';
import type { Quiz } from '@clicker/core/rows/quiz';
import { eq, getTableColumns, isNull } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import { folders, placements } from '../../store/library-tables';
import type { Database, Edit, Store } from '../../store/store';
import { readQuizzes } from './quizzes';

export interface FullFolder extends Folder {
  quizzes: Quiz[];
}

export interface Library {
  folders: FullFolder[];
  /** The quizzes that are in no folder, or whose folder has been deleted. */
  loose: Quiz[];
}

export async function readLibrary(db: Database): Promise<Library> {
  const byId = new Map<string | null, FullFolder>(
    (await readFolders(db)).map((folder) => [folder.id, { ...folder, quizzes: [] }]),
  );
  const placed = await db.select().from(placements);
  const folderOf = new Map(placed.map(({ id, folderId }) => [id, byId.get(folderId)]));

  const loose: Quiz[] = [];
  for (const quiz of await readQuizzes(db)) (folderOf.get(quiz.id)?.quizzes ?? loose).push(quiz);
  return { folders: [...byId.values()], loose };
}

export function readFolders(db: Database): Promise<Folder[]> {
  return db
    .select(getTableColumns(folders))
    .from(folders)
    .leftJoin(placements, eq(placements.id, folders.id))
    .where(isNull(folders.deletedAt))
    .orderBy(placements.position, folders.name);
}

export function createFolder(store: Store, name: string): Promise<void> {
  return store.edit(async (edit) => {
    const others = await readFolders(edit.db);
    const folder = { id: store.newId(), ownerId: store.userId, name, deletedAt: null };
    await edit.save('folders', [folder]);
    await writeOrder(edit, [...others, folder]);
  });
}

export function editFolder(
  store: Store,
  changes: Pick<Folder, 'id'> & Partial<Folder>,
): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const folder = firstRow(await db.select().from(folders).where(eq(folders.id, changes.id)));
    await save('folders', [{ ...folder, ...changes }]);
  });
}

/** Its quizzes are not touched. They are then listed outside any folder. */
export function deleteFolder(store: Store, id: string): Promise<void> {
  return editFolder(store, { id, deletedAt: store.now() });
}

export function reorderFolders(store: Store, ordered: Folder[]): Promise<void> {
  return store.edit((edit) => writeOrder(edit, ordered));
}

export function moveFolder(store: Store, { id, by }: { id: string; by: -1 | 1 }): Promise<void> {
  return store.edit(async (edit) => {
    const all = await readFolders(edit.db);
    const folder = all.find((each) => each.id === id);
    if (folder) await writeOrder(edit, moved(all, folder, by));
  });
}

async function writeOrder(
  { db, save }: Edit,
  ordered: Pick<Folder, 'id' | 'ownerId'>[],
): Promise<void> {
  const placed = await db.select().from(placements);
  const positionOf = new Map(placed.map(({ id, position }) => [id, position]));
  const changed = ordered
    .map(({ id, ownerId }, position) => ({
      id,
      ownerId,
      position,
      folderId: null,
      deletedAt: null,
    }))
    .filter(({ id, position }) => positionOf.get(id) !== position);
  await save('placements', changed);
}
