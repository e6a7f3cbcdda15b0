import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SyncedTable } from '../sync/synced-table';
import { activityImages } from '../tables/activity-images';
import { certificates } from '../tables/certificates';
import { flashcards } from '../tables/flashcards';
import { folders } from '../tables/folders';
import { kits } from '../tables/kits';
import { lessonPlans } from '../tables/lesson-plans';
import { notes, noteShapes } from '../tables/notes';
import { placements } from '../tables/placements';
import { practiceSheets } from '../tables/practice-sheets';
import { questionReports } from '../tables/question-reports';
import { questions } from '../tables/questions';
import { quizzes } from '../tables/quizzes';
import { tutorTurns } from '../tables/tutor-turns';

/** Rows that are a person's and not a school's. They move with their owner, and are erased with them. */
export const OWN_ROWS: { table: SyncedTable<unknown>; ownerId: PgColumn }[] = [
  { table: kits, ownerId: kits.id },
  { table: folders, ownerId: folders.ownerId },
  { table: questions, ownerId: questions.ownerId },
  { table: quizzes, ownerId: quizzes.ownerId },
  { table: placements, ownerId: placements.ownerId },
  { table: questionReports, ownerId: questionReports.reporterId },
  { table: practiceSheets, ownerId: practiceSheets.studentId },
  { table: flashcards, ownerId: flashcards.studentId },
  { table: certificates, ownerId: certificates.studentId },
  { table: tutorTurns, ownerId: tutorTurns.studentId },
  { table: lessonPlans, ownerId: lessonPlans.ownerId },
  { table: activityImages, ownerId: activityImages.id },
  { table: notes, ownerId: notes.ownerId },
  { table: noteShapes, ownerId: noteShapes.ownerId },
];
