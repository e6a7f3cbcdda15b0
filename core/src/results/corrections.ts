import type { Correction } from '../rows/correction';
import type { AskedQuestion } from '../rows/question';
import type { Answer } from '../rows/sheet';
import type { Activity } from './activity';
import { markAnswer } from './marking';
import { sumOf, type Tally, tallyOf } from './tally';

export type CorrectionFields = Pick<
  Correction,
  'activityId' | 'questionId' | 'correctIndex' | 'deletedAt'
>;

/** An activity's questions as they now count: with corrected keys, and without the dropped ones. */
export function correctedQuestions(
  activityId: string,
  questions: readonly AskedQuestion[],
  corrections: readonly CorrectionFields[],
): AskedQuestion[] {
  const own = corrections.filter(
    (each) => each.activityId === activityId && each.deletedAt === null,
  );
  return questions.flatMap((question) => {
    const correction = own.find(({ questionId }) => questionId === question.id);
    if (!correction) return question;
    if (correction.correctIndex === null) return [];
    // These were written for the old key, and would now mislead.
    const explanations = { solution: [], mistakes: [], flashcard: null };
    return { ...question, ...explanations, correctIndex: correction.correctIndex };
  });
}

/** Marks answers against these questions, and leaves out any whose question is not among them. */
export function markerOf(
  questions: readonly AskedQuestion[],
): (answers: readonly Answer[]) => Answer[] {
  const byId = new Map(questions.map((question) => [question.id, question]));
  return (answers) =>
    answers
      .filter(({ questionId }) => byId.has(questionId))
      .map((answer) => markAnswer(answer, byId.get(answer.questionId)));
}

export function correctedActivity(
  activity: Activity,
  corrections: readonly CorrectionFields[],
): Activity {
  const questions = correctedQuestions(activity.id, activity.questions, corrections);
  const keptIds = new Set(questions.map(({ id }) => id));
  const mark = markerOf(questions);
  const papers = activity.papers.map((paper) => ({
    ...paper,
    questionIds: paper.questionIds.filter((id) => keptIds.has(id)),
    answers: mark(paper.answers),
  }));
  return { ...activity, questions, papers };
}

export interface Effect {
  before: Tally;
  after: Tally;
  /** How many pupils' scores would go up, and down. */
  raised: number;
  lowered: number;
}

/** What one more correction would do to an activity, which is given as it was asked. */
export function effectOf(
  correction: CorrectionFields,
  asked: Activity,
  earlier: readonly CorrectionFields[],
): Effect {
  const talliesWith = (corrections: readonly CorrectionFields[]): Tally[] =>
    correctedActivity(asked, corrections).papers.map((paper) =>
      tallyOf(paper.questionIds.length, paper.answers),
    );
  const shareOf = (tally: Tally | undefined): number =>
    tally?.asked ? tally.correct / tally.asked : 0;

  const before = talliesWith(earlier);
  const others = earlier.filter(({ questionId }) => questionId !== correction.questionId);
  const after = talliesWith([...others, correction]);
  const changes = after.map((tally, pupil) => shareOf(tally) - shareOf(before[pupil]));
  return {
    before: sumOf(before),
    after: sumOf(after),
    raised: changes.filter((change) => change > 0).length,
    lowered: changes.filter((change) => change < 0).length,
  };
}
