import { type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PullToRefresh } from './List';
import { MAX_CONTENT_WIDTH, space } from './theme';
import { useColors } from './useColors';

interface Props {
  /** A `TopBar`, and whatever else stays in the band with it. */
  top?: ReactNode;
  children: ReactNode;
  /** The screen's main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `List`, or scrolls by itself in some other way. */
  scrolls?: boolean;
  /** Each change of it scrolls back to the top. */
  scrollKey?: string;
  /** Scrolls to whatever is added at the end. */
  keepsEndInSight?: boolean;
  pullToRefresh?: PullToRefresh;
  /** Uses the whole width of a tablet or TV. */
  wide?: boolean;
}

/** Owns the safe area, the keyboard and scrolling, so that no screen deals with them. */
export function Screen({
  top,
  children,
  footer,
  scrolls = true,
  scrollKey,
  keepsEndInSight,
  pullToRefresh,
  wide,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sides = { paddingHorizontal: Math.max(insets.left, insets.right) };
  const width = !wide && styles.readable;

  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0 }), [scrollKey]);

  function followEnd(): void {
    if (keepsEndInSight) scroller.current?.scrollToEnd();
  }

  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom, backgroundColor: colors.ground }]}>
      <View style={[sides, { paddingTop: insets.top, backgroundColor: colors.band }]}>
        <View style={width}>{top}</View>
      </View>
      {/* Android draws edge to edge, so there too the window keeps its size under a keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, sides]}>
        {scrolls ? (
          <ScrollView
            ref={scroller}
            onLayout={followEnd}
            onContentSizeChange={followEnd}
            refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, width]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, width]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, width]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1 },
  footer: { gap: space.tiny, paddingHorizontal: space.page, paddingVertical: space.medium },
});
