import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from './theme';
import { useColors } from './useColors';

/** A bar that is filled to `value` out of `max`. The words beside it give the figure. */
export function Meter({ value, max }: { value: number; max: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.divider }]}>
      <View style={[styles.filled, { flex: value, backgroundColor: colors.accent }]} />
      <View style={{ flex: max - value }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: radius.small, overflow: 'hidden' },
  filled: { borderRadius: radius.small },
});
