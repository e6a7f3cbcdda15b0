import { groupedBy } from '../grouped';
import type { Activity } from '../results/activity';
import { accuracyOf, countChoices, type Tally, tallyOf } from '../results/tally';
import type { AskedQuestion } from '../rows/question';
import type { Answer } from '../rows/sheet';
import { itemStatistics } from './item-statistics';

/** With fewer answers than this, any pattern could be chance. */
export const ANSWERS_TO_JUDGE = 15;

const TOO_EASY_FROM = 90;
const TOO_HARD_BELOW = 30;

/** The usual cut for the upper group in item analysis. */
const STRONGEST_SHARE = 0.27;
const OTHER_QUESTIONS_TO_RANK = 4;

/** In a small class, a smaller lead of an option over the key is often chance. */
const LEAD_TO_DOUBT = 7;

/** Where pupils cannot be ranked, this share of the whole class has to agree. */
const CLASS_SHARE_TO_DOUBT = 0.8;

export type Finding =
  { kind: 'tooEasy' | 'tooHard' } | { kind: 'checkKey' | 'unpicked'; option: number };

export interface Response extends Answer {
  pupilId: string;
  /** The pupil's share right on their other questions. Null when those are too few to rank by. */
  strength: number | null;
}

export interface QuestionAnalysis {
  question: AskedQuestion;
  responses: Response[];
  tally: Tally;
  findings: Finding[];
}

type Marked = Pick<Activity, 'questions' | 'papers'>;

export function analyseQuestions({ questions, papers }: Marked): QuestionAnalysis[] {
  const askings = groupedBy(
    papers.flatMap(({ questionIds }) => questionIds),
    (id) => id,
  );
  const all = papers.flatMap(({ pupilId, questionIds, answers }) => {
    const others = questionIds.length - 1;
    const { correct } = tallyOf(questionIds.length, answers);
    return answers.map((answer): Response => {
      const strength =
        others < OTHER_QUESTIONS_TO_RANK ? null : (correct - Number(answer.correct)) / others;
      return { ...answer, pupilId, strength };
    });
  });
  const byQuestion = groupedBy(all, ({ questionId }) => questionId);

  return questions.map((question) => {
    const responses = byQuestion.get(question.id) ?? [];
    const tally = tallyOf(askings.get(question.id)?.length ?? 0, responses);
    return { question, responses, tally, findings: findingsOn(question, responses, tally) };
  });
}

function findingsOn(question: AskedQuestion, responses: Response[], tally: Tally): Finding[] {
  const accuracy = accuracyOf(tally);
  if (accuracy === null || responses.length < ANSWERS_TO_JUDGE) return [];

  const rival = rivalToKey(question, responses);
  if (rival !== undefined) return [{ kind: 'checkKey', option: rival }];
  if (accuracy >= TOO_EASY_FROM) return [{ kind: 'tooEasy' }];

  const counts = countChoices(responses);
  const unpicked = wrongOptionsOf(question)
    .filter((option) => !counts.has(option))
    .map((option): Finding => ({ kind: 'unpicked', option }));
  return accuracy < TOO_HARD_BELOW ? [{ kind: 'tooHard' }, ...unpicked] : unpicked;
}

/** An option that most of the strongest pupils chose, and far more than chose the key. */
function rivalToKey(question: AskedQuestion, responses: Response[]): number | undefined {
  const strengths = responses.flatMap(({ strength }) => strength ?? []).sort((a, b) => b - a);
  const cut = strengths[Math.ceil(strengths.length * STRONGEST_SHARE) - 1];
  if (!cut || strengths.length < ANSWERS_TO_JUDGE) {
    const all = countChoices(responses);
    return wrongOptionsOf(question).find(
      (option) => (all.get(option) ?? 0) >= CLASS_SHARE_TO_DOUBT * responses.length,
    );
  }

  const strongest = responses.filter(({ strength }) => strength !== null && strength >= cut);
  const counts = countChoices(strongest);
  const forKey = strongest.filter(({ correct }) => correct).length;
  return wrongOptionsOf(question).find((option) => {
    const count = counts.get(option) ?? 0;
    return count > strongest.length / 2 && count >= Math.max(2 * forKey, forKey + LEAD_TO_DOUBT);
  });
}

function wrongOptionsOf({ options, correctIndex }: AskedQuestion): number[] {
  return [...options.keys()].filter((option) => option !== correctIndex);
}

/** KR-20, from the pupils who were asked everything. Null when they are too few. */
export function reliabilityOf({ questions, papers }: Marked): number | null {
  const whole = papers.filter(({ questionIds }) => questionIds.length === questions.length);
  if (whole.length < ANSWERS_TO_JUDGE) return null;

  const rows = whole.map(({ answers }) => {
    const rightIds = new Set(
      answers.filter(({ correct }) => correct).map(({ questionId }) => questionId),
    );
    return questions.map(({ id }) => rightIds.has(id));
  });
  return itemStatistics(rows).reliability;
}
