import { complaintSchema, REPORT_REASONS } from '@clicker/core/rows/question-report';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Flag } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { reportQuestion } from './reports';

const reportFormSchema = complaintSchema.extend({
  note: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(complaintSchema.shape.note),
});

export function ReportForm({ bankId }: { bankId: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useSchemaForm(reportFormSchema, { note: '' });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const report = useWrite(reportQuestion);
  const submit = handleSubmit((complaint) => report.mutate({ ...complaint, bankId }));

  if (report.isSuccess) {
    return (
      <Text role="alert" color="quietText" centered>
        {t('report.thanks')}
      </Text>
    );
  }
  if (!open)
    return (
      <Button kind="plain" icon={Flag} label={t('report.open')} onPress={() => setOpen(true)} />
    );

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
      <Button label={t('report.send')} busy={report.isPending} onPress={() => void submit()} />
    </>
  );
}
