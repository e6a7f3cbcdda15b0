import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { digestOf } from '../database/digest';
import { HttpError } from '../http/errors';
import { limitCounters } from '../tables/limit-counters';
import { networkOf } from './network';

export interface Attempt<Kind extends string> {
  kind: Kind;
  address?: string;
  /** The account that the attempt is by or about: a user's id, an email or a username. */
  subject?: string;
}

/** How many attempts one window allows. A limit applies when the attempt names what it counts by. */
export interface Limits {
  perSubjectAtAddress?: number;
  perSubject?: number;
  perAddress?: number;
  inAll?: number;
  /** Past `after` attempts in all, an address gets fewer, so that a few cannot use up the rest. */
  reserve?: { after: number; perAddress: number };
}

export type Counter = typeof limitCounters.$inferSelect;

/** Adds an attempt to all its counters, or refuses it and adds it to none. */
export async function countAttempt(
  db: Database,
  now: number,
  attempt: Attempt<string>,
  limits: Limits,
  windowMs: number,
): Promise<Counter[]> {
  // Locking rows in one order keeps parallel attempts from deadlocking.
  const keys = [...limitsOn(attempt, limits).keys()].sort();
  const isCurrent = sql`${limitCounters.expiresAt} > ${now}`;

  return db.transaction(async (transaction) => {
    const counters = await transaction
      .insert(limitCounters)
      .values(keys.map((key) => ({ key, count: 1, expiresAt: now + windowMs })))
      .onConflictDoUpdate({
        target: limitCounters.key,
        set: {
          count: sql`CASE WHEN ${isCurrent} THEN ${limitCounters.count} + 1 ELSE 1 END`,
          expiresAt: sql`CASE WHEN ${isCurrent} THEN ${limitCounters.expiresAt} ELSE excluded.expires_at END`,
        },
      })
      .returning();

    const countInAll = counters.find(({ key }) => key === keyOf(attempt.kind, {}))?.count ?? 0;
    const limitByKey = limitsOn(attempt, limitsInForce(limits, countInAll));
    if (counters.some(({ key, count }) => count > (limitByKey.get(key) ?? 0))) {
      throw new HttpError('tooManyAttempts');
    }
    return counters;
  });
}

/** Takes an attempt off the counters that are still in the window in which it was counted. */
export async function uncountAttempt(db: Database, counters: Counter[]): Promise<void> {
  // One at a time, since a single UPDATE locks its rows in no set order.
  for (const { key, expiresAt } of counters) {
    await db
      .update(limitCounters)
      .set({ count: sql`${limitCounters.count} - 1` })
      .where(and(eq(limitCounters.key, key), eq(limitCounters.expiresAt, expiresAt)));
  }
}

function limitsInForce({ reserve, ...limits }: Limits, countInAll: number): Limits {
  if (!reserve || countInAll <= reserve.after) return limits;
  return { ...limits, perAddress: reserve.perAddress };
}

function keyOf(kind: string, by: { subject?: string; network?: string }): string {
  return digestOf(JSON.stringify({ kind, ...by }));
}

function limitsOn(
  { kind, address, subject }: Attempt<string>,
  limits: Limits,
): Map<string, number> {
  const network = address === undefined ? undefined : networkOf(address);
  const candidates = [
    { limit: limits.perSubjectAtAddress, by: { subject, network } },
    { limit: limits.perSubject, by: { subject } },
    { limit: limits.perAddress, by: { network } },
    { limit: limits.inAll, by: {} },
  ];

  const limitByKey = new Map<string, number>();
  for (const { limit, by } of candidates) {
    if (limit === undefined || Object.values(by).includes(undefined)) continue;
    limitByKey.set(keyOf(kind, by), limit);
  }
  return limitByKey;
}
