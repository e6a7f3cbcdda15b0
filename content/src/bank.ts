import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { type Random, randomBelow, shuffled } from '@clicker/core/random';
import type { Difficulty } from '@clicker/core/rows/question-details';
import { TEMPLATE_LANGUAGES } from './bilingual';
import type { Template } from './generator/template';
import { TEMPLATES } from './templates/index';
import { builtInTopic } from './topics/index';
import { writtenQuestionsOf } from './topics/topic';

/** After this many problems in a row of another difficulty, a template is taken to have no more. */
const MAX_MISSES = 100;

export interface Wanted {
  topicIds: readonly string[];
  language: string;
  /** Null for a mix. */
  difficulty: Difficulty | null;
  count: number;
}

/** Gives another question at each call, until it has none left. */
type Source = () => BankQuestion | undefined;

/**
 * Different questions on these topics, taken in turn from each template and each topic's written
 * and downloaded ones, so that a quiz is varied. Fewer than `count` when the topics have no more.
 */
export function drawQuestions(
  wanted: Wanted,
  downloaded: readonly BankQuestion[],
  random: Random,
): BankQuestion[] {
  const { topicIds, count } = wanted;
  const turns = shuffled(
    [
      ...templatesOn(topicIds).map((template) => generating(template, wanted, random)),
      ...topicIds.map((topicId) => dealing(writtenOn(topicId), wanted, random)),
      ...topicIds.map((topicId) =>
        dealing(
          downloaded.filter((question) => question.topicId === topicId),
          wanted,
          random,
        ),
      ),
    ],
    random,
  );

  const drawn: BankQuestion[] = [];
  while (drawn.length < count) {
    const source = turns.shift();
    if (!source) break;
    const question = source();
    if (!question) continue;
    drawn.push(question);
    turns.push(source);
  }
  return drawn;
}

/** The languages that the built-in questions on these topics come in. */
export function languagesOn(topicIds: readonly string[]): string[] {
  const generated = templatesOn(topicIds).length > 0 ? TEMPLATE_LANGUAGES : [];
  return [
    ...new Set([...generated, ...topicIds.flatMap(writtenOn).map(({ language }) => language)]),
  ];
}

/** A built-in question by its id, which is `template.serial.language` or `topic.number`. */
export function builtInQuestion(bankId: string): BankQuestion | undefined {
  const [name = '', number = '', tag] = bankId.split('.');
  const language = TEMPLATE_LANGUAGES.find((known) => known === tag);
  const template = TEMPLATES.find(({ id }) => id === name);
  if (!template || !language) return writtenOn(name).find((question) => question.bankId === bankId);

  const isSerial = /^\d+$/.test(number) && Number(number) < template.serials;
  return isSerial ? template.problem(Number(number))?.question(language) : undefined;
}

function templatesOn(topicIds: readonly string[]): Template[] {
  return TEMPLATES.filter(({ topicId }) => topicIds.includes(topicId));
}

function writtenOn(topicId: string): BankQuestion[] {
  const topic = builtInTopic(topicId);
  return topic ? writtenQuestionsOf(topic) : [];
}

function dealing(questions: readonly BankQuestion[], wanted: Wanted, random: Random): Source {
  const fitting = questions.filter(
    ({ language, difficulty }) =>
      language === wanted.language && isAsHardAsWanted(difficulty, wanted),
  );
  const deck = shuffled(fitting, random);
  return () => deck.pop();
}

function generating({ serials, problem }: Template, wanted: Wanted, random: Random): Source {
  const language = TEMPLATE_LANGUAGES.find((known) => known === wanted.language);
  const first = randomBelow(serials, random);
  let tried = 0;

  return () => {
    if (!language) return undefined;
    let misses = 0;
    while (misses < MAX_MISSES && tried < serials) {
      const found = problem((first + tried++) % serials);
      if (!found) continue;
      if (isAsHardAsWanted(found.difficulty, wanted)) return found.question(language);
      misses++;
    }
    return undefined;
  };
}

function isAsHardAsWanted(difficulty: Difficulty, wanted: Wanted): boolean {
  return wanted.difficulty === null || difficulty === wanted.difficulty;
}
