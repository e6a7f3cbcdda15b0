import { markAnswers } from '@clicker/core/results/marking';
import { NO_DETAILS } from '@clicker/core/rows/question-details';

/**
 * A session with a row of letters for each pupil, in which "-" is no answer. The key of each
 * question is A, unless `details` says otherwise at its index.
 */
export function anActivity(rows: string[], details = []) {
  const questions = [...rows[0]].map((_letter, index) => ({
    ...NO_DETAILS,
    id: `q${index + 1}`,
    stem: `Question ${index + 1}`,
    options: ['a', 'b', 'c'],
    correctIndex: 0,
    ...details[index],
  }));
  const papers = rows.map((row, index) => {
    const given = questions
      .map(({ id }, place) => ({
        questionId: id,
        choice: 'ABC'.indexOf(row[place]),
        answeredAt: place,
        localDate: '2026-03-01',
      }))
      .filter(({ choice }) => choice >= 0);
    const questionIds = questions.map(({ id }) => id);
    return {
      pupilId: `p${index + 1}`,
      absent: false,
      questionIds,
      answers: markAnswers(given, questions),
    };
  });
  return {
    id: 'session',
    kind: 'session',
    classId: 'class',
    title: 'Tables',
    heldAt: 0,
    questions,
    papers,
  };
}
