import { desc, isNotNull } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { tutorTurns } from '../tables/tutor-turns';
import { complaintLine, dateOf } from './complaints';
import { print } from './terminal';

/** Newest first. Only the turn that was reported is shown, and nothing says whose it is. */
export async function printTutorReports(db: Database): Promise<void> {
  const turns = await db
    .select()
    .from(tutorTurns)
    .where(isNotNull(tutorTurns.complaint))
    .orderBy(desc(tutorTurns.updatedAt));
  if (turns.length === 0) print('No reply has been reported.');

  for (const { complaint, updatedAt, material, question, kind, steps } of turns) {
    if (complaint) print(complaintLine({ ...complaint, date: dateOf(updatedAt) }));
    if (material) print(`  About: ${material}`);
    print(`  Asked: ${question ?? ''}`);
    print(`  Taken for: ${kind}`);
    steps.forEach((step, index) => print(`  ${index + 1}. ${step}`));
    print('');
  }
}
