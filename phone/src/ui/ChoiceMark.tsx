import type { Button } from '@clicker/core/clickers/press';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { choiceColors } from './theme';

/** Outlines in a box of 40, each with the baseline that centres a letter in it. */
const SHAPES: Record<Button, { outline: string; baseline: number; letter: string }> = {
  A: { outline: 'M20 3 38 35H2Z', baseline: 31, letter: 'A' },
  B: { outline: 'M20 2 38 20 20 38 2 20Z', baseline: 26.5, letter: 'B' },
  C: { outline: 'M4 20a16 16 0 1 0 32 0a16 16 0 1 0-32 0Z', baseline: 26.5, letter: 'C' },
  D: { outline: 'M5.5 5.5h29v29h-29Z', baseline: 26.5, letter: 'D' },
  IDK: { outline: 'M11.5 5h17L37 20l-8.5 15h-17L3 20Z', baseline: 26.5, letter: '?' },
};

interface Props {
  button: Button;
  size?: number;
}

/** An option's letter, shape and colour. Any one of the three is enough to tell it apart. */
export function ChoiceMark({ button, size = 40 }: Props): ReactNode {
  const { outline, baseline, letter } = SHAPES[button];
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
