import { GRADES } from '../rows/fields';
import { valueOfDigits } from '../text/digits';
import { nameKey } from '../text/name-key';
import { skipRow } from './row-problem';

export const GRADE_HEADING = /^(grade|class|standard|std)$/;

const ROMAN_GRADES = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];
const GRADE = /^(?:grade|class|std\.?)?(?:(\p{Nd}{1,2})(?:st|nd|rd|th|\.0+)?|([ivx]+))$/u;

/** 6, 6th, VI or Class 6. */
export function gradeOf(text: string): number {
  const [, digits, roman = ''] = GRADE.exec(nameKey(text)) ?? [];
  const grade = digits ? valueOfDigits(digits) : ROMAN_GRADES.indexOf(roman) + 1;
  return GRADES.includes(grade) ? grade : skipRow({ code: 'unknownGrade', value: text });
}

/** Equal for two ways of writing one board, such as CBSE and c.b.s.e. */
export function boardKey(board: string): string {
  return nameKey(board).replaceAll('.', '');
}

/** Equal for two ways of writing one subject. */
export function subjectKey(subject: string): string {
  return nameKey(subject).replace(/^maths?$/, 'mathematics');
}
