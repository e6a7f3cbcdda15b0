import { builtInQuestion } from '@clicker/content/bank';
import type { PracticeSheet } from '@clicker/core/rows/practice-sheet';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { desc, eq, inArray } from 'drizzle-orm';
import { downloadedQuestions } from '../../store/content-tables';
import { firstRow } from '../../store/first-row';
import { attempts } from '../../store/homework-tables';
import { practiceSheets } from '../../store/practice-tables';
import type { Database, Store } from '../../store/store';
import { type Draw, drawToAsk } from '../practice/draw';

const LISTED_TESTS = 10;

interface MockTest extends Draw {
  title: string;
  durationMin: number;
}

/** Gives the attempt's id, or null when the topics have no questions. */
export async function beginMockTest(store: Store, test: MockTest): Promise<string | null> {
  const { course, title, durationMin } = test;
  const questions = await drawToAsk(store, test);
  if (questions.length === 0) return null;

  const id = store.newId();
  const purpose = { kind: 'mockTest' as const, ...course };
  const attempt = { id, purpose, title, durationMin, questions, answers: [] };
  await store.editLocally((db) =>
    db.insert(attempts).values({ ...attempt, startedAt: store.now() }),
  );
  return id;
}

export function readLatestMockTests(db: Database): Promise<PracticeSheet[]> {
  return db
    .select()
    .from(practiceSheets)
    .where(eq(practiceSheets.kind, 'mockTest'))
    .orderBy(desc(practiceSheets.submittedAt))
    .limit(LISTED_TESTS);
}

export interface MockResult {
  sheet: PracticeSheet;
  /** Under their bank ids. One that was downloaded only on another phone is left out. */
  questions: AskedQuestion[];
}

export async function readMockResult(db: Database, sheetId: string): Promise<MockResult> {
  const sheet = firstRow(
    await db.select().from(practiceSheets).where(eq(practiceSheets.id, sheetId)),
  );
  const downloaded = await db
    .select()
    .from(downloadedQuestions)
    .where(inArray(downloadedQuestions.id, sheet.bankIds));

  const questions = sheet.bankIds.flatMap((id) => {
    const question = downloaded.find((row) => row.id === id)?.question ?? builtInQuestion(id);
    return question ? { ...NO_DETAILS, ...question, id } : [];
  });
  return { sheet, questions };
}
