import assert from 'node:assert';
import type { IssuedCode } from '@clicker/core/api/school';
import type { STAFF_ROLES } from '@clicker/core/rows/user';
import type { Actor } from '../auth/actor';
import { issueCodes } from '../codes/codes';
import { HttpError } from '../http/errors';
import type { Services } from '../services';

export async function invite(
  { db, clock }: Services,
  host: Actor,
  role: (typeof STAFF_ROLES)[number],
): Promise<IssuedCode> {
  if (host.schoolId === null) throw new HttpError('forbidden');
  // A principal reads every roster, and a teacher could use the invitation themselves.
  if (role === 'principal' && host.role !== 'principal') throw new HttpError('forbidden');

  const [invitation] = await issueCodes(db, clock(), 'invitation', [host.schoolId], { role });
  assert(invitation);
  return invitation;
}
