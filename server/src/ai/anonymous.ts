import type { Doubt } from '@clicker/core/ai/tutor';

const EMAIL = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const PATTERN_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
const IN_WORD = String.raw`[\p{L}\p{M}\p{N}]`;

/**
 * Hides emails and the pupil's own whole name. Part of a name is left, since it may be what the
 * question is about, as with "Sun" or "Rose".
 */
export function anonymous(doubt: Doubt, name: string): Doubt {
  const escaped = name.replace(PATTERN_SYNTAX, String.raw`\$&`);
  const wholeName = new RegExp(`(?<!${IN_WORD})${escaped}(?!${IN_WORD})`, 'giu');
  const hide = (text: string): string =>
    text.replace(EMAIL, '[email]').replace(wholeName, '[name]');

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
