import { createHash } from 'node:crypto';
import { and, type SQL, sql } from 'drizzle-orm';
import { type Actor, loadActor } from '../auth/actor';
import type { Database } from '../database/connect';
import { loadReach, type Reach } from '../families/reach';
import { readRows } from './read-rows';
import { homeScopeOf } from './scopes';
import type { TableRules } from './table-rules';

/** All that decides which rows a user may read. */
export interface Reader {
  actor: Actor;
  /** Null for staff. */
  reach: Reach | null;
}

export async function loadReader(db: Database, userId: string): Promise<Reader> {
  const actor = await loadActor(db, userId);
  const isFamily = actor.role === 'student' || actor.role === 'parent';
  return { actor, reach: isFamily ? await loadReach(db, userId) : null };
}

export function scopeIdsReadBy({ actor, reach }: Reader): string[] {
  return reach?.scopeIds ?? [homeScopeOf(actor)];
}

/** Changes when the reader gains or loses rows that already exist. */
export function accessDigestOf({ actor, reach }: Reader): string {
  const access = JSON.stringify([actor.accessVersion, reach]);
  return createHash('sha256').update(access).digest('base64url');
}

export const NO_ROWS = sql`false`;

export function readFilter(readBy: TableRules<unknown>['readBy'], { actor, reach }: Reader): SQL {
  if (actor.role === 'teacher' && readBy.teacher) return readBy.teacher(actor);
  if (actor.role === 'principal' && readBy.principal) return readBy.principal(actor);
  if (reach && readBy.family) return readBy.family(reach, actor);
  return NO_ROWS;
}

/** Every row that sync sends to a phone comes through here. */
export async function readVisibleRows<Row>(
  db: Database,
  rules: TableRules<Row>,
  reader: Reader,
  filter: SQL | undefined,
): Promise<Row[]> {
  const rows = await readRows(db, rules, and(filter, readFilter(rules.readBy, reader)));
  return reader.reach ? rows.map((row) => ({ ...row, ...rules.hiddenFromFamily })) : rows;
}
