import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { space } from '../../ui/theme';

/** The middle of a screen that the class is watching, and that therefore stays on. */
export function Stage({ children }: { children: ReactNode }): ReactNode {
  const { display } = useDevice();
  useEffect(() => display.keepAwake(), [display]);
  return <View style={styles.stage}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.page, padding: space.page },
});
