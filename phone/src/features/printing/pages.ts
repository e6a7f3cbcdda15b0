import { buttonOf } from '@clicker/core/live/choice';
import type { OwnQuestion } from '@clicker/core/rows/question';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { QuizContent } from '../library/quizzes';
import { figureHtml, textHtml } from './html';

// A question is an inline block, so that it is not split between pages.
const STYLE = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 11pt/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { margin-bottom: 4mm; padding-bottom: 2mm; border-bottom: 1px solid; }
  h1 { margin: 0; font-size: 16pt; }
  p { margin: 0 0 1mm; white-space: pre-line; }
  article { display: inline-block; width: 100%; margin-bottom: 3mm; }
  .option { display: inline-block; box-sizing: border-box; width: 50%; padding: 1mm 6mm; }
  .step { padding: 0 6mm; font-size: 10pt; }
  .picture, .figure { display: block; max-width: 75mm; max-height: 60mm; margin: 1mm 6mm; }
  .figure { width: 75mm; text-anchor: middle; dominant-baseline: central; stroke-linecap: round; stroke-linejoin: round; }
`;

/** What pupils write on. Nothing in it tells the key. `pictures` holds data URIs by id. */
export function paperPage(
  quiz: QuizContent,
  pictures: ReadonlyMap<string, string>,
  t: TFunction,
): string {
  const lines = [
    quiz.exam && t('paper.facts', quiz.exam),
    t('paper.nameLine'),
    t('paper.instruction'),
  ];
  return page(quiz, lines, (question, number) => {
    const picture = pictures.get(question.pictureId ?? '');
    return [
      `<p><b>${number}.</b> ${textHtml(question.stem)}</p>`,
      question.figure ? figureHtml(question.figure) : '',
      picture ? `<img class="picture" src="${escapeHtml(picture)}">` : '',
      ...question.options.map(
        (option, index) => `<p class="option">(${buttonOf(index)}) ${textHtml(option)}</p>`,
      ),
    ];
  });
}

export function keyPage(quiz: QuizContent, t: TFunction): string {
  const lines = [
    t('paper.key'),
    quiz.exam && t('paper.marking', { ...quiz.exam, asked: quiz.questions.length }),
  ];
  return page(quiz, lines, ({ options, correctIndex, solution }, number) => [
    `<p><b>${number}. (${buttonOf(correctIndex)})</b> ${textHtml(options[correctIndex] ?? '')}</p>`,
    ...solution.map((step) => `<p class="step">${textHtml(step)}</p>`),
  ]);
}

function page(
  { title, language, questions }: QuizContent,
  headerLines: (string | null)[],
  partsOf: (question: OwnQuestion, number: number) => string[],
): string {
  const header = headerLines.map((line) => (line ? `<p>${escapeHtml(line)}</p>` : ''));
  const articles = questions.map(
    (question, index) => `<article dir="auto">${partsOf(question, index + 1).join('')}</article>`,
  );

  return `<!doctype html>
    <html lang="${escapeHtml(language)}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE}</style>
    <header><h1 dir="auto">${escapeHtml(title)}</h1>${header.join('')}</header>${articles.join('')}`;
}
