import { z } from 'zod';
import { topic } from '../ai/fields';
import { grade, id, language, syncedRow, text } from './fields';

export const PLAN_SECTIONS = ['objectives', 'steps', 'activity', 'check'] as const;

export type PlanSection = (typeof PLAN_SECTIONS)[number];

/** Each section is a list of lines. */
export type PlanBody = Record<PlanSection, string[]>;

export function planBodySchemaOf(
  line: (maxLength: number) => z.ZodType<string, string>,
): z.ZodType<PlanBody, PlanBody> {
  return z.record(z.enum(PLAN_SECTIONS), z.array(line(1000)).min(1).max(20));
}

export const planContentSchema = z.object({ topic, grade, language, body: planBodySchemaOf(text) });

export type PlanContent = z.infer<typeof planContentSchema>;

export const lessonPlanSchema = syncedRow.extend({ ...planContentSchema.shape, ownerId: id });

export type LessonPlan = z.infer<typeof lessonPlanSchema>;
