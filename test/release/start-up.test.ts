import { basename } from 'node:path';
import { expect, test } from 'vitest';
import { contentLoadedAtStartUp, loadedAtStartUp } from '../../bench/bank/start-up-imports';

test('the app starts without loading the question bank', async () => {
  const loaded = await contentLoadedAtStartUp();

  expect(loaded.map((file) => basename(file))).toEqual(['boards.ts', 'subjects.ts']);
});

test('the app starts without loading Reanimated or MathJax', async () => {
  const loaded = await loadedAtStartUp();

  expect(loaded.filter((name) => /reanimated|mathjax/.test(name))).toEqual([]);
});
