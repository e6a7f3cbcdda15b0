import { type ReactNode, useEffect } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { toast } from './device';

const SHOWN_MS = 3000;

/** Stands in for the phone's own toasts, which neither a browser nor Expo Go has. */
export function Toast(): ReactNode {
  const { message } = useStore(toast);

  useEffect(() => {
    const timer = setTimeout(() => toast.setState({ message: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (message === null) return null;
  return (
    <Text role="status" style={styles.toast}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: 160,
    alignSelf: 'center',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: 24,
    backgroundColor: '#333333',
    color: '#FFFFFF',
    fontSize: 15,
    pointerEvents: 'none',
  },
});
