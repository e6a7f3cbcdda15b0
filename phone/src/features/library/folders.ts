import type { Folder } from '@clicker/core/rows/folder';
import type { Quiz } from '@clicker/core/rows/quiz';
import { eq, isNull } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import type { Database, Store } from '../../store/store';
import { folders } from '../../store/tables';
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
  const loose: Quiz[] = [];
  for (const quiz of await readQuizzes(db)) (byId.get(quiz.folderId)?.quizzes ?? loose).push(quiz);
  return { folders: [...byId.values()], loose };
}

export function readFolders(db: Database): Promise<Folder[]> {
  return db
    .select()
    .from(folders)
    .where(isNull(folders.deletedAt))
    .orderBy(folders.position, folders.name);
}

export function createFolder(store: Store, name: string): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const position = ((await readFolders(db)).at(-1)?.position ?? 0) + 1;
    await save('folders', [
      { id: store.newId(), ownerId: store.userId, name, position, deletedAt: null },
    ]);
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
  const moved = ordered.flatMap((folder, position) =>
    folder.position === position ? [] : { ...folder, position },
  );
  return store.edit(({ save }) => save('folders', moved));
}
