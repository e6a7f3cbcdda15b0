import { App } from '@clicker/phone/src/App';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Controls } from './Controls';
import { device } from './device';
import { Toast } from './Toast';
import { Tray } from './Tray';

/** The real app on a simulated phone, with that phone's controls below it. */
export function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App device={device} />
        <Toast />
      </View>
      <Tray />
      <Controls />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
