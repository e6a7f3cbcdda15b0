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

export function IconBadge({ icon }: { icon: IconShape }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.raised }]}>
      <Icon shape={icon} color="accent" size={22} />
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
