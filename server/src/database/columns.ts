import { bigint, type PgBigInt53BuilderInitial } from 'drizzle-orm/pg-core';

/** A time, held as it is on the phone and on the wire. */
export function epochMilliseconds(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
