import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Databases, SqlConnection } from '@clicker/phone/src/device/device';
import Sqlite from 'libsql';

/** Real SQLite files in `folder`, for running the phone's code under Node. */
export function nodeDatabases(folder: string): Databases {
  return {
    open: (fileName) => later(() => connect(new Sqlite(join(folder, fileName)))),
    remove: (fileName) => rm(join(folder, fileName)),
  };
}

function connect(database: Sqlite.Database): SqlConnection {
  return {
    execute: (script) =>
      later(() => {
        database.exec(script);
      }),
    query: (sql, parameters) =>
      later(() => {
        const statement = database.prepare(sql);
        if (statement.columns().length > 0) return statement.raw().all(parameters) as unknown[][];
        statement.run(parameters);
        return [];
      }),
    close: () =>
      later(() => {
        database.close();
      }),
  };
}

/** libsql blocks and throws, where the phone's driver resolves and rejects. */
function later<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}
