import { type ReactNode, useRef } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Text } from './Text';
import { radius, space, touchHeight } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

const KINDS = {
  main: { ground: 'accent', text: 'onAccent', minHeight: touchHeight.mainButton },
  tonal: { ground: 'tint', text: 'onTint', minHeight: touchHeight.mainButton },
  plain: { ground: null, text: 'accent', minHeight: touchHeight.least },
} as const;

interface Props {
  label: string;
  /** For a screen reader, where the label makes sense only beside its row. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  /** Shows that the work is under way, and takes no further press. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button(props: Props): ReactNode {
  const {
    label,
    spokenLabel,
    onPress,
    kind = 'main',
    icon,
    busy = false,
    disabled = false,
  } = props;
  const colors = useColors();
  const { ground, text, minHeight } = KINDS[kind];
  const wasJustPressed = useRef(false);

  function press(): void {
    // On a busy phone both halves of a double tap arrive together, before `busy` can be drawn.
    if (wasJustPressed.current) return;
    wasJustPressed.current = true;
    setTimeout(() => (wasJustPressed.current = false));

    // Whatever comes of a screen's main action needs the room that the keyboard takes.
    if (kind === 'main') Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={spokenLabel}
      onPress={press}
      disabled={busy || disabled}
      style={[styles.button, { minHeight }, ground && { backgroundColor: colors[ground] }]}
    >
      {busy && <ActivityIndicator color={colors[text]} />}
      {!busy && icon && <Icon shape={icon} color={text} size={20} />}
      <Text variant="strong" color={text} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    maxWidth: '100%',
    paddingHorizontal: space.page,
    borderRadius: radius.pill,
  },
});
