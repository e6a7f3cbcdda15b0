import { type ReactNode, type Ref, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Eye, EyeOff } from '../icons';
import { RevealContext } from '../Scroller';
import { radius, space, textVariants, touchHeight } from '../theme';
import { useColors } from '../useColors';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and the autofill for each kind of text. */
const KINDS = {
  text: { autoCapitalize: 'sentences' },
  /** An option may be "cm", or misspelt on purpose. */
  exact: AS_TYPED,
  exactLines: { ...AS_TYPED, multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  paragraph: { multiline: true },
  /** Starts as one line, and grows. */
  message: { multiline: true },
  nameList: { multiline: true, autoCapitalize: 'words', autoCorrect: false },
  number: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  digitCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  pin: { inputMode: 'numeric', autoComplete: 'off', secureTextEntry: true },
  link: { ...AS_TYPED, inputMode: 'url' },
  email: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' },
  password: { ...AS_TYPED, autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...AS_TYPED, autoComplete: 'new-password', secureTextEntry: true },
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof KINDS;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  kind?: InputKind;
  placeholder?: string;
  invalid?: boolean;
  autoFocus?: boolean;
  onFocus?: () => void;
  onCursorMove?: (position: number) => void;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
}

export function Input(props: Props): ReactNode {
  const {
    label,
    value,
    onChange,
    kind = 'text',
    placeholder,
    invalid,
    autoFocus,
    onFocus,
    onCursorMove,
    onSubmit,
    ref,
  } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [secretShown, setSecretShown] = useState(false);
  const keyboard: TextInputProps = KINDS[kind];
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  const stopRevealing = useRef<() => void>(undefined);
  useEffect(() => () => stopRevealing.current?.(), []);

  function focus(): void {
    if (frame.current) stopRevealing.current = reveal?.focusedField(frame.current);
    onFocus?.();
  }

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <TextInput
        {...keyboard}
        ref={ref}
        aria-label={label}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        onFocus={focus}
        onBlur={() => stopRevealing.current?.()}
        onSelectionChange={({ nativeEvent }) => onCursorMove?.(nativeEvent.selection.end)}
        onSubmitEditing={onSubmit}
        secureTextEntry={keyboard.secureTextEntry && !secretShown}
        placeholder={placeholder}
        placeholderTextColor={colors.quietText}
        cursorColor={colors.accent}
        style={[
          styles.input,
          keyboard.multiline && styles.multiline,
          kind === 'message' && styles.message,
          keyboard.secureTextEntry && styles.secret,
          { color: colors.text, borderColor: invalid ? colors.wrong : colors.outline },
        ]}
      />
      {keyboard.secureTextEntry && (
        <View style={styles.eye}>
          <IconButton
            icon={secretShown ? EyeOff : Eye}
            label={secretShown ? t('form.hide') : t('form.show')}
            onPress={() => setSecretShown(!secretShown)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    minHeight: touchHeight.mainButton,
    padding: space.medium,
    borderWidth: 1,
    borderRadius: radius.field,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 104, maxHeight: 176, verticalAlign: 'top' },
  message: { minHeight: touchHeight.mainButton, maxHeight: 104 },
  secret: { paddingEnd: touchHeight.mainButton },
  eye: { position: 'absolute', end: space.tiny },
});
