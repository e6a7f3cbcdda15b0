import { type Cell, csvOf } from '@clicker/core/export/csv';
import { toReteach, weakestFirst } from '@clicker/core/insights/next-steps';
import { restsOnFewAnswers } from '@clicker/core/results/mastery';
import { accuracyOf } from '@clicker/core/results/tally';
import type { Topic } from '@clicker/core/results/topics';
import type { Class } from '@clicker/core/rows/class';
import type { TFunction } from 'i18next';
import type { Database } from '../../store/store';
import { summedTally, tallies } from '../../store/tally-tables';
import { readClass } from '../classes/classes';
import { type PupilFigures, readClassInsights } from '../insights/class-insights';
import { type Figures, isCounted, readFigures } from '../insights/figures';
import { missingText, type MissingWork, readMissingWork } from '../insights/missing-work';
import { type Period, periodText } from '../insights/period';
import { headerOf } from '../printing/document';
import { pupilName } from '../roster/pupil-name';
import { readPupil, readPupils } from '../roster/roster';
import { countCells, countHeadings } from './columns';
import type { Report } from './report';
import { figuresHtml, noteHtml, pdfOf, tableHtml, topicsHtml } from './report-html';

/** What fits on a pupil's one page. */
const TOPICS_PER_PUPIL = 14;

interface Scope {
  classId: string;
  period: Period;
  now: number;
}

/** A row for each pupil in roll order, with a column of accuracy for each topic. */
export async function classCsv(
  db: Database,
  { classId, period, now }: Scope,
  t: TFunction,
): Promise<Report> {
  const { taught, pupils, topics } = await readClassInsights(db, classId, period);
  const { pupilId, topicId } = tallies;
  const cells = await db
    .select({ ...summedTally, pupilId, topicId })
    .from(tallies)
    .where(
      isCounted(
        pupils.map(({ pupil }) => pupil.id),
        period,
      ),
    )
    .groupBy(pupilId, topicId);
  const accuracies = new Map(
    cells.map((cell) => [[cell.pupilId, cell.topicId].join(), accuracyOf(cell)]),
  );

  const headings = [
    ...pupilHeadings(t),
    ...topics.map(({ name }) => t('reports.inPercent', { name })),
  ];
  const rows: Cell[][] = [];
  for (const figures of pupils) {
    const byTopic = topics.map(({ id }) => accuracies.get([figures.pupil.id, id].join()) ?? null);
    rows.push([...(await readPupilCells(db, figures, period, now)), ...byTopic]);
  }
  return { title: titleOf(taught), format: 'csv', content: csvOf([headings, ...rows]) };
}

export async function classReport(
  db: Database,
  { classId, period, now }: Scope,
  t: TFunction,
): Promise<Report> {
  const insights = await readClassInsights(db, classId, period);
  const title = titleOf(insights.taught);
  const rows: Cell[][] = [];
  for (const figures of insights.pupils) rows.push(await readPupilCells(db, figures, period, now));
  return pdfOf(title, [
    headerOf(title, [periodText(period, t)]),
    figuresHtml(insights, t),
    noteHtml(t('review.reteach'), namesOf(toReteach(insights.topics))),
    topicsHtml(t('insights.byTopic'), weakestFirst(insights.topics), t),
    tableHtml(t('classes.pupils'), pupilHeadings(t), rows),
  ]);
}

/** A page for each pupil of the class, or for one. It names no other pupil. */
export async function pupilReports(
  db: Database,
  { classId, period, now, enrollmentId }: Scope & { enrollmentId?: string },
  t: TFunction,
): Promise<Report> {
  const taught = await readClass(db, classId);
  const only = enrollmentId ? await readPupil(db, enrollmentId) : null;

  const pages: string[] = [];
  for (const pupil of only ? [only] : await readPupils(db, classId)) {
    const header = headerOf(pupilName(pupil, t), [`${titleOf(taught)} · ${periodText(period, t)}`]);
    const figures = await readFigures(db, [pupil.id], period);
    const missing = await readMissingWork(db, pupil, period, now);
    pages.push(`<section>${header}${pupilHtml(figures, missing, t)}</section>`);
  }
  return pdfOf(
    [taught.name, only?.rollNumber, only?.rosterName ?? t('classes.pupils')].join(' '),
    pages,
  );
}

function pupilHtml(figures: Figures, missing: MissingWork[], t: TFunction): string {
  const { topics } = figures;
  const sure = topics.filter((topic) => !restsOnFewAnswers(topic));
  const strongest = weakestFirst(sure, 'strong').slice(-3);
  const title =
    topics.length > TOPICS_PER_PUPIL ? t('reports.latestTopics') : t('insights.byTopic');
  return [
    figuresHtml(figures, t),
    noteHtml(t('reports.doingWell'), namesOf(strongest)),
    noteHtml(t('reports.toPractise'), namesOf(toReteach(sure))),
    noteHtml(`${t('reports.notHandedIn')}: ${missing.length}`, missingText(missing)),
    topicsHtml(title, topics.slice(-TOPICS_PER_PUPIL), t),
  ].join('');
}

function titleOf({ name, subject }: Class): string {
  return `${name} · ${subject}`;
}

function namesOf(topics: Topic[]): string {
  return topics.map(({ name }) => name).join(' · ');
}

function pupilHeadings(t: TFunction): string[] {
  return [t('reports.roll'), t('reports.name'), ...countHeadings(t), t('reports.notHandedIn')];
}

async function readPupilCells(
  db: Database,
  { pupil, counts }: PupilFigures,
  period: Period,
  now: number,
): Promise<Cell[]> {
  const missing = await readMissingWork(db, pupil, period, now);
  return [pupil.rollNumber, pupil.rosterName, ...countCells(counts), missing.length];
}
