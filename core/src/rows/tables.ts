import type { z } from 'zod';
import { type ActivityImage, activityImageSchema } from './activity-image';
import {
  type Assignment,
  type AssignmentItem,
  assignmentItemSchema,
  assignmentSchema,
  type AssignmentStart,
  assignmentStartSchema,
} from './assignment';
import { type Certificate, certificateSchema } from './certificate';
import { type Class, classSchema } from './class';
import { type ClassTally, classTallySchema, type SyncTime, syncTimeSchema } from './class-tally';
import { type Correction, correctionSchema } from './correction';
import { type CurriculumEntry, curriculumEntrySchema } from './curriculum-entry';
import { type Enrollment, enrollmentSchema } from './enrollment';
import { type Flashcard, flashcardSchema } from './flashcard';
import { type Folder, folderSchema } from './folder';
import { type Kit, kitSchema } from './kit';
import { type LessonPlan, lessonPlanSchema } from './lesson-plan';
import { type Note, noteSchema, type NoteShape, noteShapeSchema } from './note';
import { type ParentLink, parentLinkSchema } from './parent-link';
import { type Placement, placementSchema } from './placement';
import { type PracticeSheet, practiceSheetSchema } from './practice-sheet';
import { type Question, questionSchema } from './question';
import { type QuestionReport, questionReportSchema } from './question-report';
import { type Quiz, quizSchema } from './quiz';
import { type School, schoolSchema } from './school';
import { type Session, sessionSchema } from './session';
import { type Sheet, sheetSchema } from './sheet';
import { type TutorTurn, tutorTurnSchema } from './tutor-turn';
import { type User, userSchema } from './user';

/** The tables that sync, parents before children. */
export const TABLE_NAMES = [
  'schools',
  'users',
  'parentLinks',
  'curriculumEntries',
  'questionReports',
  'kits',
  'classes',
  'enrollments',
  'folders',
  'questions',
  'quizzes',
  'placements',
  'sessions',
  // Ahead of their assignment, so that no pupil gets it without their own questions.
  'assignmentItems',
  'assignments',
  'assignmentStarts',
  'corrections',
  'sheets',
  'classTallies',
  'syncTimes',
  'practiceSheets',
  'flashcards',
  'certificates',
  'tutorTurns',
  'lessonPlans',
  'activityImages',
  'notes',
  'noteShapes',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

export interface Rows {
  schools: School;
  users: User;
  parentLinks: ParentLink;
  curriculumEntries: CurriculumEntry;
  questionReports: QuestionReport;
  kits: Kit;
  classes: Class;
  enrollments: Enrollment;
  folders: Folder;
  questions: Question;
  quizzes: Quiz;
  placements: Placement;
  sessions: Session;
  assignmentItems: AssignmentItem;
  assignments: Assignment;
  assignmentStarts: AssignmentStart;
  corrections: Correction;
  sheets: Sheet;
  classTallies: ClassTally;
  syncTimes: SyncTime;
  practiceSheets: PracticeSheet;
  flashcards: Flashcard;
  certificates: Certificate;
  tutorTurns: TutorTurn;
  lessonPlans: LessonPlan;
  activityImages: ActivityImage;
  notes: Note;
  noteShapes: NoteShape;
}

/** A row as the app writes it. Sync adds `updatedAt` once it knows the server's time. */
export type Unstamped<Row> = Omit<Row, 'updatedAt'>;

export const rowSchemas: { [Table in TableName]: z.ZodType<Rows[Table]> } = {
  schools: schoolSchema,
  users: userSchema,
  parentLinks: parentLinkSchema,
  curriculumEntries: curriculumEntrySchema,
  questionReports: questionReportSchema,
  kits: kitSchema,
  classes: classSchema,
  enrollments: enrollmentSchema,
  folders: folderSchema,
  questions: questionSchema,
  quizzes: quizSchema,
  placements: placementSchema,
  sessions: sessionSchema,
  assignmentItems: assignmentItemSchema,
  assignments: assignmentSchema,
  assignmentStarts: assignmentStartSchema,
  corrections: correctionSchema,
  sheets: sheetSchema,
  classTallies: classTallySchema,
  syncTimes: syncTimeSchema,
  practiceSheets: practiceSheetSchema,
  flashcards: flashcardSchema,
  certificates: certificateSchema,
  tutorTurns: tutorTurnSchema,
  lessonPlans: lessonPlanSchema,
  activityImages: activityImageSchema,
  notes: noteSchema,
  noteShapes: noteShapeSchema,
};
