import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { ChevronDown } from '../icons';
import { Text } from '../Text';
import { radius, space, touchHeight } from '../theme';
import { Touchable } from '../Touchable';
import { useColors } from '../useColors';
import { Field } from './Field';

interface Props {
  label: string;
  value: string;
  error: string | undefined;
  onPress: () => void;
}

/** Looks like an input, and opens a `Picker`. */
export function PickerField({ label, value, error, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const shown = value || t('form.choose');

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        label={t('form.labelAndValue', { label, value: shown })}
        onPress={open}
        style={[styles.box, { borderColor: error ? colors.wrong : colors.outline }]}
      >
        <Text color={value ? 'text' : 'quietText'}>{shown}</Text>
        <Icon shape={ChevronDown} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: touchHeight.mainButton,
    paddingHorizontal: space.medium,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
