import { v5 as uuidFromName } from 'uuid';
import type { Chapter } from '../curriculum/chapter';
import { name } from '../rows/fields';
import type { FileBytes } from '../spreadsheets/file-bytes';
import { readTable } from '../spreadsheets/read-table';
import { nameKey } from '../text/name-key';
import { GRADE_HEADING, gradeOf, subjectKey } from './course';
import { checked, readEachRow, type RowResult, skipRow } from './row-problem';
import type { FindTopic } from './topic-finder';

const COLUMNS = [
  { title: 'Board', heading: /^board$/, required: true },
  { title: 'Grade', heading: GRADE_HEADING, required: true },
  { title: 'Subject', heading: /^subject$/, required: true },
  { title: 'Book', heading: /^(text)?book$/ },
  { title: 'Chapter', heading: /^chapter(name|title)?$/, required: true },
  { title: 'Original name', heading: /^originalname$/ },
  { title: 'Topics', heading: /^topic(id|name)?s?$/, required: true },
] as const;

const TOPIC_NAMESPACE = '6f1d7c52-0b3e-4a8d-9c47-2e5a91b8d304';

/** Such as maths-6-fractions. One that is unknown was mistyped, and is no name for a new topic. */
const BUILT_IN_TOPIC_ID = /^[a-z]+-\d+-[a-z\d-]+$/;

/** A chapter, or some of its topics when it takes several rows. */
export interface ChapterRow extends Omit<Chapter, 'id'> {
  board: string;
  /** What it was called when it was first imported. */
  originalName: string | null;
}

export function readChapterRows(
  file: FileBytes,
  findTopic: FindTopic,
): Iterable<RowResult<ChapterRow>> {
  return readEachRow(readTable(file, COLUMNS).rows, (cells) => {
    const chapter = {
      board: checked('Board', name, cells.Board),
      grade: gradeOf(cells.Grade ?? skipRow({ code: 'missing', column: 'Grade' })),
      subject: checked('Subject', name, cells.Subject),
      book: cells.Book ? checked('Book', name, cells.Book) : null,
      name: checked('Chapter', name, cells.Chapter),
      originalName: cells['Original name'] ?? null,
    };
    // Not at commas, which the names of topics have in them.
    const topics = (cells.Topics ?? '')
      .split(/[;|\n]/)
      .filter((text) => text.trim() !== '')
      .map((text) => topicOf(checked('Topics', name, text), chapter, findTopic));
    return { ...chapter, topics };
  });
}

function topicOf(
  text: string,
  { grade, subject }: Pick<Chapter, 'grade' | 'subject'>,
  findTopic: FindTopic,
): Chapter['topics'][number] {
  const known = findTopic(text, { grade, subject });
  if (known) {
    const asWritten = known.otherNames.find((other) => nameKey(other) === nameKey(text));
    return { id: known.id, name: asWritten ?? known.name };
  }
  if (text.split(',').some((part) => BUILT_IN_TOPIC_ID.test(part.trim()))) {
    skipRow({ code: 'unknownTopic', value: text });
  }

  // The board has no part in the id, so that boards which teach one topic share its questions.
  const identity = JSON.stringify([grade, subjectKey(subject), nameKey(text)]);
  return { id: uuidFromName(identity, TOPIC_NAMESPACE), name: text };
}
