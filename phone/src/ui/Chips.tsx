import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice of one among a few short options. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            on={on}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: on ? colors.accent : colors.raised }]}
          >
            <Text variant={on ? 'strong' : 'body'} color={on ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, maxWidth: '100%' },
  chip: {
    minWidth: 59,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radius.field,
  },
});
