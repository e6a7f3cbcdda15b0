import { contentEndpoints } from '@clicker/core/api/content';
import { importedQuestions } from '@clicker/server/tables/imported-questions';
import { afterAll, expect, test } from 'vitest';
import { downloadPages } from '../support/content-team';
import { anAskedQuestion, several } from '../support/rows';
import { outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
const teacher = await signUpTeacher(server);
afterAll(server.stop);

async function store(count, topicId, changes = {}) {
  const details = { topicId, language: 'en', difficulty: 'easy', ...changes };
  const rows = several(count, () => ({
    ...anAskedQuestion(),
    ...details,
    bankId: crypto.randomUUID(),
  }));
  await server.db.insert(importedQuestions).values(rows);
  return rows.map(({ bankId }) => bankId);
}

test("a chapter's pages hold each of its questions once", async () => {
  const ids = [...(await store(230, 'halves')), ...(await store(70, 'thirds'))];
  await store(50, 'of another chapter');

  const pages = await downloadPages(teacher, ['thirds', 'halves', 'thirds']);

  expect(
    pages
      .flat()
      .map(({ bankId }) => bankId)
      .sort(),
  ).toEqual(ids.sort());
});

test('a page of long questions fits in 10 seconds at 50 kbit/s', async () => {
  await store(60, 'long', { stem: 'क'.repeat(1000) });

  const pages = await downloadPages(teacher, ['long']);

  const bits = pages.map((page) => 8 * Buffer.byteLength(JSON.stringify(page)));
  expect(Math.max(...bits)).toBeLessThan(10 * 50_000);
});

test('questions that are each longer than a page still come', async () => {
  const text = 'क'.repeat(1000);
  const flashcard = { front: text.slice(0, 300), back: text.slice(0, 500) };
  await store(2, 'longest', { stem: text, solution: several(12, () => text), flashcard });

  const pages = await downloadPages(teacher, ['longest']);

  expect(pages.map((page) => page.length)).toEqual([1, 1]);
});

test('a place that no page gave is refused', async () => {
  const asking = teacher.call(contentEndpoints.questions, { topicIds: ['halves'], after: '\0' });

  expect(await outcomeOf(asking)).toBe('invalidRequest');
});
