import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import send from '@fastify/send';
import type { Files } from './files';

/** The folder is made when the first file is saved. */
export function folderFiles(folder: string): Files {
  return {
    async save(id, bytes) {
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, id), bytes, { flush: true });
    },

    has: (id) =>
      access(join(folder, id)).then(
        () => true,
        () => false,
      ),

    read: (id) => readFile(join(folder, id)),

    remove: (id) => rm(join(folder, id), { force: true }),

    async serve(id, request) {
      const result = await send(request, id, {
        root: folder,
        contentType: false,
        cacheControl: false,
      });
      if (result.statusCode === 404) return null;
      if (result.type === 'error' && result.statusCode >= 500) throw result.metadata.error;
      return result;
    },
  };
}
