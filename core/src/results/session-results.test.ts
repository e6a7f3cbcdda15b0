import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sessionResults } from './session-results';
import { sumOf } from './tally';

const question = (id) => ({ id, options: ['Yes', 'No'], correctIndex: 0 });
const answer = (questionId, choice) => ({ questionId, choice, correct: choice === 0 });
const first = { id: 'first', questions: [question('q1'), question('q2')], showIdk: true };
const rest = { id: 'rest', questions: [question('q3')], showIdk: true };

function sheet(activityId, enrollmentId, answers) {
  return {
    activityId,
    enrollmentId,
    absent: answers === 'absent',
    answers: answers === 'absent' ? [] : answers,
  };
}

test('an absent pupil is asked nothing', () => {
  const results = sessionResults([first], [sheet('first', 'asha', 'absent')]);

  expect(results.tally.asked).toBe(0);
});

test('a silent pupil is asked every question', () => {
  const results = sessionResults([first], [sheet('first', 'asha', [])]);

  expect(results.tally).toMatchObject({ asked: 2, answered: 0 });
});

test('marks from before an interruption pool with those after it', () => {
  const results = sessionResults(
    [first, rest],
    [sheet('first', 'asha', [answer('q1', 0)]), sheet('rest', 'asha', [answer('q3', 1)])],
  );

  expect(results.pupils.get('asha').tally).toEqual({
    asked: 3,
    answered: 2,
    marked: 2,
    correct: 1,
  });
});

test('a pupil who came for the second part is not absent', () => {
  const results = sessionResults(
    [first, rest],
    [sheet('first', 'asha', 'absent'), sheet('rest', 'asha', [])],
  );

  expect(results.pupils.get('asha').absent).toBe(false);
});

test('a pupil who sat a part of an exam is marked on all of it', () => {
  const exam = { durationMin: 10, marks: 30 };

  const results = sessionResults(
    [
      { ...first, exam },
      { ...rest, exam },
    ],
    [sheet('first', 'asha', 'absent'), sheet('rest', 'asha', [answer('q3', 0)])],
  );

  expect(results.pupils.get('asha').tally).toMatchObject({ asked: 3, correct: 1 });
});

test('a question that was asked again counts once, by the later answer', () => {
  const again = { ...rest, questions: [question('q2')] };

  const results = sessionResults(
    [first, again],
    [sheet('first', 'asha', [answer('q2', 1)]), sheet('rest', 'asha', [answer('q2', 0)])],
  );

  expect(results.tally).toEqual({ asked: 2, answered: 1, marked: 1, correct: 1 });
});

test('counting by pupil agrees with counting by question', () => {
  const work = fc.oneof(
    fc.constant('absent'),
    fc
      .array(fc.constantFrom(-1, 0, 1), { maxLength: 2 })
      .map((choices) => choices.map((choice, index) => answer(`q${index + 1}`, choice))),
  );

  fc.assert(
    fc.property(fc.array(work), (works) => {
      const sheets = works.map((answers, index) => sheet('first', `pupil ${index}`, answers));

      const { pupils, tally } = sessionResults([first], sheets);

      expect(sumOf([...pupils.values()].map((pupil) => pupil.tally))).toEqual(tally);
    }),
  );
});
