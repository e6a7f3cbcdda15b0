import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { seededRandom } from '@clicker/core/random';
import type { Figure } from '@clicker/core/rows/figure';
import type { Difficulty } from '@clicker/core/rows/question-details';
import { type Bilingual, inLanguage, type TemplateLanguage, type Wording } from '../bilingual';
import {
  chooseOptions,
  isSensible,
  type NumberKind,
  type Offered,
  type OptionValue,
  sizeOf,
  wordingOf,
} from './options';
import { type ChoicesOf, numbering } from './values';

/** One kind of textbook exercise. */
export interface TemplateSpec<Values, Option, Mistake extends string> {
  /** Part of every question's id. Change it with anything that changes what a serial number asks. */
  id: string;
  topicId: string;
  values: ChoicesOf<Values>;
  /** Which combinations of values make a sensible exercise. */
  when?: (values: Values) => boolean;
  difficulty: Difficulty | ((values: Values) => Difficulty);
  /** What a number in an option may be. Left out, it is a whole number. */
  numbers?: NumberKind;
  /** What a pupil did to arrive at each wrong option. */
  mistakes: Record<Mistake, Bilingual>;
  ask: (values: Values) => Exercise<Option, NoInfer<Mistake>>;
  /** How an option is written, where that needs a unit or a special form. */
  show?: (option: NoInfer<Option>, values: Values) => Wording;
  /** Judges an option by a route other than the one in `ask`, such as substituting it back. */
  isRight: (option: NoInfer<Option>, values: Values) => boolean;
  flashcard: { front: Wording; back: Wording };
}

interface Exercise<Option, Mistake extends string> {
  stem: Bilingual;
  /** A function where the drawing has words in it. */
  figure?: Figure | ((language: TemplateLanguage) => Figure);
  key: Option;
  /** Null where a mistake cannot be made. Of mistakes that give one value, the first is named. */
  wrong: Record<Mistake, NoInfer<Option> | null>;
  steps: Wording[];
}

export interface Template {
  id: string;
  topicId: string;
  /** Serial numbers run from 0 up to this. */
  serials: number;
  /** Null for a serial number that stands for no problem. */
  problem: (serial: number) => Problem | null;
}

export interface Problem {
  difficulty: Difficulty;
  question: (language: TemplateLanguage) => BankQuestion;
  /** What the second route says of each option, in the question's order. */
  verdicts: () => Verdict[];
}

export interface Verdict {
  isRight: boolean;
  isSensible: boolean;
  size: number | null;
}

export function template<Values, Option extends OptionValue, Mistake extends string>(
  spec: TemplateSpec<Values, Option, Mistake>,
): Template {
  const { id, topicId, difficulty, numbers = 'whole' } = spec;
  const { serials, valuesOf } = numbering(spec.values, spec.when ?? (() => true));

  function problem(serial: number): Problem | null {
    const values = valuesOf(serial);
    if (values === null) return null;
    return {
      difficulty: typeof difficulty === 'string' ? difficulty : difficulty(values),
      question: (language) => write(spec, serial, values, language),
      verdicts: () =>
        optionsOf(spec, serial, spec.ask(values)).map(({ option }) => ({
          isRight: spec.isRight(option, values),
          isSensible: isSensible(option, numbers),
          size: sizeOf(option),
        })),
    };
  }

  return { id, topicId, serials, problem };
}

function optionsOf<Option extends OptionValue>(
  { id, numbers = 'whole' }: { id: string; numbers?: NumberKind },
  serial: number,
  { key, wrong }: Exercise<Option, string>,
): Offered<Option>[] {
  const possible = Object.entries(wrong).flatMap(([mistake, option]) =>
    option !== null && isSensible(option, numbers) ? [{ option, mistake }] : [],
  );
  return chooseOptions(key, possible, seededRandom(`${id}.${serial}`));
}

function write<Values, Option extends OptionValue>(
  spec: TemplateSpec<Values, Option, string>,
  serial: number,
  values: Values,
  language: TemplateLanguage,
): BankQuestion {
  const { id, topicId, difficulty, flashcard, show = wordingOf } = spec;
  const exercise = spec.ask(values);
  const { stem, figure = null, steps } = exercise;
  const options = optionsOf(spec, serial, exercise);
  const say = (wording: Wording): string => inLanguage(wording, language);

  return {
    bankId: `${id}.${serial}.${language}`,
    topicId,
    language,
    difficulty: typeof difficulty === 'string' ? difficulty : difficulty(values),
    stem: say(stem),
    figure: typeof figure === 'function' ? figure(language) : figure,
    options: options.map(({ option }) => say(show(option, values))),
    correctIndex: options.findIndex(({ mistake }) => mistake === null),
    solution: steps.map(say),
    mistakes: Object.entries(spec.mistakes).flatMap(([name, wording]) => {
      const option = options.findIndex(({ mistake }) => mistake === name);
      return option === -1 ? [] : [{ option, id: `${id}.${name}`, text: say(wording) }];
    }),
    flashcard: { front: say(flashcard.front), back: say(flashcard.back) },
  };
}
