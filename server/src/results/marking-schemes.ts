import { activityIdOf } from '@clicker/core/results/activity';
import { correctedQuestions } from '@clicker/core/results/corrections';
import { markAnswers } from '@clicker/core/results/marking';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Session } from '@clicker/core/rows/session';
import type { Sheet } from '@clicker/core/rows/sheet';
import { inArray } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { readRows, readRowsById } from '../sync/read-rows';
import { assignmentItemRules } from '../tables/assignment-items';
import { assignmentRules } from '../tables/assignments';
import { correctionRules, corrections } from '../tables/corrections';
import { sessionRules } from '../tables/sessions';

/** What one sheet is checked and marked against. */
export interface MarkingScheme {
  activity: Session | Assignment;
  asked: AskedQuestion[];
  corrected: AskedQuestion[];
}

type SheetIds = Pick<Sheet, 'id' | 'activityId'>;

/** Looks up what these sheets answer. The result gives undefined for an unknown activity. */
export async function loadMarkingSchemes(
  db: Database,
  sheets: SheetIds[],
): Promise<(sheet: SheetIds) => MarkingScheme | undefined> {
  const sessions = await readRowsById(
    db,
    sessionRules,
    sheets.map(({ activityId }) => activityId),
  );
  const others = sheets.filter(({ activityId }) => !sessions.has(activityId));
  const assignments = await readRowsById(
    db,
    assignmentRules,
    others.map(({ activityId }) => activityId),
  );
  const items = await readRowsById(
    db,
    assignmentItemRules,
    others.map(({ id }) => id),
  );
  const correctedIds = [...[...sessions.values()].map(activityIdOf), ...assignments.keys()];
  const storedCorrections = await readRows(
    db,
    correctionRules,
    inArray(corrections.activityId, correctedIds),
  );

  return ({ id, activityId }) => {
    const session = sessions.get(activityId);
    const activity = session ?? assignments.get(activityId);
    if (!activity) return undefined;
    const asked = (items.get(id) ?? activity).questions;
    const correctedId = session ? activityIdOf(session) : activityId;
    return {
      activity,
      asked,
      corrected: correctedQuestions(correctedId, asked, storedCorrections),
    };
  };
}

export function markedBy({ corrected }: MarkingScheme, sheet: Sheet): Sheet {
  return { ...sheet, answers: markAnswers(sheet.answers, corrected) };
}
