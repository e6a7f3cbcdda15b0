import { z } from 'zod';
import { name } from '../rows/fields';
import { valueOfDigits } from '../text/digits';
import { audienceSchema, modelText } from './fields';

export const MAX_SUMMED_TOPICS = 10;
export const MAX_SUMMED_PUPILS = 6;

const PLACEHOLDER = /\[?PUPIL(\d+)\]?/g;
const PERCENTAGE = /(\d+(?:\.\d+)?)\s?[%٪]|[%٪](\d+)/g;

const percent = z.int().min(0).max(100).nullable();
const result = z.object({ accuracy: percent, answers: z.int().min(0) });

export const summaryFiguresSchema = audienceSchema.extend({
  about: z.enum(['class', 'pupil']),
  subject: name,
  ...result.shape,
  participation: percent,
  attendance: percent,
  topics: z.array(result.extend({ name })).max(MAX_SUMMED_TOPICS),
  pupils: z
    .array(result.extend({ placeholder: z.string().regex(/^\[PUPIL\d\]$/) }))
    .max(MAX_SUMMED_PUPILS),
});

/** It has no field that could hold a person's name. */
export type SummaryFigures = z.infer<typeof summaryFiguresSchema>;

export interface Summary {
  overview: string;
  nextSteps: string[];
}

/** A summary may name only the pupils, and quote only the percentages, that it was given. */
export function summarySchema(figures: SummaryFigures): z.ZodType<Summary> {
  const { accuracy, participation, attendance, topics, pupils } = figures;
  const givenText = JSON.stringify(figures);
  const placeholders = numbersIn(givenText, PLACEHOLDER);
  const percentages = [
    ...[accuracy, participation, attendance],
    ...[...topics, ...pupils].map((each) => each.accuracy),
    ...numbersIn(givenText, PERCENTAGE),
  ];
  const sentences = modelText(1000)
    .refine((text) => numbersIn(text, PLACEHOLDER).every((each) => placeholders.includes(each)))
    .refine((text) => numbersIn(text, PERCENTAGE).every((each) => percentages.includes(each)));

  return z.object({ overview: sentences, nextSteps: z.array(sentences).min(1).max(5) });
}

export function placeholderOf(index: number): string {
  return `[PUPIL${index + 1}]`;
}

/** Also where a model has dropped the brackets. */
export function withNames(text: string, names: readonly string[]): string {
  return text.replace(PLACEHOLDER, (found, number) => names[Number(number) - 1] ?? found);
}

function numbersIn(text: string, pattern: RegExp): number[] {
  const inLatinDigits = text.replace(/\p{Nd}/gu, (digit) => String(valueOfDigits(digit)));
  return Array.from(inLatinDigits.matchAll(pattern), ([, one, other]) => Number(one ?? other));
}
