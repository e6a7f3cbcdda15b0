import { type ClassDetails, classDetailsSchema } from '@clicker/core/rows/class';
import { GRADES } from '@clicker/core/rows/fields';
import type { ReactNode } from 'react';
import { type Control, Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { BoardField } from './BoardField';

const GRADE_OPTIONS = GRADES.map((grade) => ({ value: grade, label: String(grade) }));

export function useClassForm(details: Partial<ClassDetails>): UseFormReturn<ClassDetails, unknown> {
  const { name = '', grade, subject = '', board = '' } = details;
  return useSchemaForm(classDetailsSchema, { name, grade, subject, board });
}

export function ClassFields({ control }: { control: Control<ClassDetails, unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column padded>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('classes.name')}
        hint={t('classes.nameHint')}
      />
      <Controller
        control={control}
        name="grade"
        render={({ field, fieldState }) => (
          <Field label={t('classes.grade')} error={fieldState.error?.message}>
            <Chips
              label={t('classes.grade')}
              options={GRADE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <TextField control={control} name="subject" label={t('classes.subject')} />
      <Controller
        control={control}
        name="board"
        render={({ field, fieldState }) => (
          <BoardField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Column>
  );
}
