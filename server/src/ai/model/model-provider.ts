import { draftPlanSchema } from '@clicker/core/ai/lesson-plan';
import { sketchSchema } from '@clicker/core/ai/sketch';
import { summarySchema } from '@clicker/core/ai/summary';
import { tutorReplySchema } from '@clicker/core/ai/tutor';
import { insightSummaryPrompt } from '../prompts/insight-summary';
import { lessonPlanPrompt } from '../prompts/lesson-plan';
import { sketchPrompt } from '../prompts/sketch';
import { tutorPrompt } from '../prompts/tutor';
import type { AiProvider } from '../provider';
import { askerOf, type ModelSettings } from './ask';
import { draftQuiz } from './draft-quiz';

/** `timeoutMs` is for each call to the model, of which a long quiz takes several. */
export function modelProvider(model: ModelSettings, timeoutMs: number): AiProvider {
  const ask = askerOf(model, timeoutMs);
  return {
    quizDrafts: (order, work) => draftQuiz(ask, order, work),
    lessonPlan: (order, { signal }) => ask(lessonPlanPrompt(order), draftPlanSchema, signal),
    tutorSteps: (doubt, { signal }) => ask(tutorPrompt(doubt), tutorReplySchema, signal),
    insightSummary: (figures, { signal }) =>
      ask(insightSummaryPrompt(figures), summarySchema(figures), signal),
    sketchShapes: (order, { signal }) => ask(sketchPrompt(order), sketchSchema, signal),
  };
}
