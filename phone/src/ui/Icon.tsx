import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionContext } from './Direction';
import {
  ArrowLeft,
  ChevronLeft,
  ChevronRight,
  type IconShape,
  LogOut,
  Redo2,
  Undo2,
} from './icons';
import type { ColorName } from './theme';
import { useColors } from './useColors';

/** These point backwards or onwards, and so turn round for Urdu. */
const POINTING = [ArrowLeft, ChevronLeft, ChevronRight, LogOut, Redo2, Undo2];

interface Props {
  shape: IconShape;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ shape: Shape, color = 'quietText', size = 24 }: Props): ReactNode {
  const colors = useColors();
  const isMirrored = use(DirectionContext) === 'rtl' && POINTING.includes(Shape);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Shape color={colors[color]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
