import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { useColors } from './useColors';

export const TONES = {
  quiet: { ground: 'raised', text: 'quietText' },
  warm: { ground: 'tint', text: 'onTint' },
  loud: { ground: 'accent', text: 'onAccent' },
} as const;

export type Tone = keyof typeof TONES;

/** A word or two about a row's state. */
export function Tag({ label, tone = 'loud' }: { label: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  const { ground, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      <Text variant="label" color={text} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: 140, paddingHorizontal: space.small, borderRadius: radius.small },
});
