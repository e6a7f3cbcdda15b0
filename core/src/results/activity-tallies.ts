import { groupedBy } from '../grouped';
import type { Attempt } from '../homework/attempt';
import type { ClassTally } from '../rows/class-tally';
import type { Answer } from '../rows/sheet';
import type { Activity, Paper } from './activity';
import { type Attendance, attendanceSumOf, sumOf, type Tally, tallyOf } from './tally';
import { topicsOf } from './topics';

/** One pupil's counts on one topic of one activity, on one day. */
export interface TopicTally extends Tally, Attendance {
  /** A roster entry for class work, and a student for practice. */
  pupilId: string;
  topicId: string | null;
  /** These three are null on a tally that holds no answer. */
  localDate: string | null;
  firstAt: number | null;
  lastAt: number | null;
  /** As `masteryOf` takes them. */
  marks: string;
}

type Given = Pick<Answer, 'correct' | 'answeredAt' | 'localDate'>;

export function activityTallies(activity: Activity): TopicTally[] {
  const topics = topicsOf(activity);
  const topicIdOf = (questionId: string): string | null => topics.get(questionId)?.id ?? null;

  return activity.papers.flatMap((paper) => {
    const [first = topicTally(paper.pupilId, null, 0, []), ...rest] = paperTallies(
      paper,
      topicIdOf,
    );
    if (activity.kind !== 'session') return [first, ...rest];
    // Attendance goes on one of the pupil's tallies, so that adding them up counts it once.
    return [{ ...first, present: Number(!paper.absent), absent: Number(paper.absent) }, ...rest];
  });
}

/** The same counts for the class as a whole, with nothing about any pupil. */
export function classTopicTallies(activity: Activity): ClassTally['topics'] {
  const names = new Map<string | null, string>(
    [...topicsOf(activity).values()].map(({ id, name }) => [id, name]),
  );
  return Array.from(
    groupedBy(activityTallies(activity), ({ topicId }) => topicId),
    ([topicId, own]) => ({
      topicId,
      name: names.get(topicId) ?? null,
      ...sumOf(own),
      ...attendanceSumOf(own),
    }),
  );
}

export function practiceTallies(
  studentId: string,
  answers: readonly (Given & Pick<Answer, 'topicId'>)[],
): TopicTally[] {
  return answerTallies(studentId, answers, ({ topicId }) => topicId);
}

/** Unfinished work keeps a streak going. It has no marks yet, or a coin would give the key away. */
export function attemptTallies(studentId: string, attempt: Attempt): TopicTally[] {
  const topics = topicsOf(attempt);
  const unmarked = attempt.answers.map((answer) => ({ ...answer, correct: null }));
  return answerTallies(studentId, unmarked, ({ questionId }) => topics.get(questionId)?.id ?? null);
}

function paperTallies(
  { pupilId, questionIds, answers }: Paper,
  topicIdOf: (questionId: string) => string | null,
): TopicTally[] {
  const answeredIds = new Set(answers.map(({ questionId }) => questionId));
  const skipped = groupedBy(
    questionIds.filter((id) => !answeredIds.has(id)),
    topicIdOf,
  );
  return [
    ...answerTallies(pupilId, answers, ({ questionId }) => topicIdOf(questionId)),
    ...Array.from(skipped, ([topicId, ids]) => topicTally(pupilId, topicId, ids.length, [])),
  ];
}

function answerTallies<Each extends Given>(
  pupilId: string,
  answers: readonly Each[],
  topicIdOf: (answer: Each) => string | null,
): TopicTally[] {
  const tallies: TopicTally[] = [];
  const inOrder = [...answers].sort((a, b) => a.answeredAt - b.answeredAt);
  for (const [topicId, onTopic] of groupedBy(inOrder, topicIdOf)) {
    for (const onDay of groupedBy(onTopic, (answer) => answer.localDate).values()) {
      tallies.push(topicTally(pupilId, topicId, onDay.length, onDay));
    }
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
    present: 0,
    absent: 0,
    pupilId,
    topicId,
    localDate: answers[0]?.localDate ?? null,
    firstAt: answers[0]?.answeredAt ?? null,
    lastAt: answers.at(-1)?.answeredAt ?? null,
    marks: answers.map(({ correct }) => (correct === null ? '' : Number(correct))).join(''),
  };
}
