import type { Cell } from '@clicker/core/export/csv';
import { accuracyOf, attendanceOf, participationOf } from '@clicker/core/results/tally';
import type { TFunction } from 'i18next';
import type { Counts } from '../insights/figures';

// The columns that every table of pupils or classes has, in a CSV and in a PDF.

export function countHeadings(t: TFunction): string[] {
  const inPercent = [t('results.accuracy'), t('insights.participation'), t('attendance.title')];
  return [
    ...inPercent.map((name) => t('reports.inPercent', { name })),
    t('progress.answered'),
    t('reports.asked'),
  ];
}

export function countCells(counts: Counts): Cell[] {
  return [
    accuracyOf(counts),
    participationOf(counts),
    attendanceOf(counts),
    counts.answered,
    counts.asked,
  ];
}
