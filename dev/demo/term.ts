import { randomUUID } from 'node:crypto';
import { drawQuestions } from '@clicker/content/bank';
import { NCERT_CHAPTERS } from '@clicker/content/curriculum';
import type { Chapter } from '@clicker/core/curriculum/chapter';
import { DAY, MINUTE } from '@clicker/core/durations';
import { randomBelow, seededRandom } from '@clicker/core/random';
import { markAnswers } from '@clicker/core/results/marking';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { Class } from '@clicker/core/rows/class';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Session } from '@clicker/core/rows/session';
import { classSheetId, type Sheet } from '@clicker/core/rows/sheet';
import type { Unstamped } from '@clicker/core/rows/tables';
import { answerAt } from '@clicker/phone/src/features/attempts/attempts';
import dayjs from 'dayjs';

const CHAPTERS_TAUGHT = 6;
const DAYS_PER_CHAPTER = 14;
const QUESTIONS_PER_ACTIVITY = 8;

export interface Term {
  sessions: Unstamped<Session>[];
  assignments: Unstamped<Assignment>[];
  sheets: Unstamped<Sheet>[];
}

/** Twelve weeks up to yesterday: two lessons and homework on each chapter, and work that is still open. */
export function termOf(taught: Unstamped<Class>, enrollmentIds: string[]): Term {
  const chapters = NCERT_CHAPTERS.filter(
    ({ grade, subject }) => grade === taught.grade && subject === taught.subject,
  );
  const term: Term = { sessions: [], assignments: [], sheets: [] };

  for (const [index, chapter] of chapters.slice(0, CHAPTERS_TAUGHT).entries()) {
    const endedDaysAgo = (CHAPTERS_TAUGHT - 1 - index) * DAYS_PER_CHAPTER + 1;
    const first = lessonOn(taught, chapter, endedDaysAgo + 7);
    const second = lessonOn(taught, chapter, endedDaysAgo);
    const homework = homeworkOn(taught, chapter, endedDaysAgo + 4);
    const growth = index / 40;

    term.sessions.push(first, second);
    term.assignments.push(homework);
    for (const id of enrollmentIds) {
      term.sheets.push(attending(sheetOf(first, id, first.startedAt, growth)));
      term.sheets.push(attending(sheetOf(second, id, second.startedAt, growth + 0.1)));
      const handedInAt = Math.round(homework.dueAt + (Math.random() - 0.9) * DAY);
      if (Math.random() < 0.9) term.sheets.push(sheetOf(homework, id, handedInAt, growth + 0.05));
    }
    if (index === CHAPTERS_TAUGHT - 1) {
      spoilFirstKey(second);
      term.assignments.push(homeworkOn(taught, chapter, 1), {
        ...homeworkOn(taught, chapter, 0),
        durationMin: 10,
      });
    }
  }
  return term;
}

function lessonOn(
  { id: classId, teacherId }: Unstamped<Class>,
  chapter: Chapter,
  daysAgo: number,
): Unstamped<Session> {
  const startedAt = dayjs().subtract(daysAgo, 'day').hour(10).minute(15).valueOf();
  return {
    id: randomUUID(),
    classId,
    teacherId,
    quizId: randomUUID(),
    title: chapter.name,
    questions: questionsOn(chapter),
    secondResponse: false,
    showIdk: false,
    exam: null,
    firstSessionId: null,
    startedAt,
    endedAt: startedAt + 15 * MINUTE,
    deletedAt: null,
  };
}

function homeworkOn(
  { id: classId, teacherId }: Unstamped<Class>,
  chapter: Chapter,
  daysAgo: number,
): Unstamped<Assignment> {
  const assigned = dayjs().subtract(daysAgo, 'day');
  return {
    id: randomUUID(),
    classId,
    teacherId,
    quizId: null,
    title: chapter.name,
    durationMin: null,
    marks: null,
    personalised: false,
    questions: questionsOn(chapter),
    assignedAt: assigned.valueOf(),
    dueAt: assigned.add(3, 'day').hour(20).startOf('hour').valueOf(),
    withdrawnAt: null,
    deletedAt: null,
  };
}

function questionsOn({ name: chapterName, subject, topics }: Chapter): AskedQuestion[] {
  const language = subject === 'Hindi' ? 'hi' : 'en';
  const wanted = {
    topicIds: topics.map(({ id }) => id),
    language,
    difficulty: null,
    count: QUESTIONS_PER_ACTIVITY,
  };
  return drawQuestions(wanted, [], Math.random).map((question) => {
    const topicName = topics.find(({ id }) => id === question.topicId)?.name ?? null;
    return { ...NO_DETAILS, ...question, id: randomUUID(), chapterName, topicName };
  });
}

/** A pupil's chance of knowing an answer depends on the pupil, the topic and the time of term. */
function sheetOf(
  { id: activityId, classId, questions }: Pick<Session, 'id' | 'classId' | 'questions'>,
  enrollmentId: string,
  at: number,
  growth: number,
): Unstamped<Sheet> {
  const traitOf = (name: string): number => seededRandom(name)();
  const answers = questions
    .filter(() => Math.random() < 0.95)
    .map(({ id, topicId, options, correctIndex }) => {
      const knows =
        Math.random() < 0.55 * traitOf(enrollmentId) + 0.5 * traitOf(topicId ?? '') + growth - 0.15;
      return answerAt(
        at,
        id,
        knows && correctIndex !== null ? correctIndex : randomBelow(options.length, Math.random),
      );
    });
  const id = classSheetId(activityId, enrollmentId);
  const work = { absent: false, answers: markAnswers(answers, questions), submittedAt: at };
  return { ...work, id, activityId, classId, enrollmentId, deletedAt: null };
}

function attending(sheet: Unstamped<Sheet>): Unstamped<Sheet> {
  return Math.random() < 0.93 ? sheet : { ...sheet, absent: true, answers: [] };
}

/** Gives "check this key" something to find. The server marks the sheets against the wrong key. */
function spoilFirstKey({ questions: [question] }: Unstamped<Session>): void {
  if (question) question.correctIndex = question.correctIndex === 0 ? 1 : 0;
}
