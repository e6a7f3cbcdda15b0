import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { RESTED_FOR } from '@clicker/core/homework/question-set';
import { seededRandom, shuffled } from '@clicker/core/random';
import type { Course } from '@clicker/core/rows/course';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type Difficulty, NO_DETAILS } from '@clicker/core/rows/question-details';
import { lt } from 'drizzle-orm';
import { lastDrawn } from '../../store/practice-tables';
import type { Database, Store } from '../../store/store';
import { upsert } from '../../store/upsert';
import { easiestFirst, languageAmong, readLanguages, readQuestions } from '../bank/bank';
import { readSyllabuses } from '../curriculum/syllabus';

/** More than are wanted, so that there are others to take in place of recent ones. */
const SPARE_CANDIDATES = 30;

export interface Draw {
  course: Course;
  topicIds: string[];
  count: number;
  /** Left out, it is a mix. */
  difficulty?: Difficulty | null;
  /** Left out, it is the app's, if the topics come in that. */
  language?: string;
  /** Whether the rest of the topics' chapter is used before any question is repeated. */
  mayWiden?: boolean;
}

/** A question that was drawn lately comes again only when no other is left, the oldest first. */
export function drawToAsk(store: Store, draw: Draw): Promise<AskedQuestion[]> {
  return store.write(async (db) => {
    const candidates = await readCandidates(db, draw, store.newId());
    await db.delete(lastDrawn).where(lt(lastDrawn.at, store.now() - RESTED_FOR));
    const recent = new Map((await db.select().from(lastDrawn)).map(({ id, at }) => [id, at]));
    const drawnAt = ({ bankId }: BankQuestion): number => recent.get(bankId) ?? 0;

    const drawn = candidates.sort((a, b) => drawnAt(a) - drawnAt(b)).slice(0, draw.count);
    const notes = drawn.map(({ bankId }) => ({ id: bankId, at: store.now() }));
    await upsert(db, lastDrawn, notes);
    return easiestFirst(drawn).map((each) => ({ ...NO_DETAILS, ...each, id: store.newId() }));
  });
}

/** In random order, with those on the wanted topics first. */
async function readCandidates(db: Database, draw: Draw, seed: string): Promise<BankQuestion[]> {
  const { topicIds, difficulty = null } = draw;
  const language = languageAmong(await readLanguages(db, topicIds), draw.language);
  const wanted = { language, difficulty, count: draw.count + SPARE_CANDIDATES };
  const nearIds = draw.mayWiden ? await readRestOfChapter(db, draw) : [];

  const own = await readQuestions(db, { ...wanted, topicIds }, seed);
  const near = await readQuestions(db, { ...wanted, topicIds: nearIds }, seed);
  return [own, near].flatMap((questions) => shuffled(questions, seededRandom(seed)));
}

async function readRestOfChapter(db: Database, { course, topicIds }: Draw): Promise<string[]> {
  const chapter = (await readSyllabuses(db, course))
    .flatMap(({ chapters }) => chapters.map(({ topics }) => topics.map(({ id }) => id)))
    .find((ids) => topicIds.every((id) => ids.includes(id)));
  return chapter?.filter((id) => !topicIds.includes(id)) ?? [];
}
