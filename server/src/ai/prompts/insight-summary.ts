import type { SummaryFigures } from '@clicker/core/ai/summary';
import { z } from 'zod';
import { DATA_RULE, FORMAT_RULE, languageRule, type Prompt, pupilsRule } from './prompt';

const shape = z.object({ overview: z.string(), nextSteps: z.array(z.string()) });

const SUBJECTS = {
  class: 'their class. "pupils" holds those with the lowest accuracy, which may still be good',
  pupil: 'the one pupil in "pupils"',
};

export function insightSummaryPrompt(figures: SummaryFigures): Prompt {
  const instructions = `You sum up quiz results for a busy teacher. The figures are about ${SUBJECTS[figures.about]}.
${pupilsRule(figures)}
${languageRule(figures.language)}

"accuracy", "participation" and "attendance" are percentages, or null where unknown. Accuracy is weak below 50 and strong from 80. One that rests on fewer than five "answers" is only an early sign. "topics" holds the weakest and the strongest.

Give:
- "overview": two to four sentences on what is going well and what is not.
- "nextSteps": two or three things to do in the next lesson, each in one sentence.

Say only what the figures show, and guess at no causes. Write percentages in the form 45%. Quote none that is not in the data, not even a rounded one or a threshold. Refer to a pupil only by the placeholder, written exactly as given, and do not assume a gender.

${FORMAT_RULE}
${DATA_RULE}`;

  return { instructions, shape, data: figures };
}
