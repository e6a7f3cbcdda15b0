import assert from 'node:assert';
import type { schoolEndpoints } from '@clicker/core/api/school';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { readCode } from '../codes/codes';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { readRow, readRows } from '../sync/read-rows';
import { classes, classRules } from '../tables/classes';
import { enrollmentRules } from '../tables/enrollments';
import { schoolRules } from '../tables/schools';
import { kindOfJoinCode } from './join-class';
import { awaitsAccount, takesPupils } from './roster';

type Destination = z.infer<typeof schoolEndpoints.lookUpCode.reply>;

/** Where a class's code or a slip's leads, so that a pupil can tell whether it is meant for them. */
export async function lookUpCode(db: Database, now: number, code: string): Promise<Destination> {
  const named = kindOfJoinCode(code) === 'slip' ? await readNameOnSlip(db, now, code) : null;
  const isItsClass = named ? eq(classes.id, named.classId) : eq(classes.joinCode, code);
  const [schoolClass] = await readRows(db, classRules, isItsClass);
  if (!schoolClass || !takesPupils(schoolClass)) throw new HttpError('wrongCode');

  const school = await readRow(db, schoolRules, schoolClass.schoolId);
  assert(school, 'A school keeps its row for good.');
  return {
    schoolName: school.name,
    className: schoolClass.name,
    rosterName: named?.rosterName ?? null,
  };
}

async function readNameOnSlip(db: Database, now: number, code: string): Promise<Enrollment> {
  const { subjectId } = await readCode(db, now, 'slip', code);
  const named = await readRow(db, enrollmentRules, subjectId);
  if (!named || !awaitsAccount(named)) throw new HttpError('wrongCode');
  return named;
}
