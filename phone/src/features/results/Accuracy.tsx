import { accuracyOf, type Tally } from '@clicker/core/results/tally';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';

interface Props {
  tally: Tally;
  variant?: 'heading' | 'count';
}

export function Accuracy({ tally, variant = 'heading' }: Props): ReactNode {
  const { t } = useTranslation();
  const percent = accuracyOf(tally);
  return (
    <Text variant={variant}>
      {percent === null ? t('common.noFigure') : t('common.percent', { percent })}
    </Text>
  );
}
