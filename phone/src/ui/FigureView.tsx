import { type Figure, FIGURE_WIDTH, type Shape } from '@clicker/core/rows/figure';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { svgPaintOf } from './figure-paint';
import { useColors } from './useColors';

const LABEL_LINE_HEIGHT = 1.6;

/** A question's drawing. Memoised, since the live screen redraws at every press. */
export const FigureView = memo(function FigureView({
  figure,
}: {
  figure: Figure | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  if (!figure) return null;

  const { height, shapes } = figure;
  const labels = shapes.flatMap((shape) => (shape.kind === 'label' ? shape.text : []));
  return (
    <View
      accessible
      role="img"
      aria-label={[t('common.figure'), ...labels].join(', ')}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / FIGURE_WIDTH || 1)}
      style={styles.figure}
    >
      {/* A view of its own, because Yoga would apply the ratio before the greatest width. */}
      <View style={{ aspectRatio: FIGURE_WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_WIDTH} ${height}`}>
          {shapes.map(
            (shape, index) => shape.kind !== 'label' && <Outline key={index} shape={shape} />,
          )}
        </Svg>
      </View>
      {shapes.map(
        (shape, index) =>
          shape.kind === 'label' && <Label key={index} label={shape} scale={scale} />,
      )}
    </View>
  );
});

type LabelShape = Extract<Shape, { kind: 'label' }>;

function Outline({ shape }: { shape: Exclude<Shape, LabelShape> }): ReactNode {
  const paint = {
    ...svgPaintOf(shape, useColors()),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  switch (shape.kind) {
    case 'line':
      return <Polyline points={shape.points.join(' ')} {...paint} />;
    case 'polygon':
      return <Polygon points={shape.points.join(' ')} {...paint} />;
    case 'circle':
      return <Circle cx={shape.centre[0]} cy={shape.centre[1]} r={shape.radius} {...paint} />;
  }
}

/** Ordinary text laid over the drawing. SVG text is drawn letter by letter, which breaks Hindi. */
function Label({ label, scale }: { label: LabelShape; scale: number }): ReactNode {
  const colors = useColors();
  const [x, y] = label.centre;
  const fontSize = label.size * scale;
  const lineHeight = fontSize * LABEL_LINE_HEIGHT;
  const place = {
    top: y * scale - lineHeight / 2,
    transform: [{ translateX: (x - FIGURE_WIDTH / 2) * scale }],
  };

  return (
    <Text
      allowFontScaling={false}
      style={[styles.label, place, { fontSize, lineHeight, color: colors.text }]}
    >
      {label.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: 340, alignSelf: 'center', overflow: 'hidden' },
  label: { position: 'absolute', width: '100%', textAlign: 'center', writingDirection: 'ltr' },
});
