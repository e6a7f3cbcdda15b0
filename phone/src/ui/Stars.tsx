import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Star } from './icons';
import { space } from './theme';
import { useColors } from './useColors';

const SIZES = [48, 64, 48];
const STAGGER_MS = 200;

/** Three stars that pop in, unless the phone is set to reduce motion. */
export function Stars({ lit }: { lit: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.stars}>
      {SIZES.map((size, index) => {
        const color = index < lit ? colors.gold : colors.divider;
        return (
          <Animated.View key={index} entering={ZoomIn.delay(index * STAGGER_MS)}>
            <Star size={size} color={color} fill={color} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.tiny,
  },
});
