import {
  type Complaint,
  complaintSchema,
  REPORT_REASONS,
} from '@clicker/core/rows/question-report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { type CheckedForm, useCheckedForm } from '../../ui/form/useCheckedForm';

const complaintFormSchema = complaintSchema.extend({
  note: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(complaintSchema.shape.note),
});

export type TypedComplaint = CheckedForm<{ reason?: Complaint['reason']; note: string }, Complaint>;

/** Call it outside the picker that shows the form, so that closing that loses no words. */
export function useTypedComplaint(): TypedComplaint {
  return useCheckedForm(complaintFormSchema, { note: '' });
}

interface Props {
  typed: TypedComplaint;
  busy: boolean;
  onSubmit: (complaint: Complaint) => void;
}

export function ComplaintForm({ typed, busy, onSubmit }: Props): ReactNode {
  const { form, errors, change, submit } = typed;
  const { t } = useTranslation();

  return (
    <>
      <Field label={t('report.reason')} error={errors.reason}>
        <Chips
          label={t('report.reason')}
          options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={form.reason}
          onChange={(reason) => change({ reason })}
        />
      </Field>
      <InputField
        label={t('report.note')}
        value={form.note}
        error={errors.note}
        onChange={(note) => change({ note })}
      />
      <Button label={t('report.send')} busy={busy} onPress={() => submit(onSubmit)} />
    </>
  );
}
