import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { useColors } from './useColors';

export interface Stat {
  label: string;
  value: string | number;
}

/** A few headline figures, side by side where they fit. */
export function Stats({ stats }: { stats: Stat[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.stats}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, { backgroundColor: colors.raised }]}
        >
          <Text variant="question">{value}</Text>
          <Text variant="caption" color="quietText" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    padding: space.small,
    borderRadius: radius.field,
  },
});
