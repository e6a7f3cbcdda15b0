import { accuracyOf, type Tally } from '@clicker/core/results/tally';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';

interface Props {
  tally: Tally;
  variant?: 'heading' | 'count';
}

export function Accuracy({ tally, variant = 'heading' }: Props): ReactNode {
  const { t } = useTranslation();
  return <Text variant={variant}>{accuracyText(tally, t)}</Text>;
}

export function accuracyText(tally: Tally, t: TFunction): string {
  const percent = accuracyOf(tally);
  return percent === null ? t('common.noFigure') : t('common.percent', { percent });
}
