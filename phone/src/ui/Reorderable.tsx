import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ArrowDown, ArrowUp, GripVertical } from './icons';
import { Fill } from './layout';
import { touchHeight } from './theme';
import { useColors } from './useColors';

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** For the labels of its arrows. */
  nameOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** After a drag. */
  onReorder: (items: Item[]) => void;
  /** After a tap on an arrow: a place up (-1) or down (1). */
  onMove: (item: Item, by: -1 | 1) => void;
}

/** A list that fills its screen. Rows are dragged by their handle, or moved with their arrows. */
export function Reorderable<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, nameOf, renderItem, onReorder, onMove } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const scroller = useAnimatedRef<Animated.ScrollView>();

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <Sortable.Grid
          data={items}
          keyExtractor={keyOf}
          customHandle
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scroller}
          onDragEnd={({ data }) => onReorder(data)}
          renderItem={({ item }) => (
            <View style={[styles.row, { backgroundColor: colors.ground }]}>
              <Sortable.Handle>
                <View style={styles.handle}>
                  <Icon shape={GripVertical} />
                </View>
              </Sortable.Handle>
              <Fill>{renderItem(item)}</Fill>
              <IconButton
                icon={ArrowUp}
                label={t('common.moveUp', { name: nameOf(item) })}
                onPress={() => onMove(item, -1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('common.moveDown', { name: nameOf(item) })}
                onPress={() => onMove(item, 1)}
              />
            </View>
          )}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: touchHeight.least,
    height: touchHeight.row,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
