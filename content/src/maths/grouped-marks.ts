import type { Figure } from '@clicker/core/rows/figure';
import type { TemplateLanguage } from '../bilingual';
import { type ClassInterval, groupedTable } from '../figures/grouped-table';
import { type ChoicesOf, range } from '../generator/values';
import { sum } from './numbers';

/** The marks of some pupils in five classes of equal width, with frequencies f1 to f5. */
export interface GroupedMarks {
  scale: { start: number; width: number };
  f1: number;
  f2: number;
  f3: number;
  f4: number;
  f5: number;
}

export const GROUPED_MARKS: ChoicesOf<GroupedMarks> = {
  scale: [
    { start: 0, width: 10 },
    { start: 0, width: 20 },
    { start: 30, width: 10 },
    { start: 50, width: 10 },
  ],
  f1: range(2, 9),
  f2: range(3, 14),
  f3: range(4, 18),
  f4: range(3, 14),
  f5: range(2, 9),
};

const HEADINGS: Record<TemplateLanguage, [string, string]> = {
  en: ['Marks', 'Pupils'],
  hi: ['प्राप्तांक', 'विद्यार्थी'],
};

export function classesOf({
  scale: { start, width },
  f1,
  f2,
  f3,
  f4,
  f5,
}: GroupedMarks): ClassInterval[] {
  return [f1, f2, f3, f4, f5].map((frequency, index) => ({
    lower: start + index * width,
    upper: start + (index + 1) * width,
    frequency,
  }));
}

export function pupilsIn(classes: readonly ClassInterval[]): number {
  return sum(classes.map(({ frequency }) => frequency));
}

export function classMark({ lower, upper }: ClassInterval): number {
  return (lower + upper) / 2;
}

export function marksTable(marks: GroupedMarks, language: TemplateLanguage): Figure {
  return groupedTable(HEADINGS[language], classesOf(marks));
}
