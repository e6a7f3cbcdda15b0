import { isLowBattery } from '@clicker/core/clickers/battery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { BatteryLow, BatteryMedium } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function Battery({ percent }: { percent: number | null }): ReactNode {
  const { t } = useTranslation();
  if (percent === null) return null;

  const low = isLowBattery(percent);
  const color = low ? 'accent' : 'quietText';
  return (
    <Row gap="tiny">
      <Icon shape={low ? BatteryLow : BatteryMedium} color={color} size={20} />
      <Text variant={low ? 'label' : 'caption'} color={color}>
        {low ? t('clickers.lowBattery') : t('common.percent', { percent })}
      </Text>
    </Row>
  );
}
