import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Text } from './Text';
import { radius, space } from './theme';
import { useColors } from './useColors';

const SIZE = 44;

/** The disc at the start of a list row, around a number such as a grade or a roll number. */
export function NumberBadge({ number }: { number: number | null }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tint }]}>
      <Text variant="strong" color="onTint">
        {number ?? '–'}
      </Text>
    </View>
  );
}

/** `lit` is for something that has been won. */
export function IconBadge({ icon, lit }: { icon: IconShape; lit?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: lit ? colors.gold : colors.raised }]}>
      <Icon shape={icon} color={lit ? 'onGold' : 'accent'} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE,
    minHeight: SIZE,
    paddingHorizontal: space.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
