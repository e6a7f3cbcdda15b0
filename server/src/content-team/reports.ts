import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { buttonOf } from '@clicker/core/live/choice';
import { desc, isNull } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { questionReports } from '../tables/question-reports';
import { findQuestions } from '../content/find-questions';
import { complaintLine, type DatedComplaint, dateOf } from './complaints';
import { print } from './terminal';

interface ReportedQuestion {
  bankId: string;
  /** Null once it has left the bank. */
  question: BankQuestion | null;
  /** Newest first. Reporters are mostly children, so nothing says who they are. */
  reports: DatedComplaint[];
}

export async function printReports(db: Database, asJson: boolean): Promise<void> {
  const reported = await readReportedQuestions(db);
  if (asJson) print(JSON.stringify(reported));
  else if (reported.length === 0) print('No question has been reported.');
  else reported.flatMap(linesOf).forEach(print);
}

/** Those that most people have reported come first. */
async function readReportedQuestions(db: Database): Promise<ReportedQuestion[]> {
  const rows = await db
    .select()
    .from(questionReports)
    .where(isNull(questionReports.deletedAt))
    .orderBy(desc(questionReports.updatedAt));
  const questions = await findQuestions(db, [...new Set(rows.map(({ bankId }) => bankId))]);

  const byId = new Map<string, ReportedQuestion>();
  const reporters = new Map<string, Set<string>>();
  for (const { bankId, reporterId, reason, note, updatedAt } of rows) {
    reporters.set(bankId, (reporters.get(bankId) ?? new Set<string>()).add(reporterId));
    const reported = byId.get(bankId) ?? {
      bankId,
      question: questions.get(bankId) ?? null,
      reports: [],
    };
    reported.reports.push({ reason, note, date: dateOf(updatedAt) });
    byId.set(bankId, reported);
  }
  const peopleBehind = ({ bankId }: ReportedQuestion): number => reporters.get(bankId)?.size ?? 0;
  return [...byId.values()].sort((a, b) => peopleBehind(b) - peopleBehind(a));
}

function linesOf({ bankId, question, reports }: ReportedQuestion): string[] {
  const options = question?.options.map(
    (option, index) =>
      `  ${index === question.correctIndex ? '✓' : ' '} ${buttonOf(index)}. ${option}`,
  );
  return [
    `${bankId}  ${question?.stem ?? '(not in the bank)'}`,
    ...(options ?? []),
    ...reports.map((report) => `  ${complaintLine(report)}`),
    '',
  ];
}
