import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Direction } from './Direction';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { Fill, Row } from './layout';
import { Text } from './Text';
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
  const { t } = useTranslation();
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
      {/* Android's own bar is thinner than a thumb, and no bar hits one value among hundreds. */}
      <Direction direction="ltr">
        <Row gap="none">
          <IconButton
            icon={Minus}
            label={t('common.less', { label })}
            onPress={() => onChange(Math.max(range[0], value - step))}
          />
          <Fill>
            <NativeSlider
              accessibilityLabel={label}
              accessibilityValue={{ text: valueText }}
              value={value}
              minimumValue={range[0]}
              maximumValue={range[1]}
              step={step}
              onValueChange={onChange}
              thumbTintColor={colors.accent}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.outline}
            />
          </Fill>
          <IconButton
            icon={Plus}
            label={t('common.more', { label })}
            onPress={() => onChange(Math.min(range[1], value + step))}
          />
        </Row>
      </Direction>
    </View>
  );
}
