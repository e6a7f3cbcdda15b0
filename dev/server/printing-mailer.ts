import type { Mailer } from '@clicker/server/mail/mailer';

/** Shows each mail in the terminal, so that its code can be typed into the app. */
export const printingMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};
