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

/** Each takes a view to bring into sight, and gives a function for when that is no longer wanted. */
interface Reveal {
  error: (view: View) => () => void;
  focusedField: (view: View) => () => void;
}

/** Null where nothing scrolls. */
export const RevealContext = createContext<Reveal | null>(null);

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
  const focusedField = useRef<View>(null);

  useImperativeHandle(ref, () => ({ revealFirstError: () => void revealFirstError() }));
  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [scrollKey]);

  function followEnd(): void {
    if (keepsEndInSight) scroller.current?.scrollToEnd({ animated });
  }

  function layOut({ nativeEvent }: LayoutChangeEvent): void {
    const hasShrunk = nativeEvent.layout.height < inSight.current.height;
    inSight.current.height = nativeEvent.layout.height;
    followEnd();
    // The keyboard may have covered it, and iOS uncovers only a field of one line.
    if (hasShrunk) void revealFocusedField();
  }

  async function revealFirstError(): Promise<void> {
    const parent = content.current;
    if (!parent) return;
    const spans = await Promise.all([...errors.current].map((error) => spanOf(error, parent)));
    const [first] = spans.sort((a, b) => a.top - b.top);
    if (first) show({ ...first, top: first.top - FIELD_HEIGHT });
  }

  async function revealFocusedField(): Promise<void> {
    if (focusedField.current && content.current)
      show(await spanOf(focusedField.current, content.current));
  }

  function show(span: Span): void {
    const { top, height } = inSight.current;
    const y = Math.max(0, span.bottom + space.page - height, Math.min(top, span.top));
    if (y !== top) scroller.current?.scrollTo({ y, animated });
  }

  function watchField(field: View): () => void {
    focusedField.current = field;
    return () => {
      if (focusedField.current === field) focusedField.current = null;
    };
  }

  function watchError(error: View): () => void {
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
        <RevealContext value={{ error: watchError, focusedField: watchField }}>
          {children}
        </RevealContext>
      </View>
    </ScrollView>
  );
}

interface Span {
  top: number;
  bottom: number;
}

function spanOf(view: View, parent: View): Promise<Span> {
  return new Promise((resolve) => {
    view.measureLayout(parent, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
