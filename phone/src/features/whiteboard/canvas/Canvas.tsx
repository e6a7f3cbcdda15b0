import type { Shape } from '@clicker/core/rows/note';
import { plainText } from '@clicker/core/text/formulas';
import { boundsOfAll } from '@clicker/core/whiteboard/bounds';
import type { Camera } from '@clicker/core/whiteboard/camera';
import { isInk } from '@clicker/core/whiteboard/edits';
import { type Box, place, type Size } from '@clicker/core/whiteboard/geometry';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useColors } from '../../../ui/useColors';
import { type Board, selectionOf } from '../board';
import { handleOf } from '../drags';
import { Fingers } from '../fingers';
import { INK_COLORS } from './inks';
import { Layer } from './Layer';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A new stroke joins a layer of at most this many, and the layer under that is left alone. */
const RECENT_SHAPES = 50;

interface Props {
  board: Board;
  /** Shown faintly over the board, and not part of it. */
  draft?: Shape[];
}

export function Canvas({ board, draft = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { items, selectedIds, camera, ink } = useStore(board.state);
  const stroke = useSharedValue('');
  const marquee = useSharedValue('');
  const movedTo = useSharedValue<{ from: Camera; to: Camera } | null>(null);
  const [fingers] = useState(
    () =>
      new Fingers(board, {
        showStroke: (path) => stroke.set(path),
        showMarquee: (box) => marquee.set(box ? pathAround(box) : ''),
        showCamera: (to) => movedTo.set({ from: board.state.getState().camera, to }),
      }),
  );

  // Each goes only once React has drawn what takes its place.
  useEffect(() => stroke.set(''), [stroke, items]);
  useEffect(() => movedTo.set(null), [movedTo, camera]);

  const strokeProps = useAnimatedProps(() => ({ d: stroke.get() }));
  const marqueeProps = useAnimatedProps(() => ({ d: marquee.get() }));
  const following = useAnimatedStyle(() => {
    const moved = movedTo.get();
    if (!moved) return { transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] };
    const { from, to } = moved;
    const scale = to.scale / from.scale;
    return {
      transform: [
        { translateX: to.x - from.x * scale },
        { translateY: to.y - from.y * scale },
        { scale },
      ],
    };
  });

  function layOut(size: Size): void {
    // On iOS, the keyboard of a picker squeezes the board under it too.
    const isSqueezed = Keyboard.isVisible() && board.state.getState().screen !== null;
    if (size.height > 0 && !isSqueezed) board.layOut(size);
  }

  const selection = selectionOf({ items, selectedIds });
  const others = items.filter(({ id }) => !selectedIds.has(id));
  const inked = others.filter(isInk);
  const settled = inked.length - (inked.length % RECENT_SHAPES);
  const texts = items.flatMap(({ shape }) => (shape.kind === 'text' ? plainText(shape.text) : []));
  const selectedBox = boundsOfAll(selection);

  return (
    <View
      accessible
      role="img"
      aria-label={t('whiteboard.canvas', { count: items.length })}
      accessibilityHint={texts.join('\n')}
      style={styles.canvas}
      onLayout={({ nativeEvent }) => layOut(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => fingers.touch(nativeEvent)}
      onResponderStart={({ nativeEvent }) => fingers.change(nativeEvent)}
      onResponderEnd={({ nativeEvent }) => fingers.change(nativeEvent)}
      onResponderMove={({ nativeEvent }) => fingers.move(nativeEvent)}
      onResponderRelease={() => fingers.lift()}
      onResponderTerminate={() => fingers.cancel()}
    >
      <Animated.View style={[styles.untouchable, styles.layers, following]}>
        <Layer items={others.filter((item) => !isInk(item))} camera={camera} />
        <Layer items={inked.slice(0, settled)} camera={camera} />
        <Layer items={inked.slice(settled)} camera={camera} />
        <Layer items={selection} camera={camera} />
        <View style={[styles.untouchable, styles.draft]}>
          <Layer
            items={draft.map((shape, index) => ({ id: String(index), shape }))}
            camera={camera}
          />
        </View>
      </Animated.View>
      <View style={styles.untouchable}>
        <Svg width="100%" height="100%">
          <AnimatedPath animatedProps={strokeProps} fill={colors[INK_COLORS[ink]]} />
          <AnimatedPath animatedProps={marqueeProps} fill={colors.accent} fillOpacity={0.15} />
          {selectedBox && <SelectionFrame box={selectedBox} camera={camera} />}
        </Svg>
      </View>
    </View>
  );
}

function SelectionFrame({ box, camera }: { box: Box; camera: Camera }): ReactNode {
  const { accent, ground } = useColors();
  const [x, y] = place([box.x, box.y], camera);
  const [cx, cy] = handleOf(box, camera);
  const frame = pathAround({
    x,
    y,
    width: box.width * camera.scale,
    height: box.height * camera.scale,
  });
  return (
    <>
      <Path d={frame} fill="none" stroke={accent} strokeWidth={1.5} strokeDasharray="6 4" />
      <Circle cx={cx} cy={cy} r={10} fill={accent} stroke={ground} strokeWidth={2} />
    </>
  );
}

function pathAround({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  untouchable: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  layers: { transformOrigin: '0 0' },
  draft: { opacity: 0.6 },
});
