import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { useColors } from './useColors';

/** Something to remember: a concept card or a flashcard. */
export function Card({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <Text variant="label" color="accent" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tiny, padding: space.page, borderRadius: radius.field },
});
