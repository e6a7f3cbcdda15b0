import { SUBJECTS } from '@clicker/content/subjects';
import { type ClassDetails, classDetailsSchema } from '@clicker/core/rows/class';
import type { ReactNode } from 'react';
import { type Control, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { Chips } from '../../ui/Chips';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { readOwnBoards } from '../curriculum/entries';
import { BoardField } from './BoardField';
import { GradeField } from './GradeField';

export function useClassForm(details: Partial<ClassDetails>): UseFormReturn<ClassDetails, unknown> {
  const { name = '', grade, subject = '', board = '' } = details;
  return useSchemaForm(classDetailsSchema, { name, grade, subject, board });
}

export function ClassFields({ control }: { control: Control<ClassDetails, unknown> }): ReactNode {
  const { t } = useTranslation();
  const ownBoards = useRead(readOwnBoards).data;
  return (
    <Column padded>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('classes.name')}
        hint={t('classes.nameHint')}
      />
      <GradeField control={control} name="grade" />
      <SubjectField control={control} />
      <BoardField control={control} name="board" others={ownBoards} />
    </Column>
  );
}

/** Any subject can be typed. Tapping one spells it as colleagues do, so that a principal can compare. */
function SubjectField({ control }: { control: Control<ClassDetails, unknown> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'subject' });
  return (
    <Column gap="small">
      <TextField control={control} name="subject" label={t('classes.subject')} />
      <Chips
        label={t('classes.usualSubjects')}
        options={SUBJECTS.map((subject) => ({ value: subject, label: subject }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
}
