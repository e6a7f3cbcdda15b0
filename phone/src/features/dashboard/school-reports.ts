import { type Cell, csvOf } from '@clicker/core/export/csv';
import { weakestFirst } from '@clicker/core/insights/next-steps';
import type { TFunction } from 'i18next';
import { schools } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { periodText } from '../insights/period';
import { headerOf } from '../printing/document';
import { countCells, countHeadings } from '../reports/columns';
import type { Report } from '../reports/report';
import { figuresHtml, pdfOf, tableHtml, topicsHtml } from '../reports/report-html';
import { syncedText, teacherText } from './class-words';
import { compare, COMPARISONS } from './comparisons';
import { type Filter, readDashboard } from './dashboard';

const WEAKEST_TOPICS = 10;

export async function schoolCsv(db: Database, filter: Filter, t: TFunction): Promise<Report> {
  const { classes } = await readDashboard(db, filter);
  const headings = [
    t('sync.tables.classes'),
    t('classes.grade'),
    t('classes.subject'),
    t('roles.teacher'),
    ...countHeadings(t),
    t('sync.title'),
  ];
  const rows = classes.map((each): Cell[] => [
    each.name,
    each.grade,
    each.subject,
    teacherText(each, t),
    ...countCells(each.counts),
    syncedText(each, t),
  ]);
  return { title: await readSchoolName(db), format: 'csv', content: csvOf([headings, ...rows]) };
}

export async function schoolReport(db: Database, filter: Filter, t: TFunction): Promise<Report> {
  const dashboard = await readDashboard(db, filter);
  const { classes, allClasses, topics } = dashboard;
  const title = await readSchoolName(db);
  const tables = COMPARISONS.map((comparison) => {
    const rows = compare(classes, comparison, t).map((row) => [
      [row.name, ...row.notes].join(' · '),
      ...countCells(row),
    ]);
    return tableHtml(
      t(`dashboard.compare.${comparison}`),
      [t('reports.name'), ...countHeadings(t)],
      rows,
    );
  });

  return pdfOf(title, [
    headerOf(title, [
      periodText(filter.period, t),
      t('dashboard.covered', { number: classes.length, total: allClasses.length }),
    ]),
    figuresHtml(dashboard, t),
    topicsHtml(t('dashboard.weakest'), weakestFirst(topics).slice(0, WEAKEST_TOPICS), t),
    ...tables,
  ]);
}

async function readSchoolName(db: Database): Promise<string> {
  const [school] = await db.select().from(schools);
  return school?.name ?? '';
}
