import type { Item } from '@clicker/core/rows/note';
import { boundsOfAll } from '@clicker/core/whiteboard/bounds';
import { fitting } from '@clicker/core/whiteboard/camera';
import type { Size } from '@clicker/core/whiteboard/geometry';
import { type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../ui/useColors';
import { Layer } from './Layer';

interface Props extends Size {
  items: readonly Item[];
  ref?: Ref<View>;
}

/** A whole board, shrunk to fit. */
export function BoardPicture({ items, width, height, ref }: Props): ReactNode {
  const colors = useColors();
  const camera = useMemo(
    () => fitting(boundsOfAll(items), { width, height }),
    [items, width, height],
  );
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[
        styles.picture,
        { width, height, backgroundColor: colors.ground, borderColor: colors.divider },
      ]}
    >
      <Layer items={items} camera={camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', borderWidth: 1, overflow: 'hidden', pointerEvents: 'none' },
});
