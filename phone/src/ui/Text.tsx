import { type ReactNode, use } from 'react';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { DirectionContext } from './Direction';
import { useFontSize } from './text-size';
import { type ColorName, type TextVariant, textVariants } from './theme';
import { useColors } from './useColors';

/** Android clips the marks above and below Indic letters in a tighter line. */
const LINE_HEIGHT = 1.6;
const DIGITS_LINE_HEIGHT = 1.2;

/** Its fonts are taller still, and clip at any fixed line height. */
const ARABIC_SCRIPT = /[\u0600-\u06FF]/;

/** A line takes the direction of its first letter, which may be that of an English name. */
const RIGHT_TO_LEFT_MARK = '\u200F';

interface Props {
  children: string | number;
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  lines?: number;
  role?: 'heading' | 'alert';
}

export function Text(props: Props): ReactNode {
  const { children, variant = 'body', color = 'text', centered, lines, role } = props;
  const colors = useColors();
  const fontSize = useFontSize(variant);
  const isArabicScript = ARABIC_SCRIPT.test(String(children));
  const lineHeight = isArabicScript ? undefined : lineHeightOf(variant, fontSize);
  const isFromRight = use(DirectionContext) === 'rtl' && isArabicScript;
  // An iPhone set to Urdu would otherwise swap the halves of "123 456".
  const writingDirection = isArabicScript ? 'auto' : 'ltr';

  return (
    <NativeText
      role={role}
      // The size has the phone's setting in it. Android would cap the letters but not the line.
      allowFontScaling={false}
      numberOfLines={lines}
      style={[
        styles.text,
        textVariants[variant],
        { fontSize, lineHeight, writingDirection, color: colors[color] },
        centered && styles.centered,
      ]}
    >
      {isFromRight ? String(children).replace(/^/gm, RIGHT_TO_LEFT_MARK) : children}
    </NativeText>
  );
}

function lineHeightOf(variant: TextVariant, fontSize: number): number {
  const ratio = variant === 'count' || variant === 'clock' ? DIGITS_LINE_HEIGHT : LINE_HEIGHT;
  return Math.round(fontSize * ratio);
}

const styles = StyleSheet.create({
  // iOS follows the layout's direction only when given a side, and "left" then means the start.
  text: {
    flexShrink: 1,
    textAlign: Platform.select({ ios: 'left' }),
    fontVariant: ['tabular-nums'],
  },
  centered: { textAlign: 'center' },
});
