import type { SolidShape, Stroke } from '@clicker/core/rows/note';
import { outlineOf, pathThrough } from '@clicker/core/whiteboard/outline';
import { drawSolid } from '@clicker/core/whiteboard/solids';
import { memo, type ReactNode, useMemo } from 'react';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../../ui/useColors';
import { INK_COLORS } from './inks';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const DEEPEST_SHADE = 0.4;

/** Memoised, so that only a shape that has changed is worked out again. */
export const DrawnShape = memo(function DrawnShape({
  shape,
}: {
  shape: Stroke | SolidShape;
}): ReactNode {
  const color = useColors()[INK_COLORS[shape.ink]];
  const transform: Transform = [shape.scale, 0, 0, shape.scale, shape.x, shape.y];
  if (shape.kind === 'solid') return <Solid shape={shape} color={color} transform={transform} />;
  return <Line shape={shape} color={color} transform={transform} />;
});

type Transform = [number, number, number, number, number, number];

interface Props<Kind> {
  shape: Kind;
  color: string;
  transform: Transform;
}

function Line({ shape: { kind, points, width }, color, transform }: Props<Stroke>): ReactNode {
  const path = useMemo(
    () => (kind === 'line' ? pathThrough(points) : outlineOf({ points, width })),
    [kind, points, width],
  );
  if (kind === 'line')
    return <Path {...LINE} d={path} stroke={color} strokeWidth={width} transform={transform} />;
  return <Path d={path} fill={color} transform={transform} />;
}

function Solid({ shape, color, transform }: Props<SolidShape>): ReactNode {
  const { faces, edges } = drawSolid(shape);
  const pathOf = (hidden: boolean): string =>
    edges
      .filter(({ isHidden }) => isHidden === hidden)
      .map(({ ends }) => pathThrough(ends))
      .join('');

  return (
    <G transform={transform}>
      {faces.map(({ corners, shade }, index) => (
        <Path
          key={index}
          d={pathThrough(corners)}
          fill={color}
          fillOpacity={shade * DEEPEST_SHADE}
        />
      ))}
      <Path d={pathOf(true)} fill="none" stroke={color} strokeWidth={1.2} strokeDasharray="3 4" />
      <Path {...LINE} d={pathOf(false)} stroke={color} strokeWidth={2.5} />
    </G>
  );
}
