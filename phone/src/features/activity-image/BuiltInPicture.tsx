import type { BuiltInImage } from '@clicker/core/rows/activity-image';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { CHOICE_SHAPES } from '../../ui/choice-shapes';
import { choiceColors } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

type Letter = 'A' | 'B' | 'C' | 'D';

/** One option's shape in another's colour. */
type Piece = [shape: Letter, color: Letter, x: number, y: number, scale: number, degrees: number];

// prettier-ignore
const PICTURES: Record<BuiltInImage, Piece[]> = {
  shapes: [['A', 'A', 66, 54, 1.5, -10], ['B', 'B', 128, 44, 1.6, 6], ['C', 'C', 192, 56, 1.6, 0], ['D', 'D', 256, 46, 1.6, 12]],
  rocket: [
    ['B', 'B', 50, 30, 0.3, 0], ['B', 'B', 74, 72, 0.2, 0], ['B', 'B', 236, 22, 0.25, 0], ['C', 'C', 272, 66, 1.1, 0],
    ['A', 'B', 104, 50, 0.9, -90], ['A', 'A', 140, 50, 1.6, 90], ['D', 'D', 140, 50, 1.1, 0], ['D', 'D', 170, 50, 1.1, 0],
    ['A', 'A', 199, 50, 0.9, 90], ['C', 'C', 166, 50, 0.45, 0],
  ],
  hills: [
    ['C', 'B', 226, 36, 1.2, 0], ['A', 'C', 80, 72, 2.8, 0], ['A', 'D', 222, 86, 2.2, 0], ['A', 'A', 150, 66, 3.2, 0],
    ['A', 'C', 286, 90, 1.5, 0],
  ],
  boat: [
    ['C', 'B', 262, 30, 0.9, 0], ['A', 'B', 160, 36, 1.5, 0], ['A', 'C', 138, 77, 1, 180], ['D', 'C', 160, 83, 1.45, 0],
    ['A', 'C', 182, 77, 1, 180],
    ...[0, 1, 2, 3, 4, 5, 6, 7, 8].map((wave): Piece => ['C', wave % 2 === 0 ? 'D' : 'A', wave * 40, 106, 1.8, 0]),
  ],
};

export function BuiltInPicture({ name }: { name: BuiltInImage }): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={100} fill={colors.band} />
      {PICTURES[name].map(([shape, color, x, y, scale, degrees], index) => (
        <Path
          key={index}
          d={CHOICE_SHAPES[shape].outline}
          fill={choiceColors[color].fill}
          transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale}) translate(-20 -20)`}
        />
      ))}
    </Svg>
  );
}
