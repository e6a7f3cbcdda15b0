import { z } from 'zod';
import type { PlanBody } from '../rows/lesson-plan';
import type { Role } from '../rows/user';
import { draftPlanSchema, type PlanOrder, planOrderSchema } from './lesson-plan';
import { type QuizDrafts, quizDraftsSchema, type QuizOrder, quizOrderSchema } from './quiz-drafts';
import { type Sketch, type SketchOrder, sketchOrderSchema, sketchSchema } from './sketch';
import { type Summary, type SummaryFigures, summaryFiguresSchema, summarySchema } from './summary';
import { type Doubt, doubtSchema, type TutorReply, tutorReplySchema } from './tutor';

export interface AiInputs {
  quizDrafts: QuizOrder;
  lessonPlan: PlanOrder;
  tutorSteps: Doubt;
  insightSummary: SummaryFigures;
  sketchShapes: SketchOrder;
}

export interface AiResults {
  quizDrafts: QuizDrafts;
  lessonPlan: PlanBody;
  tutorSteps: TutorReply;
  insightSummary: Summary;
  sketchShapes: Sketch;
}

export type AiTask = keyof AiInputs;

export interface AiRequest<Task extends AiTask = AiTask> {
  task: Task;
  input: AiInputs[Task];
}

export const aiRequestSchema: z.ZodType<AiRequest> = z.discriminatedUnion('task', [
  z.object({ task: z.literal('quizDrafts'), input: quizOrderSchema }),
  z.object({ task: z.literal('lessonPlan'), input: planOrderSchema }),
  z.object({ task: z.literal('tutorSteps'), input: doubtSchema }),
  z.object({ task: z.literal('insightSummary'), input: summaryFiguresSchema }),
  z.object({ task: z.literal('sketchShapes'), input: sketchOrderSchema }),
]);

const resultSchemas: { [Task in AiTask]: (input: AiInputs[Task]) => z.ZodType<AiResults[Task]> } = {
  quizDrafts: quizDraftsSchema,
  lessonPlan: () => draftPlanSchema,
  tutorSteps: () => tutorReplySchema,
  insightSummary: summarySchema,
  sketchShapes: () => sketchSchema,
};

export function resultSchemaOf<Task extends AiTask>({
  task,
  input,
}: AiRequest<Task>): z.ZodType<AiResults[Task]> {
  return resultSchemas[task](input);
}

export function roleThatAsks(task: AiTask): Role {
  return task === 'tutorSteps' ? 'student' : 'teacher';
}
