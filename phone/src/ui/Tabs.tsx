import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views within one screen. */
export function Tabs<Value extends string>({ options, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: colors.band }]}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            on={on}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: on ? colors.accent : colors.band }]}
          >
            <Text variant="strong" color={on ? 'accent' : 'quietText'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
