import { seededRandom } from '@clicker/core/random';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { identityOf } from './audit/problems';
import { builtInQuestion, drawQuestions, languagesOn } from './bank';
import { NCERT_CHAPTERS } from './curriculum';

function wantedFrom(chapter, changes = {}) {
  const topicIds = chapter.topics.map(({ id }) => id);
  return { topicIds, language: languagesOn(topicIds)[0], difficulty: null, count: 10, ...changes };
}

const draw = (wanted, downloaded = []) =>
  drawQuestions(wanted, downloaded, seededRandom(JSON.stringify(wanted)));
const chaptersOf = (subject) => NCERT_CHAPTERS.filter((chapter) => chapter.subject === subject);

describe('from any chapter', () => {
  const anyWanted = fc
    .tuple(
      fc.constantFrom(...NCERT_CHAPTERS),
      fc.record({
        difficulty: fc.constantFrom(...DIFFICULTIES),
        count: fc.integer({ min: 1, max: 50 }),
      }),
    )
    .map(([chapter, changes]) => wantedFrom(chapter, changes));

  test('no question is drawn twice', () => {
    fc.assert(
      fc.property(anyWanted, (wanted) => {
        const drawn = draw(wanted);

        expect(new Set(drawn.map(identityOf)).size).toBe(drawn.length);
      }),
    );
  });

  test('every question is as hard as was asked', () => {
    fc.assert(
      fc.property(anyWanted, (wanted) => {
        expect(draw(wanted).filter(({ difficulty }) => difficulty !== wanted.difficulty)).toEqual(
          [],
        );
      }),
    );
  });

  test("a question's id gives the question back", () => {
    fc.assert(
      fc.property(anyWanted, (wanted) => {
        const drawn = draw(wanted);

        expect(drawn.map(({ bankId }) => builtInQuestion(bankId))).toEqual(drawn);
      }),
    );
  });
});

test.each(['en', 'hi'])('every mathematics chapter fills a quiz of 50 in %s', (language) => {
  const short = chaptersOf('Mathematics').filter(
    (chapter) => draw(wantedFrom(chapter, { language, count: 50 })).length < 50,
  );

  expect(short).toEqual([]);
});

test.each(DIFFICULTIES)('every chapter has %s questions', (difficulty) => {
  const without = NCERT_CHAPTERS.filter(
    (chapter) => draw(wantedFrom(chapter, { difficulty, count: 1 })).length === 0,
  );

  expect(without.map(({ id }) => id)).toEqual([]);
});

test.each(DIFFICULTIES)('every mathematics chapter fills a %s quiz of 10', (difficulty) => {
  const short = chaptersOf('Mathematics').filter(
    (chapter) => draw(wantedFrom(chapter, { difficulty })).length < 10,
  );

  expect(short.map(({ id }) => id)).toEqual([]);
});

test("a quiz covers each of its chapter's topics", () => {
  const wanted = wantedFrom(chaptersOf('English')[0], { count: 4 });

  expect(
    draw(wanted)
      .map(({ topicId }) => topicId)
      .sort(),
  ).toEqual([...wanted.topicIds].sort());
});

test('a topic that an operator added gives its downloaded questions', () => {
  const downloaded = [{ topicId: 'local-rivers', language: 'kn', difficulty: 'easy' }];

  expect(
    draw({ topicIds: ['local-rivers'], language: 'kn', difficulty: null, count: 5 }, downloaded),
  ).toEqual(downloaded);
});

test.each(['', 'read-the-clock.-1.en', 'read-the-clock.99999.en', 'read-the-clock.1.xx'])(
  '%j is no id',
  (bankId) => {
    expect(builtInQuestion(bankId)).toBeUndefined();
  },
);
