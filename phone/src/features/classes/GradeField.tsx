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
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  return (
    <Field label={t('classes.grade')} error={fieldState.error?.message}>
      <Chips<number>
        label={t('classes.grade')}
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
