import { BOARDS } from '@clicker/content/boards';
import { type BoardChapter, readBoardChapters } from '@clicker/core/import/board-chapters';
import { boardKey, subjectKey } from '@clicker/core/import/course';
import type { KnownTopic } from '@clicker/core/import/topic-finder';
import { MAX_ITEMS_IN_LIST } from '@clicker/core/rows/curriculum-entry';
import type { FileBytes } from '@clicker/core/spreadsheets/file-bytes';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { importedChapters } from '../tables/imported-chapters';
import { ContentError } from './content-error';
import { readKnownTopics } from './known-topics';
import { describeSkippedRow } from './problem-messages';
import { print, remark } from './terminal';

/** Personalised work weighs a chapter's topics against each other. */
const MIN_USEFUL_TOPICS = 2;

interface Course extends Pick<BoardChapter, 'board' | 'grade' | 'subject'> {
  chapters: BoardChapter[];
}

/** Replaces the chapters of each course in the file. A bad row stops it all, or its chapter would go. */
export async function importChapters(db: Database, file: FileBytes): Promise<void> {
  const topics = await readKnownTopics(db);
  const { chapters, skipped } = readBoardChapters(file, { boards: BOARDS, topics });
  for (const row of skipped) print(describeSkippedRow(row));
  if (skipped.length > 0)
    throw new ContentError('Nothing was imported. Correct these rows, and import the file again.');
  if (chapters.length === 0) throw new ContentError('The file has headings, but no chapters.');

  const courses = coursesOf(chapters);
  await db.transaction(async (transaction) => {
    // Two imports at once would each keep what the other added.
    await transaction.execute(sql`LOCK TABLE ${importedChapters} IN SHARE ROW EXCLUSIVE MODE`);
    for (const course of courses) await replaceCourse(transaction, course);
  });

  for (const course of courses) {
    const count = course.chapters.length;
    print(`${titleOf(course)}: ${count} ${count === 1 ? 'chapter' : 'chapters'}`);
  }
  printNewTopics(chapters, topics);
  for (const chapter of chapters) {
    if (chapter.topics.length >= MIN_USEFUL_TOPICS) continue;
    remark(
      `Warning: "${chapter.name}" (${titleOf(chapter)}) has fewer than ${MIN_USEFUL_TOPICS} topics, so work on it cannot be personalised.`,
    );
  }
}

function titleOf({ board, grade, subject }: Omit<Course, 'chapters'>): string {
  return `${board}, grade ${grade}, ${subject}`;
}

function coursesOf(chapters: BoardChapter[]): Course[] {
  const courses = new Map<string, Course>();
  for (const chapter of chapters) {
    const { board, grade, subject } = chapter;
    const course = courses.get(titleOf(chapter)) ?? { board, grade, subject, chapters: [] };
    course.chapters.push(chapter);
    courses.set(titleOf(chapter), course);
    if (course.chapters.length > MAX_ITEMS_IN_LIST) {
      throw new ContentError(`${titleOf(course)} has more than ${MAX_ITEMS_IN_LIST} chapters.`);
    }
  }
  return [...courses.values()];
}

async function replaceCourse(
  transaction: Transaction,
  { board, grade, subject, chapters }: Course,
): Promise<void> {
  const key = boardKey(board);
  const ofGrade = await transaction
    .select({ id: importedChapters.id, subject: importedChapters.subject })
    .from(importedChapters)
    .where(and(eq(importedChapters.boardKey, key), eq(importedChapters.grade, grade)));
  const oldIds = ofGrade
    .filter((old) => subjectKey(old.subject) === subjectKey(subject))
    .map(({ id }) => id);

  await transaction.delete(importedChapters).where(inArray(importedChapters.id, oldIds));
  await transaction
    .insert(importedChapters)
    .values(chapters.map((chapter, position) => ({ ...chapter, boardKey: key, position })));
}

function printNewTopics(chapters: BoardChapter[], known: KnownTopic[]): void {
  const seenIds = new Set(known.map(({ id }) => id));
  for (const { id, name } of chapters.flatMap(({ topics }) => topics)) {
    if (!seenIds.has(id)) print(`New topic: ${id}  ${name}`);
    seenIds.add(id);
  }
}
