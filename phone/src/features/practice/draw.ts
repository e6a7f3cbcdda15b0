import { seededRandom, shuffled } from '@clicker/core/bank/random';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type Difficulty, NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Store } from '../../store/store';
import { easiestFirst, languageAmong, readLanguages, readQuestions } from '../bank/bank';

export interface Draw {
  topicIds: string[];
  count: number;
  /** Left out, it is a mix. */
  difficulty?: Difficulty | null;
  /** Left out, it is the app's, if the topics come in that. */
  language?: string;
  /** Bank ids of questions that are asked again only when no others are left. */
  seenIds?: string[];
}

export function drawToAsk(store: Store, draw: Draw): Promise<AskedQuestion[]> {
  const { topicIds, count, difficulty = null, seenIds = [] } = draw;
  return store.read(async (db) => {
    const seed = store.newId();
    const language = languageAmong(await readLanguages(db, topicIds), draw.language);
    const wanted = { topicIds, language, difficulty, count: count + seenIds.length };
    const drawn = shuffled(await readQuestions(db, wanted, seed), seededRandom(seed));

    const unseenFirst = drawn.sort(
      (a, b) => seenIds.lastIndexOf(a.bankId) - seenIds.lastIndexOf(b.bankId),
    );
    return easiestFirst(unseenFirst.slice(0, count)).map((question) => ({
      ...NO_DETAILS,
      ...question,
      id: store.newId(),
    }));
  });
}
