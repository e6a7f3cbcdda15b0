import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import server from '../../server/package.json';

test('the production server imports nothing from dev, test or phone', async () => {
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(new URL('../..', import.meta.url)),
    entryPoints: ['server/main.ts'],
    // Workspaces are followed to their files. Other packages cannot import ours.
    external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@clicker/')),
    bundle: true,
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
  });

  const strays = Object.keys(metafile.inputs).filter((path) => /^(dev|test|phone)\//.test(path));

  expect(strays).toEqual([]);
});
