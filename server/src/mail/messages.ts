import { spacedCode } from '@clicker/core/accounts/codes';
import { MINUTE } from '@clicker/core/durations';
import { appLanguageAmong } from '@clicker/core/languages';
import { CODE_LIVES_MS } from '../codes/codes';
import type { Mail } from './mailer';
import { type MailedKind, WORDING } from './wording';

/** The code stays out of the subject, which lock screens show and mail servers log. */
export function codeMessage(kind: MailedKind, code: string, tag: string): Omit<Mail, 'to'> {
  const language = appLanguageAmong([tag]);
  const { subject, instruction, ifUnexpected } = WORDING[language][kind];
  const terms = WORDING[language].terms(CODE_LIVES_MS[kind] / MINUTE);
  // Right to left, the two halves of a spaced code would change places.
  const shown = language === 'ur' ? code : spacedCode(code);
  return { subject, text: [instruction, shown, terms, ifUnexpected].join('\n\n') };
}
