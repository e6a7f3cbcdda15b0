import { eq } from 'drizzle-orm';
import { cancelCodeMail } from '../mail/code-mail';
import { eraseRowsOf } from '../schools/erase-person';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';

export function eraseAccount({ db, clock }: Services, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await eraseRowsOf(transaction, clock(), userId);
    await cancelCodeMail(transaction, userId);
    // The refresh tokens go with it.
    await transaction.delete(accounts).where(eq(accounts.userId, userId));
  });
}
