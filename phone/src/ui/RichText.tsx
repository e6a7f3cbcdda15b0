import { hasFormula, plainText, splitFormulas, type TextPart } from '@clicker/core/text/formulas';
import { lazy, memo, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { directionOf, type TextDirection } from '../i18n/direction';
import { Direction } from './Direction';
import { Text } from './Text';
import { useFontSize } from './text-size';
import type { ColorName, TextVariant } from './theme';

/** MathJax takes a while to start, so it waits for the first formula. */
const Formula = lazy(() => import('./formula/Formula'));

const SPACE_EM = 0.27;

/** Among Urdu words, a run of English ones or a sum has to stay whole, or it would be reversed. */
const WORD_GAPS = { ltr: / /, rtl: /(?<![!-~×÷−]) | (?![!-~×÷−])/ };

interface Props {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** Text with formulas, in its own direction. Memoised, as the live screen redraws at each press. */
export const RichText = memo(function RichText({
  children,
  variant = 'body',
  color = 'text',
}: Props): ReactNode {
  const columnGap = SPACE_EM * useFontSize(variant);
  const direction = directionOf(children);
  if (!hasFormula(children)) {
    return (
      <Direction direction={direction} style={styles.block}>
        <Text variant={variant} color={color}>
          {children}
        </Text>
      </Direction>
    );
  }

  // Laid out word by word, because Android clips a view inside text when it is taller than the line.
  const drawPart = ({ isFormula, text }: TextPart, key: number): ReactNode =>
    isFormula ? (
      <Suspense key={key}>
        <Formula tex={text} variant={variant} color={color} />
      </Suspense>
    ) : (
      <Text key={key} variant={variant} color={color}>
        {text}
      </Text>
    );

  return (
    <View accessible aria-label={plainText(children)} style={styles.block}>
      {children.split('\n').map((line, lineKey) => (
        <Direction direction={direction} key={lineKey} style={[styles.line, { columnGap }]}>
          {wordsOf(line, direction).map((word, wordKey) => (
            <View key={wordKey} style={styles.word}>
              {word.map(drawPart)}
            </View>
          ))}
        </Direction>
      ))}
    </View>
  );
});

/** A formula stays in one word with the punctuation that touches it. */
function wordsOf(line: string, direction: TextDirection): TextPart[][] {
  const words: TextPart[][] = [[]];
  for (const { isFormula, text } of splitFormulas(line)) {
    for (const [index, piece] of (isFormula
      ? [text]
      : text.split(WORD_GAPS[direction])
    ).entries()) {
      if (index > 0) words.push([]);
      if (piece !== '') words.at(-1)?.push({ isFormula, text: piece });
    }
  }
  return words.filter((word) => word.length > 0);
}

const styles = StyleSheet.create({
  block: { flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
