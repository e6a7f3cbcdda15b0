import type { Enrollment } from '../rows/enrollment';
import type { Sheet } from '../rows/sheet';

/**
 * The sheets that count once merges are taken into account: one for each pupil and activity, each
 * under the roster entry that its own was merged into.
 */
export function countedSheets(
  sheets: readonly Sheet[],
  enrollments: readonly Pick<Enrollment, 'id' | 'mergedIntoId'>[],
): Sheet[] {
  const mergedInto = new Map(enrollments.map(({ id, mergedIntoId }) => [id, mergedIntoId]));
  const counted = new Map<string, Sheet>();
  for (const sheet of [...sheets].sort(byPrecedence)) {
    const enrollmentId = mergedInto.get(sheet.enrollmentId) ?? sheet.enrollmentId;
    const key = `${sheet.activityId} ${enrollmentId}`;
    if (!counted.has(key)) counted.set(key, { ...sheet, enrollmentId });
  }
  return [...counted.values()];
}

/** The first submitted counts. A session submits both at once, and then the fuller one does. */
function byPrecedence(a: Sheet, b: Sheet): number {
  return (
    a.submittedAt - b.submittedAt ||
    b.answers.length - a.answers.length ||
    Number(b.absent) - Number(a.absent) ||
    (a.id < b.id ? -1 : 1)
  );
}
