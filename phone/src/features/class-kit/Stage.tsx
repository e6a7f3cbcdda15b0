import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeepAwake } from '../../device/useKeepAwake';
import { space } from '../../ui/theme';

/** The middle of a screen that the class is watching, and that therefore stays on. */
export function Stage({ children }: { children: ReactNode }): ReactNode {
  useKeepAwake();
  return <View style={styles.stage}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.page, padding: space.page },
});
