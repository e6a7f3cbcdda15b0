import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { touchHeight } from './theme';
import { useColors } from './useColors';

interface Props {
  label: string;
  /** The value in words, with its unit. */
  valueText: string;
  value: number;
  range: [least: number, most: number];
  step?: number;
  onChange: (value: number) => void;
}

export function Slider({ label, valueText, value, range, step = 1, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Row>
        <Fill>
          <Text variant="label" color="quietText">
            {label}
          </Text>
        </Fill>
        <Text variant="strong">{valueText}</Text>
      </Row>
      <NativeSlider
        accessibilityLabel={label}
        aria-valuetext={valueText}
        value={value}
        minimumValue={range[0]}
        maximumValue={range[1]}
        step={step}
        onValueChange={onChange}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: touchHeight.least },
});
