import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceMark } from './ChoiceMark';
import { space } from './theme';

const TUMBLE = [
  { button: 'A', rotate: '-10deg', translateY: 4 },
  { button: 'B', rotate: '6deg', translateY: -6 },
  { button: 'C', rotate: '-6deg', translateY: 6 },
  { button: 'D', rotate: '10deg', translateY: -3 },
] as const;

/** The four option shapes, tumbling. The app's picture wherever it has nothing else to show. */
export function Emblem(): ReactNode {
  return (
    <View style={styles.row}>
      {TUMBLE.map(({ button, rotate, translateY }) => (
        <View key={button} style={{ transform: [{ translateY }, { rotate }] }}>
          <ChoiceMark button={button} size={48} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.tiny, padding: space.small },
});
