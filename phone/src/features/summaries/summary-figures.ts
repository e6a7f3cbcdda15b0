import {
  MAX_SUMMED_PUPILS,
  MAX_SUMMED_TOPICS,
  placeholderOf,
  type SummaryFigures,
} from '@clicker/core/ai/summary';
import { weakestFirst } from '@clicker/core/insights/next-steps';
import { accuracyOf, attendanceOf, participationOf, type Tally } from '@clicker/core/results/tally';
import type { Routes } from '../../navigation/routes';
import type { Database } from '../../store/store';
import { readClass } from '../classes/classes';
import { readClassTotals } from '../insights/class-insights';
import { readTotals } from '../insights/figures';
import { readPupils } from '../roster/roster';

export interface NamedFigures {
  figures: SummaryFigures;
  /** In the order of the placeholders. They stay on the phone. */
  names: string[];
}

export async function readSummaryFigures(
  db: Database,
  { classId, enrollmentId, period }: Routes['AiSummary'],
  language: string,
): Promise<NamedFigures> {
  const { grade, board, subject } = await readClass(db, classId);
  const { total, topics, counts } = enrollmentId
    ? await readTotals(db, [enrollmentId], period)
    : await readClassTotals(db, classId, period);
  const roster = await readPupils(db, classId);
  const lowest = weakestFirst(
    roster.flatMap(({ id, rosterName }) => {
      const own = counts.get(id);
      return own ? { ...own, rosterName } : [];
    }),
  ).slice(0, MAX_SUMMED_PUPILS);

  return {
    names: lowest.map(({ rosterName }) => rosterName),
    figures: {
      about: enrollmentId ? 'pupil' : 'class',
      grade,
      board,
      subject,
      language,
      ...resultOf(total),
      participation: participationOf(total),
      attendance: attendanceOf(total),
      topics: bothEndsOf(weakestFirst(topics)).map((topic) => ({
        ...resultOf(topic),
        name: topic.name,
      })),
      pupils: lowest.map((pupil, index) => ({
        ...resultOf(pupil),
        placeholder: placeholderOf(index),
      })),
    },
  };
}

function resultOf(tally: Tally): Pick<SummaryFigures, 'accuracy' | 'answers'> {
  return { accuracy: accuracyOf(tally), answers: tally.marked };
}

function bothEndsOf<Topic>(topics: Topic[]): Topic[] {
  const half = MAX_SUMMED_TOPICS / 2;
  return topics.filter((_topic, index) => index < half || index >= topics.length - half);
}
