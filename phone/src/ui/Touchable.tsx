import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { touchHeight } from './theme';

interface Props {
  children: ReactNode;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
  /** What a screen reader says, where the text inside is not enough. */
  label?: string;
  /** Whether a radio, checkbox, switch or tab is on. */
  on?: boolean;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable(props: Props): ReactNode {
  const { children, onPress, role = 'button', label, on, disabled, style } = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? on : undefined}
      aria-checked={role === 'tab' ? undefined : on}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchHeight.least, minWidth: touchHeight.least },
  dimmed: { opacity: 0.55 },
});
