import { type BankCount, countBank } from '@clicker/content/audit/count';
import { allProblemsOf } from '@clicker/content/audit/problems';
import { SUBJECTS, verifySubject } from '@clicker/content/audit/verify';
import { ContentError } from './content-error';
import { formatCount, print, remark } from './terminal';

export function printCount(asJson: boolean): void {
  remark('Writing out every built-in question…');
  const count = countBank();
  if (asJson) print(JSON.stringify(count));
  else tableOf(count).forEach(print);
}

function tableOf(count: BankCount): string[] {
  const rows = [...count.bySubjectAndGrade, { ...count, subject: 'All', grade: '' }];
  return [
    lineOf('Subject', ['Grade', 'Distinct', 'Templates', 'Written']),
    ...rows.map(({ subject, grade, distinct, templates, written }) =>
      lineOf(subject, [String(grade), ...[distinct, templates, written].map(formatCount)]),
    ),
    `Chapters without questions: ${count.chaptersWithoutQuestions}`,
  ];
}

function lineOf(subject: string, figures: string[]): string {
  return subject.padEnd(16) + figures.map((figure) => figure.padStart(11)).join('');
}

export function verifyBank(): void {
  let faultCount = 0;
  for (const subject of SUBJECTS) {
    remark(`Checking ${subject}…`);
    const { checked, faults, guessingScores } = verifySubject(subject, allProblemsOf);
    const scores = Object.entries(guessingScores).map(
      ([trick, score]) => `${trick} ${(100 * score).toFixed(1)}%`,
    );

    print(`${subject}: ${formatCount(checked)} checked, ${formatCount(faults.length)} faults`);
    print(`  Always picking: ${scores.join(', ')}`);
    for (const fault of faults) print(`  ${fault}`);
    faultCount += faults.length;
  }
  if (faultCount > 0) throw new ContentError(`Faults found: ${formatCount(faultCount)}.`);
}
