import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '../Text';
import { useFontSize } from '../text-size';
import type { ColorName, TextVariant } from '../theme';
import { useColors } from '../useColors';
import { typeset } from './typeset';

/** How far above its baseline the middle of a line of text is, in em. */
const MIDDLE_OF_LINE = 0.32;

/** The formula font looks smaller than the system's at the same size. */
const ENLARGEMENT = 1.08;

interface Props {
  tex: string;
  variant: TextVariant;
  color: ColorName;
}

export default function Formula({ tex, variant, color }: Props): ReactNode {
  const colors = useColors();
  const fontSize = useFontSize(variant);
  const drawn = useMemo(() => typeset(tex), [tex]);
  if (!drawn) return <Text variant={variant} color={color}>{`\\(${tex}\\)`}</Text>;

  const { svg, width, height, depth } = drawn;
  const em = fontSize * ENLARGEMENT;
  // Its row centres it. Padding the shorter side puts its baseline on the text's.
  const lopsidedness = (height - 2 * (depth + MIDDLE_OF_LINE)) * em;
  const padding = {
    paddingTop: Math.max(0, -lopsidedness),
    paddingBottom: Math.max(0, lopsidedness),
  };

  return (
    <View style={[styles.formula, padding, { width: width * em }]}>
      <View style={{ aspectRatio: width / height }}>
        <SvgXml xml={svg} width="100%" height="100%" color={colors[color]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A formula cannot wrap, so one that is too wide is drawn smaller.
  formula: { flexShrink: 1, marginVertical: 2 },
});
