import type { Ink } from '@clicker/core/rows/note';
import type { ColorName } from '../../../ui/theme';

/** In dark mode the board is a blackboard, and these are its chalks. */
export const INK_COLORS: Record<Ink, ColorName> = {
  black: 'text',
  blue: 'blue',
  red: 'wrong',
  green: 'right',
  orange: 'accent',
};
