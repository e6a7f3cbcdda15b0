import { toast } from 'burnt';
import type { Toasts } from './device';

// Android shows only a toast's title.
export const toasts: Toasts = {
  done(message) {
    toast({ title: message, preset: 'done' });
  },
  error(message) {
    toast({ title: message, preset: 'error', haptic: 'error' });
  },
};
