import type { Header } from '../spreadsheets/header';
import type { TableRow } from '../spreadsheets/read-table';
import {
  ANSWER_COLUMN,
  type OptionHeadings,
  optionHeadingsOf,
  QUESTION_COLUMNS,
} from './question-columns';
import { URDU } from './urdu-words';

/** The columns of a teacher's table: our own export, or the template of Kahoot, Quizizz or Blooket. */
export const QUIZ_COLUMNS = [
  ...QUESTION_COLUMNS,
  ANSWER_COLUMN,
  {
    title: 'Chapter',
    heading: new RegExp(`^(chapter(name|title)?|${URDU.chapter}${URDU.nameOf}?)$`),
  },
  { title: 'Topic', heading: new RegExp(`^(topic(name)?|${URDU.topic}${URDU.nameOf}?)$`) },
  { title: 'Video link', heading: /^(video|youtube)(link|url)?$/ },
  { title: 'App data', heading: /^appdata$/ },
  { title: 'Question type', heading: /^(question)?type$/ },
  { title: 'Time limit', heading: /^time(limit|inseconds)/ },
] as const;

export type QuizColumn = (typeof QUIZ_COLUMNS)[number]['title'];
export type QuizCells = TableRow<QuizColumn>['cells'];

/** What the headings say about how to read the cells under them. */
export interface Layout extends OptionHeadings {
  /** In the other apps' templates, 2 is the second option even where another option says "2". */
  isKeyAPosition: boolean;
  isOurExport: boolean;
}

/** A teacher's own table may share a heading or two with a template, so one is not enough. */
function isTemplate(headings: ReadonlyMap<QuizColumn, string>): boolean {
  const has = (column: QuizColumn, pattern: RegExp): boolean =>
    pattern.test(headings.get(column) ?? '');
  const isQuizizz =
    has('Question', /^questiontext/) &&
    has('Question type', /^questiontype/) &&
    has('Option A', /^option1/) &&
    has('Answer', /^correctanswer/);
  const isKahootOrBlooket =
    has('Option A', /^answer1/) &&
    has('Answer', /^correctanswers(chooseatleastone|onlyincludeanswer)/);
  return isQuizizz || isKahootOrBlooket;
}

export function layoutOf(header: Header<QuizColumn>): Layout {
  const headings = new Map(header.found.map(({ title, heading }) => [title, heading]));
  const optionHeadings = optionHeadingsOf(header);
  return {
    ...optionHeadings,
    isKeyAPosition: optionHeadings.areNumbered && isTemplate(headings),
    isOurExport: headings.has('App data'),
  };
}
