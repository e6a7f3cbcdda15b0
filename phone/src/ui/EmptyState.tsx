import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem } from './Emblem';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  /** What to do next. */
  detail?: string;
  children?: ReactNode;
}

export function EmptyState({ title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Emblem />
      <Text variant="heading" centered>
        {title}
      </Text>
      {detail ? (
        <Text color="quietText" centered>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', gap: space.small, padding: space.large },
});
