import { z } from 'zod';
import { name } from '../rows/fields';
import { type PlanBody, planBodySchemaOf } from '../rows/lesson-plan';
import { audienceSchema, modelText, topic } from './fields';

export const MAX_WEAK_TOPICS = 5;

export const planOrderSchema = audienceSchema.extend({
  topic,
  weakTopics: z.array(name).max(MAX_WEAK_TOPICS),
});

export type PlanOrder = z.infer<typeof planOrderSchema>;

export const draftPlanSchema: z.ZodType<PlanBody> = planBodySchemaOf(modelText);
