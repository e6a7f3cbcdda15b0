import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import server from '../../server/package.json';

async function filesImportedBy(entryPoint) {
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(new URL('../..', import.meta.url)),
    entryPoints: [entryPoint],
    // Workspaces are followed to their files. Other packages cannot import ours.
    external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@clicker/')),
    bundle: true,
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
  });
  return Object.keys(metafile.inputs);
}

test.each(['server/main.ts', 'server/content.ts'])(
  '%s imports nothing from dev, test or phone',
  async (entryPoint) => {
    const files = await filesImportedBy(entryPoint);

    expect(files.filter((path) => /^(dev|test|phone)\//.test(path))).toEqual([]);
  },
);
