import type { Session } from '@clicker/core/rows/session';
import type { Sheet } from '@clicker/core/rows/sheet';
import type { Database } from '../database/connect';
import { readRowsById } from '../sync/read-rows';
import { assignmentItemRules } from '../tables/assignment-items';
import { assignmentRules } from '../tables/assignments';
import { sessionRules } from '../tables/sessions';

/** What one pupil was asked in one activity. */
export interface Paper extends Pick<Session, 'classId' | 'questions' | 'showIdk'> {
  activity: 'session' | 'assignment';
}

type SheetIds = Pick<Sheet, 'id' | 'activityId'>;

/** Looks up what these sheets answer. The result gives undefined for an unknown activity. */
export async function loadPapers(
  db: Database,
  sheets: SheetIds[],
): Promise<(sheet: SheetIds) => Paper | undefined> {
  const sessions = await readRowsById(db, sessionRules, sheets.map(activityIdOf));
  const others = sheets.filter(({ activityId }) => !sessions.has(activityId));
  const assignments = await readRowsById(db, assignmentRules, others.map(activityIdOf));
  const itemIds = others.map(({ id }) => id);
  const items = await readRowsById(db, assignmentItemRules, itemIds);

  return ({ id, activityId }) => {
    const session = sessions.get(activityId);
    if (session) {
      const { classId, questions, showIdk } = session;
      return { activity: 'session', classId, questions, showIdk };
    }
    const assignment = assignments.get(activityId);
    if (!assignment) return undefined;
    const { questions } = items.get(id) ?? assignment;
    return { activity: 'assignment', classId: assignment.classId, questions, showIdk: false };
  };
}

function activityIdOf({ activityId }: SheetIds): string {
  return activityId;
}
