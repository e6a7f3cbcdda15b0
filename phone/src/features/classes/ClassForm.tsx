import { type ClassDetails, classDetailsSchema } from '@clicker/core/rows/class';
import type { ReactNode } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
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
      <TextField control={control} name="subject" label={t('classes.subject')} />
      <BoardField control={control} name="board" others={ownBoards} />
    </Column>
  );
}
