import type { SignedIn } from '@clicker/core/accounts/credentials';
import type { authEndpoints } from '@clicker/core/api/auth';
import type { z } from 'zod';
import type { Call } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import { limitRate } from '../limits/rate';
import { redeemSlip, tieAccount } from '../schools/slips';
import type { Services } from '../services';
import { createAccount } from './create-account';
import { withTokens } from './tokens';

type SlipSignUp = z.infer<typeof authEndpoints.signUpWithSlip.body>;

export async function signUpWithSlip(
  services: Services,
  { body, address }: Call<SlipSignUp>,
): Promise<SignedIn> {
  await limitRate(services, { kind: 'signUp', address });
  const passwordHash = await services.hashPassword(body.password);

  const user = await limitGuessing(services, { kind: 'slip', address }, () =>
    services.db.transaction(async (transaction) => {
      const now = services.clock();
      const { enrollment, schoolClass } = await redeemSlip(transaction, now, body.slipCode);
      const { schoolId, grade, board } = schoolClass;
      const student = await createAccount(
        transaction,
        now,
        { username: body.username, passwordHash, slipSchoolId: schoolId },
        { name: enrollment.rosterName, role: 'student', grade, board },
      );
      return tieAccount(transaction, student, enrollment, schoolClass);
    }),
  );
  return withTokens(services, user);
}
