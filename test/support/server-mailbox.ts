import { setInterval } from 'node:timers/promises';
import type { Database } from '@clicker/server/database/connect';
import type { Mail, Mailer } from '@clicker/server/mail/mailer';
import { sql } from 'drizzle-orm';

const POLL_MS = 20;
const TIMEOUT_MS = 20_000;

export function codeIn(text: string) {
  const code = text.match(/^\d+ \d+$/m)?.[0];
  if (!code) throw new Error(`There is no code in this mail: ${text}`);
  return code.replace(' ', '');
}

/** A mailer that keeps what the server's jobs send. */
export class Mailbox implements Mailer {
  private readonly db: Database;
  private readonly mails: Mail[] = [];

  constructor(db: Database) {
    this.db = db;
  }

  async send(mail: Mail) {
    this.mails.push(mail);
  }

  /** Oldest first, once the queue holds no more for that address. */
  async mailsTo(email: string) {
    for await (const address of setInterval(POLL_MS, email, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })) {
      if (!(await this.isQueuedFor(address))) break;
    }
    return this.mails.filter(({ to }) => to === email);
  }

  /** The code in the newest mail. */
  async codeFor(email: string) {
    const newest = (await this.mailsTo(email)).at(-1);
    if (!newest) throw new Error(`No mail was sent to ${email}.`);
    return codeIn(newest.text);
  }

  private async isQueuedFor(email: string) {
    const { rows } = await this.db.execute(sql`
      SELECT 1 FROM graphile_worker.jobs JOIN accounts ON jobs.key LIKE '%:' || accounts.user_id
      WHERE accounts.email = ${email}
    `);
    return rows.length > 0;
  }
}
