import { type Cell, csvOf } from '@clicker/core/export/csv';
import { scoreOf } from '@clicker/core/homework/status';
import type { Tally } from '@clicker/core/results/tally';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Database } from '../../store/store';
import { Table } from '../../ui/icons';
import { readClass } from '../classes/classes';
import type { Report } from './report';
import { ReportRow } from './ReportRow';

interface PupilsMarks {
  pupil: Enrollment;
  /** In words, such as "Absent". */
  status: string;
  /** Null for a pupil who did not take part. */
  tally: Tally | null;
}

interface Props {
  activity: { classId: string; title: string };
  /** Null unless it is an exam. */
  totalMarks: number | null;
  pupils: PupilsMarks[];
}

/** Shares the marks of one session or assignment as a spreadsheet. */
export function MarksRow({ activity, totalMarks, pupils }: Props): ReactNode {
  const { t } = useTranslation();
  const columns = ['roll', 'name', 'status', 'marks', 'outOf'] as const;

  function cellsOf({ pupil, status, tally }: PupilsMarks): Cell[] {
    const score = tally && scoreOf(tally, totalMarks);
    return [
      pupil.rollNumber,
      pupil.rosterName,
      status,
      score?.scored ?? null,
      score?.total ?? null,
    ];
  }

  async function make(db: Database): Promise<Report> {
    const { name } = await readClass(db, activity.classId);
    const content = csvOf([
      columns.map((column) => t(`reports.${column}`)),
      ...pupils.map(cellsOf),
    ]);
    return { title: `${name} ${activity.title}`, format: 'csv', content };
  }

  return (
    <ReportRow
      icon={Table}
      title={t('reports.marksCsv')}
      detail={t('reports.marksCsvDetail')}
      make={make}
    />
  );
}
