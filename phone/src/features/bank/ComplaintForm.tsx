import {
  type Complaint,
  complaintSchema,
  REPORT_REASONS,
} from '@clicker/core/rows/question-report';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';

const complaintFormSchema = complaintSchema.extend({
  note: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(complaintSchema.shape.note),
});

interface Props {
  busy: boolean;
  onSubmit: (complaint: Complaint) => void;
}

export function ComplaintForm({ busy, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(complaintFormSchema, { note: '' });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const submit = handleSubmit((complaint) => onSubmit(complaint));

  return (
    <>
      <Field label={t('report.reason')} error={fieldState.error?.message}>
        <Chips
          label={t('report.reason')}
          options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      <TextField control={control} name="note" label={t('report.note')} />
      <Button label={t('report.send')} busy={busy} onPress={() => void submit()} />
    </>
  );
}
