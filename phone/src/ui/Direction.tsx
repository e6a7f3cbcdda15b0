import { createContext, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { TextDirection } from '../i18n/direction';

export const DirectionContext = createContext<TextDirection>('ltr');

interface Props {
  direction: TextDirection;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays its children out from one side. Unlike `I18nManager`, it needs no restart. */
export function Direction({ direction, style, children }: Props): ReactNode {
  return (
    <DirectionContext value={direction}>
      <View style={[style, { direction }]}>{children}</View>
    </DirectionContext>
  );
}
