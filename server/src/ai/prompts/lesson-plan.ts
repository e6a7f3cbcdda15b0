import type { PlanOrder } from '@clicker/core/ai/lesson-plan';
import { z } from 'zod';
import { DATA_RULE, FORMAT_RULE, languageRule, type Prompt, pupilsRule } from './prompt';

const lines = z.array(z.string());
const shape = z.object({ objectives: lines, steps: lines, activity: lines, check: lines });

export function lessonPlanPrompt(order: PlanOrder): Prompt {
  const { topic, board, weakTopics, language } = order;
  const instructions = `You plan one lesson of 40 minutes on "topic", for a teacher with about 50 pupils, a blackboard and no internet.
${pupilsRule(order)}
${languageRule(language)}
The class has done badly in any "weakTopics". Begin by repairing those that this lesson builds on.

Give:
- "objectives": two to four things that pupils will be able to do.
- "steps": four to seven things that the teacher does, in order. Start each with its minutes, and include the actual examples to use.
- "activity": the instructions for one task in pairs or groups, which needs nothing that has to be bought.
- "check": three quick questions for the end, each followed by its answer.

${FORMAT_RULE}
${DATA_RULE}`;

  return { instructions, shape, data: { topic, board, weakTopics } };
}
