import type { CurriculumEntry, CurriculumPath } from '../rows/curriculum-entry';
import type { Chapter } from './chapter';

export type Level = 'subjects' | 'chapters' | 'topics';

/** A subject, chapter or topic, as one school has it. */
export interface OutlineItem {
  /** The last part of its path. A topic's is the topic's id. */
  key: string;
  name: string;
  book: string | null;
  added: boolean;
  hidden: boolean;
}

type Change = Pick<CurriculumEntry, 'path' | 'added' | 'name' | 'hidden' | 'childKeys'>;

/** What is listed under a path that names at least a board and a grade. */
export function levelUnder([, , subject, chapterId]: CurriculumPath): Level {
  if (subject === undefined) return 'subjects';
  return chapterId === undefined ? 'chapters' : 'topics';
}

/** The board's own list under `parent`, with the school's changes made to it. */
export function outlineUnder(
  parent: CurriculumPath,
  chapters: readonly Chapter[],
  changes: readonly Change[],
): OutlineItem[] {
  const items = new Map(
    listedUnder(parent, chapters).map((item) => [
      item.key,
      { ...item, added: false, hidden: false },
    ]),
  );

  for (const { path, added, name, hidden } of changes) {
    const key = path.at(-1);
    if (key === undefined || !isSamePath(path.slice(0, -1), parent)) continue;
    const listed = items.get(key);
    // A change outlives a chapter that the board's list has dropped.
    if (!listed && !added) continue;
    items.set(key, {
      key,
      name: name ?? listed?.name ?? key,
      book: listed?.book ?? null,
      added: !listed,
      hidden,
    });
  }

  const order = changes.find(({ path }) => isSamePath(path, parent))?.childKeys ?? [];
  return [...new Set([...order, ...items.keys()])].flatMap((key) => items.get(key) ?? []);
}

function isSamePath(one: CurriculumPath, other: CurriculumPath): boolean {
  return one.length === other.length && one.every((part, index) => part === other[index]);
}

function listedUnder(
  parent: CurriculumPath,
  chapters: readonly Chapter[],
): Pick<OutlineItem, 'key' | 'name' | 'book'>[] {
  const [, grade, subject, chapterId] = parent;
  const ofGrade = chapters.filter((chapter) => String(chapter.grade) === grade);

  switch (levelUnder(parent)) {
    case 'subjects':
      return ofGrade.map((chapter) => ({
        key: chapter.subject,
        name: chapter.subject,
        book: null,
      }));
    case 'chapters':
      return ofGrade
        .filter((chapter) => chapter.subject === subject)
        .map(({ id, name, book }) => ({ key: id, name, book }));
    case 'topics':
      return ofGrade
        .filter((chapter) => chapter.id === chapterId)
        .flatMap((chapter) =>
          chapter.topics.map(({ id, name }) => ({ key: id, name, book: null })),
        );
  }
}
