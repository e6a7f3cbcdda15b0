import { v5 as uuidFromName } from 'uuid';
import { type Chapter, MAX_TOPICS_PER_CHAPTER } from '../curriculum/chapter';
import type { FileBytes } from '../spreadsheets/file-bytes';
import { nameKey } from '../text/name-key';
import { type ChapterRow, readChapterRows } from './chapter-rows';
import { boardKey, subjectKey } from './course';
import type { SkippedRow } from './row-problem';
import { type KnownTopic, topicFinder } from './topic-finder';

const CHAPTER_NAMESPACE = 'c9a4e0b7-53d2-4f16-8b7a-70d3f6e1a925';

export interface BoardChapter extends Chapter {
  board: string;
}

interface Known {
  boards: readonly { code: string; name: string }[];
  topics: readonly KnownTopic[];
}

/** Reads the chapters of one or more boards, in the file's order. */
export function readBoardChapters(
  file: FileBytes,
  known: Known,
): { chapters: BoardChapter[]; skipped: SkippedRow[] } {
  const respell = speller(known);
  const chapters = new Map<string, ChapterRow>();
  const skipped: SkippedRow[] = [];

  for (const result of readChapterRows(file, topicFinder(known.topics))) {
    if ('problem' in result) {
      skipped.push(result);
      continue;
    }
    const row = respell(result.value);
    const key = identityOf(row, row.name, row.book);
    const chapter = joined(chapters.get(key) ?? row, row);
    if (chapter.topics.length <= MAX_TOPICS_PER_CHAPTER) {
      chapters.set(key, chapter);
    } else {
      const problem = { code: 'tooMany', column: 'Topics', limit: MAX_TOPICS_PER_CHAPTER } as const;
      skipped.push({ rowNumber: result.rowNumber, problem });
    }
  }
  return { chapters: withIds([...chapters.values()]), skipped };
}

/** Gives each board and subject one spelling: the one already in use, or else the file's first. */
function speller(known: Known): (row: ChapterRow) => ChapterRow {
  const subjects = new Map(known.topics.map(({ subject }) => [subjectKey(subject), subject]));
  const boards = new Map<string, string>();
  for (const { code, name } of known.boards)
    boards.set(boardKey(code), code).set(boardKey(name), code);

  return (row) => {
    const board = boards.get(boardKey(row.board)) ?? row.board;
    const subject = subjects.get(subjectKey(row.subject)) ?? row.subject;
    boards.set(boardKey(board), board);
    subjects.set(subjectKey(subject), subject);
    return { ...row, board, subject };
  };
}

function joined(chapter: ChapterRow, row: ChapterRow): ChapterRow {
  const topics = new Map([...chapter.topics, ...row.topics].map((topic) => [topic.id, topic]));
  return {
    ...chapter,
    originalName: chapter.originalName ?? row.originalName,
    topics: [...topics.values()],
  };
}

/**
 * Schools' changes point at these ids, so they outlast a change of order, topics or book. The book
 * counts only where it has to, between chapters of one name.
 */
function withIds(rows: ChapterRow[]): BoardChapter[] {
  const namesakes = new Map<string, number>();
  for (const row of rows) {
    const key = identityOf(row, row.originalName ?? row.name, null);
    namesakes.set(key, (namesakes.get(key) ?? 0) + 1);
  }

  const taken = new Set<string>();
  return rows.map(({ originalName, ...chapter }) => {
    const name = originalName ?? chapter.name;
    const isAlone = namesakes.get(identityOf(chapter, name, null)) === 1;
    const identity = identityOf(chapter, name, isAlone ? null : chapter.book);
    // Two that were split from one chapter give the same original name.
    const unique = taken.has(identity) ? identity + nameKey(chapter.name) : identity;
    taken.add(identity);
    return { ...chapter, id: uuidFromName(unique, CHAPTER_NAMESPACE) };
  });
}

function identityOf(
  { board, grade, subject }: Pick<ChapterRow, 'board' | 'grade' | 'subject'>,
  name: string,
  book: string | null,
): string {
  return JSON.stringify([
    boardKey(board),
    grade,
    subjectKey(subject),
    nameKey(name),
    nameKey(book ?? ''),
  ]);
}
