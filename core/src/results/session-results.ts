import type { AskedQuestion } from '../rows/question';
import type { Session } from '../rows/session';
import type { Answer, Sheet } from '../rows/sheet';
import { choicesOf } from './marking';
import { countChoices, sumOf, type Tally, tallyOf } from './tally';

export interface QuestionResult {
  question: AskedQuestion;
  choices: number[];
  counts: Map<number, number>;
  tally: Tally;
}

export interface PupilResult {
  absent: boolean;
  answers: Answer[];
  tally: Tally;
}

export interface SessionResults {
  questions: QuestionResult[];
  /** By enrollment id. */
  pupils: Map<string, PupilResult>;
  tally: Tally;
}

type Part = Pick<Session, 'id' | 'questions' | 'showIdk' | 'exam'>;
type PartSheet = Pick<Sheet, 'activityId' | 'enrollmentId' | 'absent' | 'answers'>;

/** One pupil's sheets taken together, by question id. */
interface Pooled {
  asked: Set<string>;
  answers: Map<string, Answer>;
}

/**
 * Pools a session with the sessions that continued it after an interruption. A question that was
 * asked again counts once, by each pupil's later answer.
 */
export function sessionResults(
  parts: readonly Part[],
  sheets: readonly PartSheet[],
): SessionResults {
  const pooled = poolSheets(parts, sheets);
  const byId = new Map<string, QuestionResult>();
  for (const part of parts) {
    for (const question of part.questions) {
      byId.set(question.id, questionResult(question, part, [...pooled.values()]));
    }
  }
  const questions = [...byId.values()];

  const isExam = parts.some(({ exam }) => exam);
  const pupils = new Map<string, PupilResult>();
  for (const [enrollmentId, own] of pooled) {
    const absent = own.asked.size === 0;
    const answers = [...own.answers.values()];
    // Whoever sat a part of an exam is marked on all of it.
    const asked = isExam && !absent ? questions.length : own.asked.size;
    pupils.set(enrollmentId, { absent, answers, tally: tallyOf(asked, answers) });
  }
  return { questions, pupils, tally: sumOf(questions.map((result) => result.tally)) };
}

export function poolSheets(
  parts: readonly Part[],
  sheets: readonly PartSheet[],
): Map<string, Pooled> {
  const pooled = new Map<string, Pooled>();
  for (const part of parts) {
    for (const sheet of sheets.filter(({ activityId }) => activityId === part.id)) {
      const own: Pooled = pooled.get(sheet.enrollmentId) ?? {
        asked: new Set(),
        answers: new Map(),
      };
      if (!sheet.absent) for (const { id } of part.questions) own.asked.add(id);
      for (const answer of sheet.answers) own.answers.set(answer.questionId, answer);
      pooled.set(sheet.enrollmentId, own);
    }
  }
  return pooled;
}

function questionResult(question: AskedQuestion, part: Part, pupils: Pooled[]): QuestionResult {
  const answers = pupils.flatMap((pupil) => pupil.answers.get(question.id) ?? []);
  const presentCount = pupils.filter(({ asked }) => asked.has(question.id)).length;
  return {
    question,
    choices: choicesOf(question, part),
    counts: countChoices(answers),
    tally: tallyOf(presentCount, answers),
  };
}
