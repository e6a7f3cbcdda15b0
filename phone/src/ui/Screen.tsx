import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scroller, type ScrollerHandle, type ScrollOptions } from './Scroller';
import { IN_A_BAR, TextScaleContext } from './text-size';
import { MAX_CONTENT_WIDTH, space } from './theme';
import { useColors } from './useColors';

interface Props extends ScrollOptions {
  /** A `TopBar`, and whatever else stays in the band with it. */
  top?: ReactNode;
  children: ReactNode;
  /** The screen's main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `List`, or scrolls by itself in some other way. */
  scrolls?: boolean;
  /** Uses the whole width of a tablet or TV. */
  wide?: boolean;
}

/** Owns the safe area, the keyboard and scrolling, so that no screen deals with them. */
export function Screen({
  top,
  children,
  footer,
  scrolls = true,
  wide,
  ...scrollOptions
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sides = { paddingHorizontal: Math.max(insets.left, insets.right) };
  const width = !wide && styles.readable;
  const scroller = useRef<ScrollerHandle>(null);
  // A second press of Save finds the same errors, which may have been scrolled away since.
  const revealFirstError = (): void => scroller.current?.revealFirstError();

  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom, backgroundColor: colors.ground }]}>
      <View style={[sides, { paddingTop: insets.top, backgroundColor: colors.band }]}>
        <TextScaleContext value={IN_A_BAR}>
          <View style={width}>{top}</View>
        </TextScaleContext>
      </View>
      {/* Android draws edge to edge, so there too the window keeps its size under a keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, sides]}>
        {scrolls ? (
          <Scroller ref={scroller} {...scrollOptions} style={width}>
            {children}
          </Scroller>
        ) : (
          <View style={[styles.fill, width]}>{children}</View>
        )}
        {footer ? (
          <View onTouchEnd={revealFirstError} style={[styles.footer, width]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: { gap: space.tiny, paddingHorizontal: space.page, paddingVertical: space.medium },
});
