import { type BankQuestion, bankQuestionSchema } from '@clicker/core/bank/bank-question';
import { allDifferent } from '@clicker/core/rows/fields';
import { splitFormulas } from '@clicker/core/text/formulas';
import { TEMPLATE_LANGUAGES } from '../bilingual';
import type { Problem } from '../generator/template';

/** What a slip in a template's arithmetic or wording leaves in its text. */
const DEBRIS = /\bNaN\b|Infinity|\[object|\bnull\b|(?<!is )undefined|\d\.\d{9}|\de[+-]\d/;
const DEVANAGARI = /[\u0900-\u097F]/;

export function textsOf({ stem, options, solution, mistakes, flashcard }: BankQuestion): string[] {
  const card = flashcard ? [flashcard.front, flashcard.back] : [];
  return [stem, ...options, ...solution, ...mistakes.map(({ text }) => text), ...card];
}

/** What is wrong with a question's form, whoever made it. */
export function faultsOfQuestion(question: BankQuestion): string[] {
  const { error } = bankQuestionSchema.safeParse(question);
  const faults = error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
  if (!allDifferent(question.options)) faults.push('Two options read the same');
  if (question.solution.length === 0) faults.push('It has no solution');
  if (question.flashcard === null) faults.push('It has no flashcard');
  return [...faults, ...textsOf(question).flatMap(faultsOfText)];
}

function faultsOfText(whole: string): string[] {
  return splitFormulas(whole).flatMap(({ isFormula, text }) => {
    if (DEBRIS.test(text)) return `Debris in "${whole}"`;
    if (isFormula && (DEVANAGARI.test(text) || text.includes('\\(')))
      return `Not a formula: "${text}"`;
    if (!isFormula && /[\\^]/.test(text)) return `TeX outside a formula in "${whole}"`;
    return [];
  });
}

/** Also holds the key against the template's second route, which must pass it and no other option. */
export function faultsOfProblem(problem: Problem): string[] {
  const verdicts = problem.verdicts();
  return TEMPLATE_LANGUAGES.flatMap((language) => {
    const question = problem.question(language);
    const faults = faultsOfQuestion(question);
    if (verdicts.some(({ isRight }, option) => isRight !== (option === question.correctIndex))) {
      faults.push('The second route disagrees with the key');
    }
    if (verdicts.some(({ isSensible }) => !isSensible))
      faults.push('The key is not a sensible number');
    return faults.map((fault) => `${question.bankId}: ${fault}`);
  });
}
