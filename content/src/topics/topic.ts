import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { seededRandom, shuffled } from '@clicker/core/random';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';

/** By language. Not every topic has every language. */
export type Translated = Partial<Record<string, string>>;

/** A skill that belongs to no board. Chapters point at topics, and questions attach to them. */
export interface Topic {
  id: string;
  name: Translated;
  /** The concept card: the idea in a few lines, with an example. */
  card: Translated;
  questions?: WrittenQuestion[];
}

export interface WrittenQuestion {
  /** Unique within the topic, and never used again once a question is dropped. */
  number: number;
  language: string;
  difficulty: string;
  stem: string;
  key: string;
  wrong: string[];
  solution: string[];
  flashcard: { front: string; back: string };
}

/** The options get their order from the question's id, so no writer's habit shows in the keys. */
export function writtenQuestionsOf({ id: topicId, questions = [] }: Topic): BankQuestion[] {
  return questions.map(({ number, key, wrong, ...written }) => {
    const bankId = `${topicId}.${number}`;
    const difficulty = DIFFICULTIES.find((known) => known === written.difficulty);
    if (!difficulty) throw new Error(`${bankId} has an unknown difficulty.`);

    const options = shuffled([key, ...wrong], seededRandom(bankId));
    return {
      ...written,
      bankId,
      topicId,
      difficulty,
      options,
      correctIndex: options.indexOf(key),
      figure: null,
      mistakes: [],
    };
  });
}

/** In that language if it can be, and otherwise in the first that it has. */
export function translation(translated: Translated, language: string): string {
  return translated[language] ?? Object.values(translated)[0] ?? '';
}
