import { configSchema, readEnvironment } from '../config';
import { connect } from '../database/connect';
import { folderFiles } from '../files/folder-files';
import type { Services } from '../services';

export type Storage = Pick<Services, 'db' | 'files'>;

/** Opens the database and the files that the server's own settings name. */
export async function withStorage(use: (storage: Storage) => Promise<void>): Promise<void> {
  const config = readEnvironment(configSchema.pick({ DATABASE_URL: true, FILES_FOLDER: true }));
  const { db, close } = await connect(config.DATABASE_URL);
  try {
    await use({ db, files: folderFiles(config.FILES_FOLDER) });
  } finally {
    await close();
  }
}
