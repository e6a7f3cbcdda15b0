import { createHash } from 'node:crypto';
import { seededRandom } from '@clicker/core/random';
import { expect, test } from 'vitest';
import { TEMPLATES } from '../templates/index';
import { sampleOf } from './problems';
import { SUBJECTS, verifySubject } from './verify';

test.each(SUBJECTS)('a sample of %s has right keys that no trick finds', (subject) => {
  const random = seededRandom(process.env.SEED ?? '1');

  const { faults } = verifySubject(subject, (template) => sampleOf(template, 40, random));

  expect(faults).toEqual([]);
});

test('no two templates share an id', () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
});

// If a line changes, ids that are stored in quizzes and reports now mean other questions.
test('an id gives the question that it always has', async () => {
  const lines = TEMPLATES.map((template) => {
    const asked = sampleOf(template, 10, seededRandom(template.id))
      .map((problem) => problem.question('en'))
      .map(({ bankId, stem, figure, options, correctIndex }) => [
        bankId,
        stem,
        figure,
        options,
        correctIndex,
      ]);
    return `${template.id} ${createHash('sha256').update(JSON.stringify(asked)).digest('hex').slice(0, 8)}\n`;
  });

  await expect(lines.sort().join('')).toMatchFileSnapshot('fingerprints.txt');
});
