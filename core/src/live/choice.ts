import { type Button, BUTTONS, type Press } from '../clickers/press';
import { choicesOf } from '../results/marking';
import type { AskedQuestion } from '../rows/question';
import { IDK } from '../rows/sheet';
import type { AnswerSettings } from '../rows/user';

export function buttonOf(choice: number): Button {
  return BUTTONS[choice] ?? 'IDK';
}

/** What a press answers. Null for a button that the question lacks, or for IDK when that is off. */
export function choiceOf(
  press: Pick<Press, 'button' | 'long'>,
  question: Pick<AskedQuestion, 'options'>,
  settings: Pick<AnswerSettings, 'showIdk'>,
): number | null {
  const meansIdk = press.button === 'IDK' || (press.long && settings.showIdk);
  const choice = meansIdk ? IDK : BUTTONS.indexOf(press.button);
  return choicesOf(question, settings).includes(choice) ? choice : null;
}
