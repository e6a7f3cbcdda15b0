import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { ChevronDown } from './icons';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface Props {
  /** What it filters by, for a screen reader. */
  label: string;
  value: string;
  /** Whether it is leaving anything out. */
  on: boolean;
  onPress: () => void;
}

export function FilterButton({ label, value, on, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const color = on ? 'onTint' : 'text';
  return (
    <Touchable
      label={t('form.labelAndValue', { label, value })}
      onPress={onPress}
      style={[styles.filter, { backgroundColor: on ? colors.tint : colors.raised }]}
    >
      <Text variant="label" color={color}>
        {value}
      </Text>
      <Icon shape={ChevronDown} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    maxWidth: '100%',
    paddingHorizontal: space.medium,
    borderRadius: radius.field,
  },
});
