import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../ui/Stepper';

export const USUAL_MINUTES = 15;

const STEPS = [1, 2, 5, 10, 15, 20, 25, 30, 40, 45, 60, 90, 120, 180];

interface Props {
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutesStepper({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t('common.minutes', { count: value })}
      lessLabel={t('attempt.lessTime')}
      moreLabel={t('attempt.moreTime')}
      steps={STEPS}
      value={value}
      onChange={onChange}
    />
  );
}
