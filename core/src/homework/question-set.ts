import { DAY } from '../durations';
import { type Random, randomBelow, shuffled } from '../random';
import type { AskedQuestion } from '../rows/question';
import type { Difficulty } from '../rows/question-details';

const WEAK_PERCENT = 60;

/** A question that a pupil got right is not set for them again within this time. */
export const RESTED_FOR = 14 * DAY;

type Worded = Pick<AskedQuestion, 'stem' | 'figure' | 'options'>;
type Candidate = Worded & Pick<AskedQuestion, 'bankId' | 'difficulty'>;

/** The same for two questions that a pupil would take for one. */
export function wordingOf({ stem, figure, options }: Worded): string {
  return JSON.stringify([stem, figure, [...options].sort()]);
}

/** What a question is known by from one activity to the next, since each copy has a new id. */
export function lastingIdOf(question: Candidate): string {
  return question.bankId ?? wordingOf(question);
}

/** Questions to choose from, for each topic of one chapter. */
export type Stock<Question> = ReadonlyMap<string, readonly Question[]>;

export interface Order {
  /** Null for the whole chapter. */
  topicId: string | null;
  /** Null for a mix. */
  difficulty: Difficulty | null;
  count: number;
}

export interface Needs {
  weakTopicIds: readonly string[];
  /** The lasting ids of the questions that the pupil got right within `RESTED_FOR`. */
  knownIds: ReadonlySet<string>;
}

export const NO_NEEDS: Needs = { weakTopicIds: [], knownIds: new Set() };

/**
 * One pupil's questions: 60% from their weak topics in the chapter, and the rest from the chosen
 * topic. The chapter fills any gap, at another difficulty if it must, and may itself fall short.
 */
export function chooseSet<Question extends Candidate>(
  stock: Stock<Question>,
  { topicId, difficulty, count }: Order,
  { weakTopicIds, knownIds }: Needs,
  random: Random,
): Question[] {
  const chapter = [...stock.keys()];
  const weak = chapter.filter((id) => weakTopicIds.includes(id));
  const chosen = topicId === null ? chapter.filter((id) => !weak.includes(id)) : [topicId];
  const weakCount = weak.length === 0 ? 0 : Math.round((count * WEAK_PERCENT) / 100);
  const set = new Set<Question>();

  function add(wanted: number, topicIds: string[], level: Difficulty | null): void {
    if (wanted === 0) return;
    const fits = (question: Question): boolean =>
      (level === null || question.difficulty === level) &&
      !knownIds.has(lastingIdOf(question)) &&
      !set.has(question);
    const piles = topicIds.map((id) => stock.get(id)?.filter(fits) ?? []);
    for (const question of dealInTurn(piles, wanted, random)) set.add(question);
  }

  add(weakCount, weak, difficulty);
  add(weakCount - set.size, weak, null);
  add(count - weakCount, chosen, difficulty);
  add(count - set.size, chapter, difficulty);
  add(count - set.size, chapter, null);
  return [...set];
}

/** Takes a random item from each pile in turn, so that no topic crowds out another. */
function dealInTurn<Item>(piles: Item[][], count: number, random: Random): Item[] {
  const turns = shuffled(piles, random);
  const dealt: Item[] = [];
  while (dealt.length < count) {
    const pile = turns.shift();
    if (!pile) break;
    dealt.push(...pile.splice(randomBelow(pile.length, random), 1));
    if (pile.length > 0) turns.push(pile);
  }
  return dealt;
}
