import { randomUUID } from 'node:crypto';
import type { School } from '@clicker/core/rows/school';
import type { Transaction } from '../database/connect';
import { writeRows } from '../sync/write-rows';
import { schools } from '../tables/schools';

export async function createSchool(
  transaction: Transaction,
  details: Pick<School, 'name' | 'board' | 'country'>,
  now: number,
): Promise<School> {
  const school: School = { ...details, id: randomUUID(), updatedAt: now, deletedAt: null };
  await writeRows(transaction, schools, school.id, [school]);
  return school;
}
