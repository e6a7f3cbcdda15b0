import { buttonOf } from '@clicker/core/live/choice';
import type { AskedQuestion } from '@clicker/core/rows/question';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { directionOf } from '../../i18n/direction';
import type { QuizContent } from '../library/quizzes';
import { documentOf, headerOf } from './document';
import { figureHtml, textHtml } from './html';

// A question is an inline block, so that it is not split between pages.
const style = `
  article { display: inline-block; width: 100%; margin-bottom: 3mm; }
  .option { display: inline-block; box-sizing: border-box; width: 50%; padding: 1mm 6mm; }
  .step { padding: 0 6mm; font-size: 10pt; }
  .picture, .figure { display: block; max-width: 75mm; max-height: 60mm; margin: 1mm 6mm; }
  .figure { direction: ltr; width: 75mm; text-anchor: middle; dominant-baseline: central; stroke-linecap: round; stroke-linejoin: round; }
`;

/** Data URIs by id. */
type Pictures = ReadonlyMap<string, string>;

export interface Worksheet {
  /** What stands under the title, such as the pupil's name. */
  lines: (string | null)[];
  questions: AskedQuestion[];
}

/** What pupils write on, each worksheet from a new page. Nothing in it tells the key. */
export function worksheetPages(
  { title, language }: { title: string; language?: string },
  worksheets: Worksheet[],
  pictures: Pictures,
): string {
  const sections = worksheets.map(({ lines, questions }) => {
    const articles = questions.map((question, index) => askedHtml(question, index + 1, pictures));
    return `<section>${headerOf(title, lines)}${articles.join('')}</section>`;
  });
  return documentOf({ title, language, style, body: sections.join('') });
}

export function paperPage(quiz: QuizContent, pictures: Pictures, t: TFunction): string {
  const lines = [
    quiz.exam && t('paper.facts', quiz.exam),
    t('paper.nameLine'),
    t('paper.instruction'),
  ];
  return worksheetPages(quiz, [{ lines, questions: quiz.questions }], pictures);
}

export function keyPage({ title, language, exam, questions }: QuizContent, t: TFunction): string {
  const lines = [t('paper.key'), exam && t('paper.marking', { ...exam, asked: questions.length })];
  const articles = questions.map(({ stem, options, correctIndex, solution }, index) =>
    articleOf(stem, [
      `<p><b>${index + 1}. (${buttonOf(correctIndex)})</b> ${apart(options[correctIndex] ?? '')}</p>`,
      ...solution.map((step) => `<p class="step">${apart(step)}</p>`),
    ]),
  );
  return documentOf({ title, language, style, body: headerOf(title, lines) + articles.join('') });
}

function askedHtml(question: AskedQuestion, number: number, pictures: Pictures): string {
  const picture = pictures.get(question.pictureId ?? '');
  return articleOf(question.stem, [
    `<p><b>${number}.</b> ${textHtml(question.stem)}</p>`,
    question.figure ? figureHtml(question.figure) : '',
    picture ? `<img class="picture" src="${escapeHtml(picture)}">` : '',
    ...question.options.map(
      (option, index) => `<p class="option">(${buttonOf(index)}) ${apart(option)}</p>`,
    ),
  ]);
}

/** In its own direction, or "−5" would print as "5−" in an Urdu question. */
function apart(text: string): string {
  return `<span dir="${directionOf(text)}">${textHtml(text)}</span>`;
}

function articleOf(stem: string, parts: string[]): string {
  return `<article dir="${directionOf(stem)}">${parts.join('')}</article>`;
}
