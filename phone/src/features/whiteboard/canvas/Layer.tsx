import type { Item } from '@clicker/core/rows/note';
import type { Camera } from '@clicker/core/whiteboard/camera';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Direction } from '../../../ui/Direction';
import { DrawnShape } from './DrawnShape';
import { WrittenText } from './WrittenText';

interface Props {
  items: readonly Pick<Item, 'id' | 'shape'>[];
  camera: Camera;
}

/** Fills its parent. A phone paints the whole of an SVG again when any part of it changes. */
export const Layer = memo(function Layer({ items, camera }: Props): ReactNode {
  if (items.length === 0) return null;
  return (
    <Direction direction="ltr" style={StyleSheet.absoluteFill}>
      {items.map(
        ({ id, shape }) =>
          shape.kind === 'text' && <WrittenText key={id} shape={shape} camera={camera} />,
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <G transform={[camera.scale, 0, 0, camera.scale, camera.x, camera.y]}>
            {items.map(
              ({ id, shape }) => shape.kind !== 'text' && <DrawnShape key={id} shape={shape} />,
            )}
          </G>
        </Svg>
      </View>
    </Direction>
  );
}, isUnchanged);

function isUnchanged(before: Props, after: Props): boolean {
  return (
    before.camera === after.camera &&
    before.items.length === after.items.length &&
    before.items.every((item, index) => item === after.items[index])
  );
}
