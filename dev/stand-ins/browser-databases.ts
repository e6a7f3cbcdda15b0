import { databases } from '@clicker/phone/src/device/databases';
import type { Databases } from '@clicker/phone/src/device/device';

/** In a browser expo-sqlite has room for six files, so none is spent on a journal. */
export const browserDatabases: Databases = {
  ...databases,
  async open(fileName) {
    const connection = await databases.open(fileName);
    await connection.execute('PRAGMA journal_mode = MEMORY');
    return connection;
  },
};
