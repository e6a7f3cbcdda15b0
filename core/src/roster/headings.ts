import { nameKey } from '../text/name-key';
import { URDU } from './urdu-words';

/** Where a table keeps what we want, as positions among a line's cells. */
export interface Columns {
  /** One column, or the parts of a name in the order they are said. */
  name: number[];
  roll: number | undefined;
  /** Two lists stand side by side, so a line holds more than one pupil. */
  isRepeated: boolean;
}

// These patterns read text as `toWords` leaves it. A heading in another language is still left
// out when the lines below it are numbered.
const NAME = 'names?|नाम|नाव|নাম|નામ|ਨਾਮ|ନାମ|ಹೆಸರು|பெயர்|పేరు|പേര്|نام|اسم|الاسم';
const PUPIL =
  'students?|pupils?|child|learner|candidate|छात्र\\S*|विद्यार्थ\\S*|ছাত্র\\S*|વિદ્યાર્થી\\S*|ವಿದ್ಯಾರ್ಥಿ\\S*|மாணவர\\S*|విద్యార్థి\\S*|الطالب';
const FILLER = 'of|the|s|full|का|के';

const FULL_NAME = new RegExp(`^((${FILLER}) )?(${NAME}|${PUPIL})( (${NAME}|${PUPIL}|${FILLER}))*$`);
/** It needs the word for "name", since a word for "pupil" is also a girl's name. */
const URDU_FULL_NAME = new RegExp(
  `^((${URDU.pupil} )+(${URDU.of} ?)?${URDU.name}|${URDU.name}( ${URDU.pupil})+)$`,
);
const GIVEN_NAME = /^(students? (s )?)?(first|given) ?name$/;
const MIDDLE_NAME = /^(students? (s )?)?middle ?name$/;
const FAMILY_NAME = /^(students? (s )?)?(last|family|sur) ?name$/;

const ROLL = new RegExp(
  `^(class )?(roll ?(no|num|number)?$|r no$|रोल |अनुक्रमांक|हजेरी |রোল( |$)|ರೋಲ್ |${URDU.roll}( |$))`,
);
const SERIAL = new RegExp(
  `^((s|sl|si|sr|serial) ?)?(n|no|number)$|^(#|sl|sr|क्रमांक|${URDU.serial})$|^(क्र|क्रम|ಕ್ರ|ಕ್ರಮ)( |$)`,
);

const CLASS = new RegExp(
  `^(class|std|standard|कक्षा|इयत्ता|ತರಗತಿ|${URDU.class})( name|( and)? (section|sec|division|div))?$`,
);
const SECTION = new RegExp(
  `^(section|sec|division|div|सेक्शन|अनुभाग|तुकडी|ವಿಭಾಗ|${URDU.section})( name)?$`,
);
const PARENT =
  /^(name of (the )?)?(father|mother|parent|guardian|पिता|माता|ತಂದೆ|ತಾಯಿ)(s| s|ಯ| का)?( name| नाम| ಹೆಸರು)?$/;
const URDU_PARENT = new RegExp(`^(${URDU.name} )?${URDU.parent}( ?${URDU.of})?( ?${URDU.name})?$`);

const CAPTION_WORD =
  /(^| )(class|grade|std|standard|section|school|vidyalaya|students|pupils|boys|girls|names?|roster|attendance|(student|pupil) list|total|कक्षा|विद्यालय|सूची|इयत्ता|ತರಗತಿ|ಶಾಲೆ|வகுப்பு|తరగతి|শ্রেণি|الصف)( |$)/;
const URDU_CAPTION_WORD = new RegExp(`(^| )${URDU.caption}( |$)`);
/** Google Classroom puts these under its header, in the column of last names. */
const GRADEBOOK_ROW = /^(date|points)$/;
const CLASS_LABEL = /^\d{1,2}(-?[a-z]|(st|nd|rd|th)([ -][a-z])?)$/i;

/** The columns that a header row names, or undefined if these cells are not a header row. */
export function readHeader(cells: readonly string[]): Columns | undefined {
  // A pupil's own row may have "Student" in a column of roles, but no heading is a number.
  if (/^\p{Nd}/u.test(cells[0] ?? '')) return undefined;

  const headings = cells.map(toWords);
  const find = (pattern: RegExp): number | undefined => {
    const column = headings.findIndex((heading) => pattern.test(heading));
    return column === -1 ? undefined : column;
  };

  const givenName = find(GIVEN_NAME);
  // Beside another column of pupils' names, the Urdu one is its translation.
  const fullName = find(FULL_NAME) ?? (givenName === undefined ? find(URDU_FULL_NAME) : undefined);
  // Beside a surname, "Name" is the given name, unless that has a column too.
  const isWhole =
    fullName !== undefined &&
    (givenName !== undefined || /\bfull\b/.test(headings[fullName] ?? ''));
  const parts = isWhole
    ? [fullName]
    : [fullName ?? givenName, find(MIDDLE_NAME), find(FAMILY_NAME)];
  const name = parts.filter((column) => column !== undefined);
  if (name.length === 0) return undefined;

  const roll = find(ROLL) ?? find(SERIAL);
  const hasSecondName =
    headings.filter((heading) => FULL_NAME.test(heading) || URDU_FULL_NAME.test(heading)).length >
    1;
  const isRepeated = comesAgain(name[0], cells) || (hasSecondName && comesAgain(roll, cells));
  return { name, roll, isRepeated };
}

/** Brackets count here, as "Name (English)" and "Name (Hindi)" are one pupil's. */
function comesAgain(column: number | undefined, cells: readonly string[]): boolean {
  const keys = cells.map(nameKey);
  return column !== undefined && keys.includes(keys[column] ?? '', column + 1);
}

/** Where a header row has the class and then the section, as far as it has them. */
export function classColumnsOf(cells: readonly string[]): number[] {
  const headings = cells.map(toWords);
  const section = headings.findIndex((heading) => SECTION.test(heading));
  const named = headings.findIndex((heading) => CLASS.test(heading));
  // With no section beside it, a grade may as well be a mark.
  const grade = named === -1 && section !== -1 ? headings.indexOf('grade') : named;
  return [grade, section].filter((column) => column !== -1);
}

/** Whether this heads a column of names that are not the pupils'. */
export function isParentHeading(text: string): boolean {
  const words = toWords(text);
  return PARENT.test(words) || URDU_PARENT.test(words);
}

/** Whether this speaks of the list rather than a pupil: "Class 6 B", "Girls" or "Total". */
export function isCaption(text: string): boolean {
  const words = toWords(text);
  return CAPTION_WORD.test(words) || URDU_CAPTION_WORD.test(words) || GRADEBOOK_ROW.test(words);
}

/** Whether this is "6B" or "6th A", which would otherwise pass for roll number 6. */
export function isClassLabel(text: string): boolean {
  return CLASS_LABEL.test(text);
}

/** "Student's Name (in capitals)" becomes "student s name". */
function toWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{M}\p{Nd}#]+/gu, ' ')
    .replace(/ #/g, '')
    .trim();
}
