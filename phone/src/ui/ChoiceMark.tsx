import type { Button } from '@clicker/core/clickers/press';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { CHOICE_SHAPES } from './choice-shapes';
import { choiceColors } from './theme';

interface Props {
  button: Button;
  size?: number;
}

/** An option's letter, shape and colour. Any one of the three is enough to tell it apart. */
export function ChoiceMark({ button, size = 40 }: Props): ReactNode {
  const { outline, baseline, letter } = CHOICE_SHAPES[button];
  const colors = choiceColors[button];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path
          d={outline}
          fill={colors.fill}
          stroke={colors.fill}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <SvgText
          dx={20}
          dy={baseline}
          textAnchor="middle"
          fontFamily="Arial"
          fontSize={18}
          fontWeight="bold"
          fill={colors.letter}
        >
          {letter}
        </SvgText>
      </Svg>
    </View>
  );
}
