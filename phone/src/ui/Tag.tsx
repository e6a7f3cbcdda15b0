import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { useColors } from './useColors';

export const TONES = {
  quiet: { ground: 'raised', text: 'quietText' },
  warm: { ground: 'tint', text: 'onTint' },
  loud: { ground: 'accent', text: 'onAccent' },
} as const;

/** At the usual text size. */
const MAX_WIDTH = 140;

export type Tone = keyof typeof TONES;

/** A word or two about a row's state. */
export function Tag({ label, tone = 'loud' }: { label: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  const { ground, text } = TONES[tone];
  const maxWidth = MAX_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.tag, { maxWidth, backgroundColor: colors[ground] }]}>
      <Text variant="label" color={text} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: space.small, borderRadius: radius.small },
});
