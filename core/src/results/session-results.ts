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

type Part = Pick<Session, 'id' | 'questions' | 'showIdk'>;
type PartSheet = Pick<Sheet, 'activityId' | 'enrollmentId' | 'absent' | 'answers'>;

/** Pools a session with the sessions that continued it after an interruption. */
export function sessionResults(
  parts: readonly Part[],
  sheets: readonly PartSheet[],
): SessionResults {
  const questions: QuestionResult[] = [];
  const pupils = new Map<string, PupilResult>();

  for (const part of parts) {
    const partSheets = sheets.filter((sheet) => sheet.activityId === part.id);
    questions.push(...questionResults(part, partSheets));
    for (const sheet of partSheets) {
      pupils.set(sheet.enrollmentId, withSheet(pupils.get(sheet.enrollmentId), sheet, part));
    }
  }
  return { questions, pupils, tally: sumOf(questions.map((result) => result.tally)) };
}

function questionResults(part: Part, sheets: readonly PartSheet[]): QuestionResult[] {
  const presentCount = sheets.filter((sheet) => !sheet.absent).length;
  const answersByQuestion = new Map<string, Answer[]>(part.questions.map(({ id }) => [id, []]));
  for (const answer of sheets.flatMap((sheet) => sheet.answers)) {
    answersByQuestion.get(answer.questionId)?.push(answer);
  }

  return part.questions.map((question) => {
    const answers = answersByQuestion.get(question.id) ?? [];
    return {
      question,
      choices: choicesOf(question, part),
      counts: countChoices(answers),
      tally: tallyOf(presentCount, answers),
    };
  });
}

function withSheet(earlier: PupilResult | undefined, sheet: PartSheet, part: Part): PupilResult {
  const answers = [...(earlier?.answers ?? []), ...sheet.answers];
  const asked = (earlier?.tally.asked ?? 0) + (sheet.absent ? 0 : part.questions.length);
  return {
    absent: sheet.absent && (earlier?.absent ?? true),
    answers,
    tally: tallyOf(asked, answers),
  };
}
