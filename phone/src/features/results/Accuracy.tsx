import type { Tally } from '@clicker/core/results/tally';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { accuracyText } from './percent-text';

interface Props {
  tally: Tally;
  variant?: 'heading' | 'count';
}

export function Accuracy({ tally, variant = 'heading' }: Props): ReactNode {
  const { t } = useTranslation();
  return <Text variant={variant}>{accuracyText(tally, t)}</Text>;
}
