import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { NCERT_CHAPTERS } from '../curriculum';
import type { Problem, Template } from '../generator/template';
import { TEMPLATES } from '../templates/index';
import { TOPICS } from '../topics/index';
import { writtenQuestionsOf } from '../topics/topic';
import { faultsOfProblem, faultsOfQuestion } from './faults';
import { type Guessable, guessingScores, MAX_GUESSING_SCORE } from './guessing';

export const SUBJECTS = [...new Set(NCERT_CHAPTERS.map(({ subject }) => subject))];

export interface Verification {
  checked: number;
  faults: string[];
  /** From 0 to 1, by trick. */
  guessingScores: Record<string, number>;
}

/** Checks a subject's written questions, and those problems of each template that `pick` gives. */
export function verifySubject(
  subject: string,
  pick: (template: Template) => Problem[],
): Verification {
  const chapters = NCERT_CHAPTERS.filter((chapter) => chapter.subject === subject);
  const topicIds = new Set(chapters.flatMap(({ topics }) => topics.map(({ id }) => id)));
  const written = TOPICS.filter(({ id }) => topicIds.has(id)).flatMap(writtenQuestionsOf);
  const faults = written.flatMap((question) =>
    faultsOfQuestion(question).map((fault) => `${question.bankId}: ${fault}`),
  );
  const guessable = written.map(withSizesFromText);

  for (const template of TEMPLATES.filter(({ topicId }) => topicIds.has(topicId))) {
    for (const problem of pick(template)) {
      const { options, correctIndex } = problem.question('en');
      faults.push(...faultsOfProblem(problem));
      guessable.push({ options, correctIndex, sizes: problem.verdicts().map(({ size }) => size) });
    }
  }

  const scores = guessingScores(guessable);
  for (const [trick, score] of Object.entries(scores)) {
    if (score >= MAX_GUESSING_SCORE)
      faults.push(`${subject}: picking "${trick}" scores ${Math.round(100 * score)}%`);
  }
  return { checked: guessable.length, faults, guessingScores: scores };
}

function withSizesFromText({ options, correctIndex }: BankQuestion): Guessable {
  const numbers = options.map((option) => parseFloat(option.replaceAll(',', '')));
  return {
    options,
    correctIndex,
    sizes: numbers.map((number) => (Number.isNaN(number) ? null : number)),
  };
}
