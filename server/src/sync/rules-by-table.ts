import type { Rows, TableName } from '@clicker/core/rows/tables';
import { activityImageRules } from '../tables/activity-images';
import { assignmentItemRules } from '../tables/assignment-items';
import { assignmentStartRules } from '../tables/assignment-starts';
import { assignmentRules } from '../tables/assignments';
import { certificateRules } from '../tables/certificates';
import { classTallyRules } from '../tables/class-tallies';
import { classRules } from '../tables/classes';
import { correctionRules } from '../tables/corrections';
import { curriculumEntryRules } from '../tables/curriculum-entries';
import { enrollmentRules } from '../tables/enrollments';
import { flashcardRules } from '../tables/flashcards';
import { folderRules } from '../tables/folders';
import { kitRules } from '../tables/kits';
import { lessonPlanRules } from '../tables/lesson-plans';
import { noteRules, noteShapeRules } from '../tables/notes';
import { parentLinkRules } from '../tables/parent-links';
import { placementRules } from '../tables/placements';
import { practiceSheetRules } from '../tables/practice-sheets';
import { questionReportRules } from '../tables/question-reports';
import { questionRules } from '../tables/questions';
import { quizRules } from '../tables/quizzes';
import { schoolRules } from '../tables/schools';
import { sessionRules } from '../tables/sessions';
import { sheetRules } from '../tables/sheets';
import { syncTimeRules } from '../tables/sync-times';
import { tutorTurnRules } from '../tables/tutor-turns';
import { userRules } from '../tables/users';
import type { TableRules } from './table-rules';

export const rulesByTable: { [Table in TableName]: TableRules<Rows[Table]> } = {
  schools: schoolRules,
  users: userRules,
  parentLinks: parentLinkRules,
  curriculumEntries: curriculumEntryRules,
  questionReports: questionReportRules,
  kits: kitRules,
  classes: classRules,
  enrollments: enrollmentRules,
  folders: folderRules,
  questions: questionRules,
  quizzes: quizRules,
  placements: placementRules,
  sessions: sessionRules,
  assignmentItems: assignmentItemRules,
  assignments: assignmentRules,
  assignmentStarts: assignmentStartRules,
  corrections: correctionRules,
  sheets: sheetRules,
  classTallies: classTallyRules,
  syncTimes: syncTimeRules,
  practiceSheets: practiceSheetRules,
  flashcards: flashcardRules,
  certificates: certificateRules,
  tutorTurns: tutorTurnRules,
  lessonPlans: lessonPlanRules,
  activityImages: activityImageRules,
  notes: noteRules,
  noteShapes: noteShapeRules,
};
