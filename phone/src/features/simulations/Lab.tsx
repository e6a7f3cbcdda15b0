import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../ui/layout';
import type { Stat } from '../../ui/Stats';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

/** Above this, the readings would squeeze the scene away, and so scroll with the controls. */
const LARGE_TEXT = 1.3;

interface Props {
  scene: ReactNode;
  readings: Stat[];
  /** The controls. */
  children: ReactNode;
}

/** The scene stays in sight while the controls scroll. */
export function Lab({ scene, readings, children }: Props): ReactNode {
  const colors = useColors();
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = fontScale > LARGE_TEXT;
  return (
    <View style={[styles.half, width > height && styles.sideBySide]}>
      <View style={[styles.half, { backgroundColor: colors.raised }]}>
        <View style={styles.scene}>{scene}</View>
        {!isLargeText && <Readings readings={readings} />}
      </View>
      <ScrollView style={styles.half}>
        {isLargeText && <Readings readings={readings} />}
        <Column padded gap="small">
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

function Readings({ readings }: Pick<Props, 'readings'>): ReactNode {
  return (
    <View style={styles.readings}>
      {readings.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.reading}>
          <Text variant="heading">{value}</Text>
          <Text variant="fine" color="quietText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  scene: { flex: 1, overflow: 'hidden' },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.medium,
    padding: space.tiny,
  },
  reading: { alignItems: 'center' },
});
