import { CODE_SHAPES } from '@clicker/core/accounts/codes';
import type { noteEndpoints } from '@clicker/core/api/notes';
import type { Note } from '@clicker/core/rows/note';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import type { Actor } from '../auth/actor';
import { drawCode } from '../codes/codes';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { isOnBoard } from '../pictures/uses';
import type { Services } from '../services';
import { lockScopes } from '../sync/locks';
import { readRow } from '../sync/read-rows';
import { homeScopeOf } from '../sync/scopes';
import { writeRows } from '../sync/write-rows';
import { noteRules, notes, noteShapes } from '../tables/notes';
import { pictures } from '../tables/pictures';

const SHAPES_PER_PAGE = 200;

export function setShared(
  db: Database,
  actor: Actor,
  noteId: string,
  isShared: boolean,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockScopes(transaction, [homeScopeOf(actor)]);
    const note = await readRow(transaction, noteRules, noteId);
    if (note?.deletedAt !== null) throw new HttpError('notFound');
    if (note.ownerId !== actor.id) throw new HttpError('forbidden');

    const shareCode = isShared ? (note.shareCode ?? drawCode(CODE_SHAPES.note)) : null;
    await writeRows<Note>(transaction, notes, homeScopeOf(actor), [{ ...note, shareCode }]);
  });
}

export async function readSharedPage(
  db: Database,
  { code, after }: z.infer<typeof noteEndpoints.open.body>,
): Promise<z.infer<typeof noteEndpoints.open.reply>> {
  const note = await findSharedNote(db, code);
  const { id, drawnAt, shape, noteId, ownerId, deletedAt } = noteShapes;
  const rows = await db
    .select({ id, drawnAt, shape })
    .from(noteShapes)
    .where(
      and(
        eq(ownerId, note.ownerId),
        eq(noteId, note.id),
        isNull(deletedAt),
        after ? gt(id, after) : undefined,
      ),
    )
    .orderBy(id)
    .limit(SHAPES_PER_PAGE);
  return {
    title: note.title,
    items: rows.flatMap((row) => (row.shape ? { ...row, shape: row.shape } : [])),
    next: rows[SHAPES_PER_PAGE - 1]?.id ?? null,
  };
}

export async function readSharedPicture(
  { db, files }: Services,
  { code, pictureId }: z.infer<typeof noteEndpoints.picture.body>,
): Promise<z.infer<typeof noteEndpoints.picture.reply>> {
  const note = await findSharedNote(db, code);
  const [picture] = await db
    .select()
    .from(pictures)
    .where(and(eq(pictures.id, pictureId), eq(pictures.ownerId, note.ownerId), isOnBoard(note.id)));
  if (!picture || !(await files.has(picture.fileId))) return { base64: null };
  return { base64: (await files.read(picture.fileId)).toString('base64') };
}

async function findSharedNote(db: Database, code: string): Promise<Note> {
  const [note] = await db.select().from(notes).where(eq(notes.shareCode, code));
  if (!note) throw new HttpError('wrongCode');
  return note;
}
