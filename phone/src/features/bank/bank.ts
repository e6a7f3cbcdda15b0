import { drawQuestions, languagesOn, type Wanted } from '@clicker/content/bank';
import type { BankQuestion } from '@clicker/core/bank/bank-question';
import type { OutlineItem } from '@clicker/core/curriculum/outline';
import { type Random, randomBelow, seededRandom } from '@clicker/core/random';
import type { CurriculumPath } from '@clicker/core/rows/curriculum-entry';
import { DIFFICULTIES, type QuestionDetails } from '@clicker/core/rows/question-details';
import { and, eq, inArray } from 'drizzle-orm';
import { i18n } from '../../i18n/i18n';
import { downloadedQuestions } from '../../store/content-tables';
import type { Database } from '../../store/store';
import { readOutline } from '../curriculum/curriculum';

export interface ChapterStock {
  /** Not the hidden ones. */
  topics: OutlineItem[];
  /** Empty when the chapter has no questions at all. */
  languages: string[];
  downloadedCount: number;
}

export async function readChapterStock(db: Database, path: CurriculumPath): Promise<ChapterStock> {
  const topics = (await readOutline(db, path)).items.filter(({ hidden }) => !hidden);
  const topicIds = topics.map(({ key }) => key);
  const isOnTopic = inArray(downloadedQuestions.topicId, topicIds);
  return {
    topics,
    languages: await readLanguages(db, topicIds),
    downloadedCount: await db.$count(downloadedQuestions, isOnTopic),
  };
}

export async function readLanguages(db: Database, topicIds: string[]): Promise<string[]> {
  const downloaded = await db
    .selectDistinct({ language: downloadedQuestions.language })
    .from(downloadedQuestions)
    .where(inArray(downloadedQuestions.topicId, topicIds));
  return [...new Set([...languagesOn(topicIds), ...downloaded.map(({ language }) => language)])];
}

/** The wanted language if the questions come in it, and otherwise the first that they do. */
export function languageAmong(languages: string[], wanted = i18n.language): string {
  return languages.includes(wanted) ? wanted : (languages[0] ?? wanted);
}

/** Easy ones first. The same seed gives the same questions, so a sync does not reshuffle a preview. */
export async function readQuestions(
  db: Database,
  wanted: Wanted,
  seed: string,
): Promise<BankQuestion[]> {
  const random = seededRandom(seed);
  return easiestFirst(drawQuestions(wanted, await readSomeDownloaded(db, wanted, random), random));
}

export function easiestFirst<Question extends Pick<QuestionDetails, 'difficulty'>>(
  questions: Question[],
): Question[] {
  const rankOf = ({ difficulty }: Question): number => DIFFICULTIES.indexOf(difficulty ?? 'medium');
  return [...questions].sort((a, b) => rankOf(a) - rankOf(b));
}

/** Picks among ids, so that a chapter of thousands is never parsed whole. */
async function readSomeDownloaded(
  db: Database,
  wanted: Wanted,
  random: Random,
): Promise<BankQuestion[]> {
  const { id, topicId, language, difficulty, question } = downloadedQuestions;
  const fitting = await db
    .select({ id })
    .from(downloadedQuestions)
    .where(
      and(
        inArray(topicId, wanted.topicIds),
        eq(language, wanted.language),
        wanted.difficulty === null ? undefined : eq(difficulty, wanted.difficulty),
      ),
    );
  const picked = Array.from({ length: wanted.count }).flatMap(() =>
    fitting.splice(randomBelow(fitting.length, random), 1),
  );

  const rows = await db
    .select({ question })
    .from(downloadedQuestions)
    .where(
      inArray(
        id,
        picked.map((row) => row.id),
      ),
    );
  return rows.map((row) => row.question);
}
