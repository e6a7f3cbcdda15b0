import { Dimensions } from 'react-native';

const TABLET_FROM_WIDTH = 600;
const { width, height } = Dimensions.get('screen');

/** A phone on its side has no room for a form above the keyboard. A tablet has. */
export const USUAL_ORIENTATION =
  Math.min(width, height) < TABLET_FROM_WIDTH ? 'portrait_up' : 'default';
