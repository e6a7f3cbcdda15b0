import { groupedBy } from '../grouped';
import type { Attempt } from '../homework/attempt';
import type { Assignment, AssignmentItem } from '../rows/assignment';
import type { AskedQuestion } from '../rows/question';
import type { Session } from '../rows/session';
import type { Answer, Sheet } from '../rows/sheet';
import { markAnswers } from './marking';
import { poolSheets } from './session-results';
import { type Tally, tallyOf } from './tally';

/** One pupil's counts on one topic of one activity, on one day. */
export interface TopicTally extends Tally {
  /** A roster entry for class work, and a student for practice. */
  pupilId: string;
  topicId: string | null;
  /** These three are null on the tally of the questions that were left unanswered. */
  localDate: string | null;
  firstAt: number | null;
  lastAt: number | null;
  /** As `masteryOf` takes them. */
  marks: string;
}

type Given = Pick<Answer, 'correct' | 'topicId' | 'answeredAt' | 'localDate'>;
type Asked = Pick<AskedQuestion, 'id' | 'topicId'>;

/** `sheets` are the counted ones. An absent pupil gets one tally, with nothing asked. */
export function sessionTallies(parts: readonly Session[], sheets: readonly Sheet[]): TopicTally[] {
  const byId = new Map(parts.flatMap((part) => part.questions).map((each) => [each.id, each]));
  const questions = [...byId.values()];

  return [...poolSheets(parts, sheets)].flatMap(([pupilId, { asked, answers }]) => {
    if (asked.size === 0) return topicTally(pupilId, null, 0, []);
    const skipped = questions.filter(({ id }) => asked.has(id) && !answers.has(id));
    return pupilTallies(pupilId, [...answers.values()], skipped);
  });
}

/** `sheets` are the counted ones. A pupil who has handed nothing in gets no tally. */
export function assignmentTallies(
  assignment: Pick<Assignment, 'questions'>,
  items: readonly Pick<AssignmentItem, 'id' | 'questions'>[],
  sheets: readonly Sheet[],
): TopicTally[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return sheets.flatMap(({ id, enrollmentId, answers }) => {
    const { questions } = itemsById.get(id) ?? assignment;
    const answeredIds = new Set(answers.map(({ questionId }) => questionId));
    const skipped = questions.filter((question) => !answeredIds.has(question.id));
    return pupilTallies(enrollmentId, answers, skipped);
  });
}

/** Unfinished work keeps a streak going. It has no marks yet, or a coin would give the key away. */
export function attemptTallies(studentId: string, { answers, questions }: Attempt): TopicTally[] {
  const unmarked = markAnswers(answers, questions).map((answer) => ({ ...answer, correct: null }));
  return pupilTallies(studentId, unmarked, []);
}

export function pupilTallies(
  pupilId: string,
  answers: readonly Given[],
  skipped: readonly Asked[],
): TopicTally[] {
  const tallies: TopicTally[] = [];
  const inOrder = [...answers].sort((a, b) => a.answeredAt - b.answeredAt);
  for (const [topicId, onTopic] of groupedBy(inOrder, (answer) => answer.topicId)) {
    for (const onDay of groupedBy(onTopic, (answer) => answer.localDate).values()) {
      tallies.push(topicTally(pupilId, topicId, onDay.length, onDay));
    }
  }
  for (const [topicId, onTopic] of groupedBy(skipped, (question) => question.topicId)) {
    tallies.push(topicTally(pupilId, topicId, onTopic.length, []));
  }
  return tallies;
}

function topicTally(
  pupilId: string,
  topicId: string | null,
  asked: number,
  answers: Given[],
): TopicTally {
  return {
    ...tallyOf(asked, answers),
    pupilId,
    topicId,
    localDate: answers[0]?.localDate ?? null,
    firstAt: answers[0]?.answeredAt ?? null,
    lastAt: answers.at(-1)?.answeredAt ?? null,
    marks: answers.map(({ correct }) => (correct === null ? '' : Number(correct))).join(''),
  };
}
