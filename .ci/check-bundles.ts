/** Prints the size of each bundle in an `expo export`, and fails if one is too large or holds development code. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;

const MAX_MEGABYTES = 12;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Source maps name each file from the repository's root. */
const ENTRY_POINT = '/phone/index.ts';
const DEVELOPMENT_ONLY = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

const folder = process.argv[2];
if (!folder) throw new Error('Usage: check-bundles.ts EXPORT_FOLDER');

const { fileMetadata } = readJson(join(folder, 'metadata.json')) as ExportMetadata;

for (const platform of PLATFORMS) {
  const bundle = join(folder, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`${bundle}.map does not name ${ENTRY_POINT}, so its paths cannot be checked.`);
  }

  const megabytes = statSync(bundle).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files`);
  if (megabytes > MAX_MEGABYTES) {
    console.error(`The ${platform} bundle must be at most ${MAX_MEGABYTES} MB`);
    process.exitCode = 1;
  }

  for (const source of sources.filter((path) => DEVELOPMENT_ONLY.test(path))) {
    console.error(`The ${platform} bundle must not contain ${source}`);
    process.exitCode = 1;
  }
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}
