import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/** Gives up its room while the keyboard is open, which leaves a small phone only a few lines. */
export function UnlessTyping({ children }: { children: ReactNode }): ReactNode {
  const isTyping = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  return isTyping ? null : children;
}

function onKeyboardChange(listener: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', listener);
  const hidden = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}
