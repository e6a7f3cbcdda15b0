import { spacedCode } from '@clicker/core/accounts/codes';
import { MINUTE } from '@clicker/core/durations';
import { CODE_LIVES_MS } from '../codes/codes';
import type { Mail } from './mailer';

export const MAILED_KINDS = ['verification', 'passwordReset'] as const;

type MailedKind = (typeof MAILED_KINDS)[number];

const WORDING: Record<MailedKind, Record<'subject' | 'instruction' | 'ifUnexpected', string>> = {
  verification: {
    subject: 'Confirm your email for Classroom Clicker Quiz',
    instruction: 'To confirm your email, type this code into the app:',
    ifUnexpected: 'If you did not sign up, you can ignore this mail.',
  },
  passwordReset: {
    subject: 'Reset your Classroom Clicker Quiz password',
    instruction: 'To choose a new password, type this code into the app:',
    ifUnexpected: 'If you did not ask for it, your password stays as it is.',
  },
};

/** The code stays out of the subject, which lock screens show and mail servers log. */
export function codeMessage(kind: MailedKind, code: string): Omit<Mail, 'to'> {
  const { subject, instruction, ifUnexpected } = WORDING[kind];
  const terms = `It works once, within ${CODE_LIVES_MS[kind] / MINUTE} minutes. Do not share it.`;
  return { subject, text: [instruction, spacedCode(code), terms, ifUnexpected].join('\n\n') };
}
