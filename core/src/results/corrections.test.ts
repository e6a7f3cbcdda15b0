import { expect, test } from 'vitest';
import { anActivity } from '../../../test/support/activity';
import { correctedActivity, effectOf } from './corrections';

const asked = anActivity(['BA', 'BA', 'AA'], [{ solution: ['So it is A.'] }]);
const keyIs = (correctIndex) => ({
  activityId: 'session',
  questionId: 'q1',
  correctIndex,
  deletedAt: null,
});

test('a corrected key marks the answers again', () => {
  const { papers } = correctedActivity(asked, [keyIs(1)]);

  expect(papers.map(({ answers }) => answers[0].correct)).toEqual([true, true, false]);
});

test('a corrected question loses the solution that led to its old key', () => {
  expect(correctedActivity(asked, [keyIs(1)]).questions[0].solution).toEqual([]);
});

test('a dropped question counts as never asked', () => {
  const [paper] = correctedActivity(asked, [keyIs(null)]).papers;

  expect(paper).toMatchObject({ questionIds: ['q2'], answers: [{ questionId: 'q2' }] });
});

test('a correction to the same question in another session changes nothing', () => {
  expect(correctedActivity(asked, [{ ...keyIs(1), activityId: 'other' }])).toEqual(asked);
});

test('the preview counts whose scores would move', () => {
  expect(effectOf(keyIs(1), asked, [])).toMatchObject({ raised: 2, lowered: 1 });
});

test('the preview of an undoing counts them the other way', () => {
  const undoing = { ...keyIs(0), deletedAt: 1 };

  expect(effectOf(undoing, asked, [keyIs(1)])).toMatchObject({ raised: 1, lowered: 2 });
});
