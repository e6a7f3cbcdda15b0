import { type Person, signUpSteps } from '@clicker/core/accounts/credentials';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { BoardField } from '../classes/BoardField';
import { GradeField } from '../classes/GradeField';
import { RequestScreen } from '../requests/RequestScreen';
import { useSignUp } from './useSignUp';

const studentFormSchema = signUpSteps.student.extend({
  classCode: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(signUpSteps.student.shape.classCode),
});

export function StudentStep({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(studentFormSchema, {
    role: 'student',
    board: '',
    classCode: '',
  });
  const signUp = useSignUp(person);

  return (
    <RequestScreen
      title={t('signUp.yourClass')}
      submitLabel={t('account.signUp')}
      request={signUp}
      onSubmit={handleSubmit((step) => signUp.mutate({ ...person, ...step }))}
    >
      <GradeField control={control} name="grade" />
      <BoardField control={control} name="board" />
      <TextField
        control={control}
        name="classCode"
        kind="code"
        label={t('signUp.classCode')}
        hint={t('signUp.classCodeHint')}
      />
    </RequestScreen>
  );
}

export function ParentStep({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(signUpSteps.parent, {
    role: 'parent',
    linkCode: '',
  });
  const signUp = useSignUp(person);

  return (
    <RequestScreen
      title={t('signUp.yourChild')}
      message={t('family.whereIsCode')}
      submitLabel={t('account.signUp')}
      request={signUp}
      onSubmit={handleSubmit((step) => signUp.mutate({ ...person, ...step }))}
    >
      <TextField control={control} name="linkCode" kind="digitCode" label={t('family.linkCode')} />
    </RequestScreen>
  );
}
