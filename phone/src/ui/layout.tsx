import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';
import { useColors } from './useColors';
import { useHasLargeText } from './useHasLargeText';

type Gap = keyof typeof space;

interface ColumnProps {
  children: ReactNode;
  gap?: Gap;
  /** Adds the page margin on every side. */
  padded?: boolean;
}

export function Column({ children, gap = 'page', padded }: ColumnProps): ReactNode {
  return <View style={[{ gap: space[gap] }, padded && styles.padded]}>{children}</View>;
}

interface RowProps {
  children: ReactNode;
  gap?: Gap;
  wraps?: boolean;
}

export function Row({ children, gap = 'small', wraps }: RowProps): ReactNode {
  return <View style={[styles.row, { gap: space[gap] }, wraps && styles.wraps]}>{children}</View>;
}

/** Takes the room that its neighbours leave. */
export function Fill({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

/** Like `Fill`, but never narrower than its content, so that a row that wraps can wrap it. */
export function Grow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grow}>{children}</View>;
}

/** Words, and something smaller beside them. It goes below them when text is large. */
export function Beside({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const [words, aside] = children;
  if (useHasLargeText())
    return (
      <Column gap="none">
        {words}
        <Row>{aside}</Row>
      </Column>
    );
  return (
    <Row>
      <Fill>{words}</Fill>
      {aside}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  padded: { padding: space.page },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  divider: { height: 1 },
  fill: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
