import { NCERT_CHAPTERS } from '../curriculum';
import { sum } from '../maths/numbers';
import { TEMPLATES } from '../templates/index';
import { TOPICS } from '../topics/index';
import { writtenQuestionsOf } from '../topics/topic';
import { allProblemsOf, identityOf } from './problems';

interface Counts {
  distinct: number;
  templates: number;
  written: number;
}

export interface BankCount extends Counts {
  chaptersWithoutQuestions: number;
  bySubjectAndGrade: (Counts & { subject: string; grade: number })[];
}

/** Writes out every question in one language, and counts the different ones. */
export function countBank(counted: typeof TEMPLATES = TEMPLATES): BankCount {
  const seen = new Set<string>();
  const byTopic = new Map<string, Counts>();
  for (const topic of TOPICS) {
    const templates = counted.filter(({ topicId }) => topicId === topic.id);
    const written = writtenQuestionsOf(topic);
    const before = seen.size;
    for (const question of written) seen.add(identityOf(question));
    for (const problem of templates.flatMap(allProblemsOf))
      seen.add(identityOf(problem.question('en')));
    byTopic.set(topic.id, {
      distinct: seen.size - before,
      templates: templates.length,
      written: written.length,
    });
  }

  function countsOn(topics: readonly { id: string }[]): Counts {
    const counts = [...new Set(topics.map(({ id }) => id))].flatMap((id) => byTopic.get(id) ?? []);
    return {
      distinct: sum(counts.map(({ distinct }) => distinct)),
      templates: sum(counts.map(({ templates }) => templates)),
      written: sum(counts.map(({ written }) => written)),
    };
  }

  const courses = new Map(
    NCERT_CHAPTERS.map(({ subject, grade }) => [`${subject} ${grade}`, { subject, grade }]),
  );
  return {
    ...countsOn(TOPICS),
    chaptersWithoutQuestions: NCERT_CHAPTERS.filter(({ topics }) => countsOn(topics).distinct === 0)
      .length,
    bySubjectAndGrade: Array.from(courses.values(), (course) => {
      const chapters = NCERT_CHAPTERS.filter(
        ({ subject, grade }) => subject === course.subject && grade === course.grade,
      );
      return { ...course, ...countsOn(chapters.flatMap(({ topics }) => topics)) };
    }),
  };
}
