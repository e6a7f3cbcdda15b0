import { toast } from 'burnt';
import { Alert, Platform } from 'react-native';
import type { Toasts } from './device';

/** About as many letters as the one line of an iPhone's toast holds. */
const IOS_TOAST_LENGTH = 34;

export const toasts: Toasts = {
  done: (message) => show(message, 'done'),
  error: (message) => show(message, 'error'),
};

// Android shows only a toast's title.
function show(title: string, preset: 'done' | 'error'): void {
  if (Platform.OS === 'ios' && title.length > IOS_TOAST_LENGTH) Alert.alert(title);
  else toast({ title, preset, haptic: preset === 'error' ? 'error' : 'none' });
}
