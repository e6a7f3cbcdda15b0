import { groupedBy } from '../grouped';
import type { Assignment, AssignmentItem } from '../rows/assignment';
import type { ClassTally } from '../rows/class-tally';
import type { Enrollment } from '../rows/enrollment';
import type { AskedQuestion } from '../rows/question';
import type { Session } from '../rows/session';
import type { Answer, Sheet } from '../rows/sheet';
import { countedSheets } from './merged-sheets';
import { poolSheets } from './session-results';

/** What one pupil was asked in an activity, and what they answered. */
export interface Paper {
  pupilId: string;
  absent: boolean;
  questionIds: string[];
  answers: Answer[];
}

/** A session with those that continued it, or an assignment, in the one form that reports read. */
export interface Activity extends Pick<ClassTally, 'id' | 'classId' | 'kind' | 'heldAt'> {
  title: string;
  /** Each that anybody was asked, once. */
  questions: AskedQuestion[];
  papers: Paper[];
}

/** All the rows of some activities, deleted or not. */
export interface ActivityRows {
  sessions: Session[];
  assignments: Assignment[];
  items: AssignmentItem[];
  sheets: Sheet[];
  mergedEntries: Pick<Enrollment, 'id' | 'mergedIntoId'>[];
}

export function activityIdOf({
  id,
  firstSessionId,
}: Pick<Session, 'id' | 'firstSessionId'>): string {
  return firstSessionId ?? id;
}

export function activitiesOf(rows: ActivityRows): Activity[] {
  const counted = countedSheets(rows.sheets.filter(isKept), rows.mergedEntries);
  const sheetsById = groupedBy(counted, ({ activityId }) => activityId);
  const sheetsOf = ({ id }: { id: string }): Sheet[] => sheetsById.get(id) ?? [];
  const items = new Map(rows.items.map((item) => [item.id, item]));
  const sessions = rows.sessions.filter(isKept).sort((a, b) => a.startedAt - b.startedAt);

  return [
    ...[...groupedBy(sessions, activityIdOf).values()].flatMap((parts) =>
      lessonOf(parts, parts.flatMap(sheetsOf)),
    ),
    ...rows.assignments.map((assignment) => homeworkOf(assignment, items, sheetsOf(assignment))),
  ];
}

function lessonOf(parts: Session[], sheets: Sheet[]): Activity | [] {
  const [first] = parts;
  if (!first) return [];
  return {
    id: activityIdOf(first),
    kind: 'session',
    classId: first.classId,
    title: first.title,
    heldAt: first.startedAt,
    questions: distinct(parts.flatMap(({ questions }) => questions)),
    papers: Array.from(poolSheets(parts, sheets), ([pupilId, { asked, answers }]) => ({
      pupilId,
      absent: asked.size === 0,
      questionIds: [...asked],
      answers: [...answers.values()],
    })),
  };
}

/** A pupil who has handed nothing in has no paper. */
function homeworkOf(
  assignment: Assignment,
  items: Map<string, AssignmentItem>,
  sheets: Sheet[],
): Activity {
  const { id, classId, title, assignedAt } = assignment;
  const common = assignment.personalised ? [] : assignment.questions;
  const questionsOn = (sheet: Sheet): AskedQuestion[] =>
    (items.get(sheet.id) ?? assignment).questions;
  return {
    id,
    kind: 'assignment',
    classId,
    title,
    heldAt: assignedAt,
    questions: distinct([...common, ...sheets.flatMap(questionsOn)]),
    papers: sheets.map((sheet) => ({
      pupilId: sheet.enrollmentId,
      absent: false,
      questionIds: questionsOn(sheet).map((question) => question.id),
      answers: sheet.answers,
    })),
  };
}

function distinct(questions: AskedQuestion[]): AskedQuestion[] {
  return [...new Map(questions.map((question) => [question.id, question])).values()];
}

function isKept({ deletedAt }: { deletedAt: number | null }): boolean {
  return deletedAt === null;
}
