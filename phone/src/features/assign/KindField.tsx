import { ASSIGNMENT_KINDS, kindOf } from '@clicker/core/rows/assignment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { MinutesStepper, USUAL_MINUTES } from '../attempts/MinutesStepper';

interface Props {
  durationMin: number | null;
  onChange: (durationMin: number | null) => void;
}

export function KindField({ durationMin, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('assign.kind')}>
      <Chips
        label={t('assign.kind')}
        options={ASSIGNMENT_KINDS.map((value) => ({ value, label: t(`homework.kinds.${value}`) }))}
        value={kindOf({ durationMin })}
        onChange={(kind) => onChange(kind === 'test' ? (durationMin ?? USUAL_MINUTES) : null)}
      />
      {durationMin !== null && <MinutesStepper value={durationMin} onChange={onChange} />}
    </Field>
  );
}
