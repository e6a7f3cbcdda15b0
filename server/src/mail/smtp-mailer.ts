import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from './mailer';

/** The parts of nodemailer's error that cannot quote the mail, as its message and response can. */
const failureSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial();

export function smtpMailer(url: string, sender: string): Mailer {
  const from = { name: 'Classroom Clicker Quiz', address: sender };
  const transport = createTransport(url, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error: unknown) => {
        throw new Error(`SMTP failed: ${JSON.stringify(failureSchema.parse(error))}`);
      });
    },
  };
}
