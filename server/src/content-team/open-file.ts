import { readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import type { FileBytes } from '@clicker/core/spreadsheets/file-bytes';
import { ContentError } from './content-error';

export interface OpenFile extends FileBytes {
  stream: () => Readable;
}

/** Keeps a file that was named on the command line open while it is used. */
export async function withFile<Result>(
  path: string,
  use: (file: OpenFile) => Result | Promise<Result>,
): Promise<Result> {
  // npm runs a script in the project's root, and says in INIT_CWD where it was itself run.
  const handle = await open(resolve(process.env.INIT_CWD ?? '', path)).catch((cause: unknown) => {
    throw new ContentError(`"${path}" does not exist, or may not be read.`, { cause });
  });
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new ContentError(`"${path}" is not a file.`);
    return await use({
      length: stats.size,
      slice(start, end) {
        const bytes = new Uint8Array(end - start);
        return bytes.subarray(0, readSync(handle.fd, bytes, { position: start }));
      },
      stream: () => handle.createReadStream({ start: 0 }),
    });
  } finally {
    await handle.close();
  }
}
