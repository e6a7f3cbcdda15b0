import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { ChevronRight } from '../../ui/icons';
import { Fill } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { describeStatus } from './describe-status';
import { useSyncStatus } from './useSync';

export function SyncLine(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { icon, text, urgent } = describeStatus(useSyncStatus(), t);
  const color = urgent ? 'onTint' : 'quietText';

  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      style={[styles.line, { backgroundColor: urgent ? colors.tint : colors.band }]}
    >
      <Icon shape={icon} color={color} size={20} />
      <Fill>
        <Text variant="caption" color={color}>
          {text}
        </Text>
      </Fill>
      <Icon shape={ChevronRight} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.page,
  },
});
