import { accuracyOf, type Tally } from '@clicker/core/results/tally';
import type { TFunction } from 'i18next';

export function percentText(percent: number | null, t: TFunction): string {
  return percent === null ? t('common.noFigure') : t('common.percent', { percent });
}

export function accuracyText(tally: Tally, t: TFunction): string {
  return percentText(accuracyOf(tally), t);
}
