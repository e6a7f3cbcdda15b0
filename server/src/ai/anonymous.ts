import type { Doubt } from '@clicker/core/ai/tutor';

const EMAIL = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const PATTERN_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
const IN_WORD = String.raw`[\p{L}\p{M}\p{N}]`;
const INTRODUCTION = "i am|i['’]?m|name is|myself|this is|नाम|मैं|ಹೆಸರು|ನಾನು|نام|میں";

/** Hides emails, and the pupil's own name. */
export function anonymous(doubt: Doubt, name: string): Doubt {
  const ownName = patternOf(name);
  const hide = (text: string): string => text.replace(EMAIL, '[email]').replace(ownName, '[name]');

  return {
    ...doubt,
    question: hide(doubt.question),
    material: doubt.material && hide(doubt.material),
    earlier: doubt.earlier.map(({ question, material, steps }) => ({
      question: question && hide(question),
      material: material && hide(material),
      steps: steps.map(hide),
    })),
  };
}

/** One word of a name counts only in an introduction, since "Pascal" may be the question's subject. */
function patternOf(name: string): RegExp {
  const words = name.replace(PATTERN_SYNTAX, String.raw`\$&`).split(/\s+/);
  const word = `(${words.join('|')})`;
  const several = `${word}( ${word})+`;
  const introduced = `(?<=(${INTRODUCTION}) )${word}`;
  return new RegExp(`(?<!${IN_WORD})(${several}|${introduced})(?!${IN_WORD})`, 'giu');
}
