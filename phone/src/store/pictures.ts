import { PICTURE_TYPE } from '@clicker/core/pictures/jpeg';
import { eq } from 'drizzle-orm';
import { pictureBytes, pictures } from './picture-tables';
import type { Database, Store } from './store';

type Picture = typeof pictureBytes.$inferSelect & Pick<typeof pictures.$inferSelect, 'onServer'>;

/** Keeps a JPEG that the user picked, and gives its id. It uploads once a saved row names it. */
export async function savePicture(store: Store, base64: string): Promise<string> {
  const id = store.newId();
  await store.write((db) => insertPicture(db, { id, base64, onServer: 'no' }));
  return id;
}

/** A data URI, or null while the picture has not downloaded. */
export async function readPicture(db: Database, id: string): Promise<string | null> {
  const base64 = await readPictureBase64(db, id);
  return base64 === null ? null : pictureUriOf(base64);
}

export function pictureUriOf(base64: string): string {
  return `data:${PICTURE_TYPE};base64,${base64}`;
}

export async function readPictureBase64(db: Database, id: string): Promise<string | null> {
  const [picture] = await db.select().from(pictureBytes).where(eq(pictureBytes.id, id));
  return picture?.base64 ?? null;
}

export async function insertPicture(
  db: Database,
  { id, base64, onServer }: Picture,
): Promise<void> {
  await db.insert(pictures).values({ id, onServer });
  await db.insert(pictureBytes).values({ id, base64 });
}
