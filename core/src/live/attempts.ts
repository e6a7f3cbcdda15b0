import type { Answer } from '../rows/sheet';
import type { AnswerSettings } from '../rows/user';

type Attempt = Answer['attempt'];

/** Which attempt a pupil's next press would be. Null when they have none left. */
export function nextAttempt(
  answer: Pick<Answer, 'attempt'> | undefined,
  settings: Pick<AnswerSettings, 'secondResponse'>,
): Attempt | null {
  if (!answer) return 1;
  if (answer.attempt === 1 && settings.secondResponse) return 2;
  return null;
}
