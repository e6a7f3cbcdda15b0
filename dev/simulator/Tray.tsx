import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { alerts } from './device';

/** Shows the newest of the simulated phone's notifications. */
export function Tray(): ReactNode {
  const alert = useStore(alerts.tray).alerts.at(-1);
  if (!alert) return null;

  return (
    <View style={styles.tray}>
      <Pressable
        role="button"
        aria-label={`Notification: ${alert.title}. ${alert.body}`}
        onPress={() => alerts.tap(alert)}
        style={styles.alert}
      >
        <Text style={styles.text}>{`${alert.title}\n${alert.body}`}</Text>
      </Pressable>
      <Pressable role="button" onPress={() => alerts.dismiss(alert)}>
        <Text style={styles.text}>Dismiss</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', alignItems: 'center', backgroundColor: '#2F6BC4' },
  alert: { flex: 1 },
  text: { padding: 12, color: '#FFFFFF', fontSize: 13 },
});
