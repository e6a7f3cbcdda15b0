import type { Header } from '../spreadsheets/header';

/** What the templates of Kahoot and Blooket add to a heading. */
const NOTE = '(optional|required|max\\d+char(acter)?s|chooseatleastone|onlyincludeanswer)?';

export const OPTION_COLUMNS = [
  'Option A',
  'Option B',
  'Option C',
  'Option D',
  'Option E',
  'Option F',
] as const;

/** What a table of questions may have, whether it is a teacher's or the content team's. */
export const QUESTION_COLUMNS = [
  { title: 'Question', heading: heading('questions?|questiontext|stem|प्रश्न|ಪ್ರಶ್ನೆ'), required: true },
  { title: 'Option A', heading: optionHeading('aक', 1), required: true },
  { title: 'Option B', heading: optionHeading('bख', 2), required: true },
  { title: 'Option C', heading: optionHeading('cग', 3) },
  { title: 'Option D', heading: optionHeading('dघ', 4) },
  // Looked for only so that a question which has them is skipped, and not cut short.
  { title: 'Option E', heading: optionHeading('eङ', 5) },
  { title: 'Option F', heading: optionHeading('fच', 6) },
  { title: 'Difficulty', heading: heading('difficulty(level)?') },
  { title: 'Language', heading: heading('language') },
  { title: 'Solution', heading: heading('solution(steps)?|(answer)?explanation') },
  { title: 'Flashcard front', heading: heading('flashcard(front)?') },
  { title: 'Flashcard back', heading: heading('flashcardback') },
] as const;

export const ANSWER_COLUMN = {
  title: 'Answer',
  heading: heading(
    'ans|answer(key)?|key|correct|(correct|right)(ans|answers?|option|choice)|(सही)?उत्तर|(ಸರಿಯಾದ)?ಉತ್ತರ',
  ),
} as const;

/** Whether the options are headed 1, 2, 3 and not A, B, C. */
export function areOptionsNumbered({ found }: Header<string>): boolean {
  return found.some(({ title, heading }) => title === 'Option A' && /^\D+1(?!\d)/.test(heading));
}

function heading(words: string): RegExp {
  return new RegExp(`^(${words})${NOTE}$`);
}

function optionHeading(letters: string, number: number): RegExp {
  return heading(`[${letters}]|(opt|option|choice|answer|विकल्प|ಆಯ್ಕೆ)[${letters}${number}]`);
}
