import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconShape } from './icons';
import type { ColorName } from './theme';
import { useColors } from './useColors';

interface Props {
  shape: IconShape;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ shape: Shape, color = 'quietText', size = 24 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} />
    </View>
  );
}
