import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: IconShape;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon shape={icon} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
