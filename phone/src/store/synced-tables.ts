import type { Rows, TableName } from '@clicker/core/rows/tables';
import { lessonPlans, tutorTurns } from './ai-tables';
import { activityImages, notes, noteShapes } from './classroom-tables';
import { assignmentItems, assignments, assignmentStarts } from './homework-tables';
import { folders, placements, questionReports, questions, quizzes } from './library-tables';
import { certificates, flashcards, practiceSheets } from './practice-tables';
import { corrections, sessions, sheets } from './result-tables';
import {
  classes,
  curriculumEntries,
  enrollments,
  kits,
  parentLinks,
  schools,
  users,
} from './school-tables';
import { classTallies, syncTimes } from './tally-tables';

export const syncedTables = {
  schools,
  users,
  parentLinks,
  curriculumEntries,
  questionReports,
  kits,
  classes,
  enrollments,
  folders,
  questions,
  quizzes,
  placements,
  sessions,
  assignmentItems,
  assignments,
  assignmentStarts,
  corrections,
  sheets,
  classTallies,
  syncTimes,
  practiceSheets,
  flashcards,
  certificates,
  tutorTurns,
  lessonPlans,
  activityImages,
  notes,
  noteShapes,
} satisfies { [Table in TableName]: { $inferSelect: Rows[Table] } };
