import { createContext, type ReactNode, useLayoutEffect, useRef } from 'react';
import {
  type LayoutChangeEvent,
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { PullToRefresh } from './List';
import { useReducedMotion } from './Motion';
import { space } from './theme';

/** Room above an error for the field that it is about. */
const FIELD_HEIGHT = 100;

/** Scrolls a view into sight. Null where nothing scrolls. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

interface Props {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Each change of it scrolls back to the top. */
  scrollKey?: string;
  /** Scrolls to whatever is added at the end. */
  keepsEndInSight?: boolean;
  pullToRefresh?: PullToRefresh;
}

export type ScrollOptions = Omit<Props, 'children' | 'style'>;

/** The part of a `Screen` that scrolls. */
export function Scroller(props: Props): ReactNode {
  const { children, style, scrollKey, keepsEndInSight, pullToRefresh } = props;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inSight = useRef({ top: 0, height: Infinity });

  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [scrollKey]);

  function followEnd(): void {
    if (keepsEndInSight) scroller.current?.scrollToEnd({ animated });
  }

  function layOut({ nativeEvent }: LayoutChangeEvent): void {
    inSight.current.height = nativeEvent.layout.height;
    followEnd();
  }

  function reveal(view: View): void {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y, _width, height) => {
      const highest = y - FIELD_HEIGHT;
      const lowest = y + height + space.page - inSight.current.height;
      const top = Math.max(0, lowest, Math.min(inSight.current.top, highest));
      scroller.current?.scrollTo({ y: top, animated });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={layOut}
      onContentSizeChange={followEnd}
      onScroll={({ nativeEvent }) => (inSight.current.top = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
