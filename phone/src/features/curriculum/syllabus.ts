import { type OutlineItem, outlineUnder } from '@clicker/core/curriculum/outline';
import type { Course } from '@clicker/core/rows/course';
import type { CurriculumPath } from '@clicker/core/rows/curriculum-entry';
import type { Database } from '../../store/store';
import { readChapters, readOutline } from './curriculum';
import { ownBoardsIn, readEntries } from './entries';

export interface SyllabusTopic {
  id: string;
  name: string;
  course: Course;
}

export interface SyllabusChapter extends OutlineItem {
  topics: SyllabusTopic[];
}

/** One course as the school teaches it, without what it has hidden. */
export interface Syllabus {
  course: Course;
  subjectName: string;
  chapters: SyllabusChapter[];
  /** In teaching order, and each once, although chapters may share one. */
  topics: SyllabusTopic[];
}

export async function readSyllabuses(
  db: Database,
  { board, grade }: Omit<Course, 'subject'>,
): Promise<Syllabus[]> {
  const entries = await readEntries(db);
  const subjects = (await readOutline(db, [board, String(grade)])).items.filter(isShown);

  const syllabuses: Syllabus[] = [];
  for (const { key: subject, name: subjectName } of subjects) {
    const course = { board, grade, subject };
    const path = pathOf(course);
    const listed = (await readChapters(db, path, ownBoardsIn(entries))).chapters.filter(
      (chapter) => chapter.grade === grade && chapter.subject === subject,
    );
    const under = (...keys: string[]): OutlineItem[] =>
      outlineUnder([...path, ...keys], listed, entries).filter(isShown);

    const chapters = under().map((chapter) => ({
      ...chapter,
      topics: under(chapter.key).map(({ key: id, name }) => ({ id, name, course })),
    }));
    const byId = new Map(chapters.flatMap(({ topics }) => topics).map((each) => [each.id, each]));
    syllabuses.push({ course, subjectName, chapters, topics: [...byId.values()] });
  }
  return syllabuses;
}

export function pathOf({ board, grade, subject }: Course): CurriculumPath {
  return [board, String(grade), subject];
}

/** A class's subject is typed by its teacher, so "Maths" has to find "Mathematics". */
export function syllabusOfClass(
  { subject }: { subject: string },
  syllabuses: Syllabus[],
): Syllabus | undefined {
  const typed = subject.toLowerCase();
  const startingWith = (start: string): Syllabus | undefined =>
    syllabuses.find(({ subjectName }) => subjectName.toLowerCase().startsWith(start));
  return startingWith(typed) ?? startingWith(typed.slice(0, 4));
}

function isShown({ hidden }: OutlineItem): boolean {
  return !hidden;
}
