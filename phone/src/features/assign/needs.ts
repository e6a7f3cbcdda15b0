import { groupedBy } from '@clicker/core/grouped';
import { lastingIdOf, type Needs, RESTED_FOR } from '@clicker/core/homework/question-set';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { inArray } from 'drizzle-orm';
import { enrollments } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { readRecentAnswers } from '../homework/recent-answers';
import { readRecentPractice } from '../practice/practice-sheets';
import { historyIdsOf, readTopicRecords } from '../progress/history';

export interface PupilsNeeds extends Needs {
  pupil: Enrollment;
}

/** From each pupil's class work and their own practice, as far as this phone has them. */
export async function readNeeds(
  db: Database,
  pupils: Enrollment[],
  topicIds: string[],
  now: number,
): Promise<PupilsNeeds[]> {
  const knownBy = await readKnownQuestions(db, pupils, now - RESTED_FOR);
  const needs: PupilsNeeds[] = [];
  for (const pupil of pupils) {
    const pupilIds = historyIdsOf(pupil);
    const records = await readTopicRecords(db, pupilIds, topicIds);
    const weakTopicIds = topicIds.filter((id) => records.get(id)?.level === 'weak');
    const known = pupilIds.flatMap((id) => knownBy.get(id) ?? []);
    needs.push({ pupil, weakTopicIds, knownIds: new Set(known.map(({ id }) => id)) });
  }
  return needs;
}

/** The questions that were answered correctly, by roster entry or student. */
async function readKnownQuestions(
  db: Database,
  pupils: Enrollment[],
  since: number,
): Promise<Map<string, { id: string }[]>> {
  const entryIds = pupils.map(({ id }) => id);
  const studentIds = pupils.flatMap(({ studentId }) => studentId ?? []);
  const merged = await db
    .select()
    .from(enrollments)
    .where(inArray(enrollments.mergedIntoId, entryIds));
  const mergedInto = new Map(merged.map(({ id, mergedIntoId }) => [id, mergedIntoId]));

  const known: { pupilId: string; id: string }[] = [];
  const inClass = await readRecentAnswers(db, [...entryIds, ...mergedInto.keys()], since);
  for (const { enrollmentId, question, answer } of inClass) {
    const pupilId = mergedInto.get(enrollmentId) ?? enrollmentId;
    if (answer.correct) known.push({ pupilId, id: lastingIdOf(question) });
  }
  for (const { studentId, answers } of await readRecentPractice(db, studentIds, since)) {
    for (const { correct, answeredAt, bankId } of answers) {
      if (correct && answeredAt >= since) known.push({ pupilId: studentId, id: bankId });
    }
  }
  return groupedBy(known, ({ pupilId }) => pupilId);
}
