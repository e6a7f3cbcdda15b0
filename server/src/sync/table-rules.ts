import type { RefusalReason, SyncedRow } from '@clicker/core/sync/protocol';
import type { SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import type { Reach } from '../families/reach';
import type { SyncedTable } from './synced-table';

/** A valid row from a push, beside the row that has its id now, whoever that belongs to. */
export interface Change<Row> {
  pushed: Row;
  stored: Row | undefined;
}

/**
 * The row to store, with the server's own fields put right, or why nothing may be stored.
 * `storedStands` is for a row whose first write wins, whatever the stamps say.
 */
export type Verdict<Row> = Row | RefusalReason | 'storedStands';

export type WriteCheck<Row> = (change: Change<Row>) => Verdict<Row>;

/** Who may read and who may write the rows of one table. */
export interface TableRules<Row> {
  table: SyncedTable<Row>;
  /** Whoever is left out reads no row. `family` stands for students and parents. */
  readBy: {
    teacher?: (teacher: Actor) => SQL;
    principal?: (principal: Actor) => SQL;
    family?: (reach: Reach, member: Actor) => SQL;
  };
  /** What students and parents are sent in place of fields that only staff may see. */
  hiddenFromFamily?: Partial<Row>;
  /** Looks up what a whole batch needs at once, so that checking a row costs no query. */
  writeCheck: (
    actor: Actor,
    batch: Change<Row>[],
    db: Database,
  ) => WriteCheck<Row> | Promise<WriteCheck<Row>>;
}

/** Whether a change gives a stored row another value in any of these fields. */
export function alters<Row>({ pushed, stored }: Change<Row>, ...fields: (keyof Row)[]): boolean {
  if (!stored) return false;
  return fields.some((field) => pushed[field] !== stored[field]);
}

/** The last write wins. Of two with one stamp, the first to arrive stands. */
export function isNewest({ pushed, stored }: Change<SyncedRow>): boolean {
  return !stored || pushed.updatedAt > stored.updatedAt;
}

/** The changes that would add a row once `room` rows have been added. */
export function newRowsPast<Row>(room: number, batch: Change<Row>[]): Set<Change<Row>> {
  return new Set(batch.filter(({ stored }) => !stored).slice(Math.max(room, 0)));
}

/** The check for a row that one teacher owns for good. */
export function checkOwningTeacher<Row extends { ownerId: string }>(actor: Actor): WriteCheck<Row> {
  return (change) => {
    const isOwner = change.pushed.ownerId === actor.id && !alters(change, 'ownerId');
    return actor.role === 'teacher' && isOwner ? change.pushed : 'forbidden';
  };
}

/** The check for a row of which each teacher has one, under their own id. */
export function checkTeachersOwnId<Row extends { id: string }>(actor: Actor): WriteCheck<Row> {
  return ({ pushed }) =>
    actor.role === 'teacher' && pushed.id === actor.id ? pushed : 'forbidden';
}
