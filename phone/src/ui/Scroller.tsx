import {
  createContext,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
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

/** Takes an error that has appeared, and gives a function for when it goes. Null where nothing scrolls. */
export const RevealContext = createContext<((error: View) => () => void) | null>(null);

export interface ScrollerHandle {
  revealFirstError: () => void;
}

interface Props {
  ref: Ref<ScrollerHandle>;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Each change of it scrolls back to the top. */
  scrollKey?: string;
  /** Scrolls to whatever is added at the end. */
  keepsEndInSight?: boolean;
  pullToRefresh?: PullToRefresh;
}

export type ScrollOptions = Omit<Props, 'ref' | 'children' | 'style'>;

/** The part of a `Screen` that scrolls. */
export function Scroller(props: Props): ReactNode {
  const { ref, children, style, scrollKey, keepsEndInSight, pullToRefresh } = props;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inSight = useRef({ top: 0, height: Infinity });
  const errors = useRef(new Set<View>());

  useImperativeHandle(ref, () => ({ revealFirstError: () => void revealFirstError() }));
  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [scrollKey]);

  function followEnd(): void {
    if (keepsEndInSight) scroller.current?.scrollToEnd({ animated });
  }

  function layOut({ nativeEvent }: LayoutChangeEvent): void {
    inSight.current.height = nativeEvent.layout.height;
    followEnd();
  }

  async function revealFirstError(): Promise<void> {
    const parent = content.current;
    if (!parent) return;
    const spans = await Promise.all([...errors.current].map((error) => spanOf(error, parent)));
    const [first] = spans.sort((a, b) => a.top - b.top);
    if (!first) return;

    const { top, height } = inSight.current;
    const y = Math.max(
      0,
      first.bottom + space.page - height,
      Math.min(top, first.top - FIELD_HEIGHT),
    );
    scroller.current?.scrollTo({ y, animated });
  }

  function reveal(error: View): () => void {
    errors.current.add(error);
    // A further one must not pull the form away from the field that is being mended.
    if (errors.current.size === 1) void revealFirstError();
    return () => errors.current.delete(error);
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

function spanOf(view: View, parent: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureLayout(parent, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
