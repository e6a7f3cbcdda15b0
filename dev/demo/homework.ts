import { randomUUID } from 'node:crypto';
import { drawQuestions } from '@clicker/content/bank';
import { NCERT_CHAPTERS } from '@clicker/content/curriculum';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { Class } from '@clicker/core/rows/class';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Unstamped } from '@clicker/core/rows/tables';
import dayjs from 'dayjs';

/** Homework on the class's first chapter, and a timed test on its second. */
export function openAssignments(taught: Unstamped<Class>): Unstamped<Assignment>[] {
  const chapters = NCERT_CHAPTERS.filter(
    ({ grade, subject }) => grade === taught.grade && subject === taught.subject,
  );
  return chapters.slice(0, 2).map(({ name, topics }, index) => {
    const language = taught.subject === 'Hindi' ? 'hi' : 'en';
    const wanted = { topicIds: topics.map(({ id }) => id), language, difficulty: null, count: 5 };
    const drawn = drawQuestions(wanted, [], Math.random);
    return {
      id: randomUUID(),
      classId: taught.id,
      teacherId: taught.teacherId,
      quizId: null,
      title: name,
      durationMin: index === 0 ? null : 10,
      marks: null,
      personalised: false,
      questions: drawn.map((question) => ({ ...NO_DETAILS, ...question, id: randomUUID() })),
      assignedAt: Date.now(),
      dueAt: dayjs()
        .add(index + 2, 'day')
        .hour(20)
        .startOf('hour')
        .valueOf(),
      withdrawnAt: null,
      deletedAt: null,
    };
  });
}
