import { GRADES } from '@clicker/core/rows/fields';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import type { Bound } from '../../ui/form/TextField';

const OPTIONS = GRADES.map((grade) => ({ value: grade, label: String(grade) }));

export function GradeField<Values extends FieldValues, Parsed>(
  bound: Bound<Values, Parsed>,
): ReactNode {
  const { field, fieldState } = useController(bound);
  return (
    <GradePicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

interface Props {
  value: number | undefined;
  onChange: (grade: number) => void;
  error?: string;
}

export function GradePicker({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('classes.grade')} error={error}>
      <Chips label={t('classes.grade')} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
