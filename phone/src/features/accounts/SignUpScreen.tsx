import { MIN_PASSWORD_LENGTH, type SignUp, signUpSchema } from '@clicker/core/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { BoardField } from '../classes/BoardField';
import { RequestError } from './RequestError';
import { useAccounts } from './useAccounts';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const { control, handleSubmit, formState } = useSchemaForm(signUpSchema, {
    email: '',
    password: '',
    name: '',
    role: 'teacher',
    school: { name: '', board: '', country: '' },
  });
  useDiscardGuard(formState.isDirty);
  const signUp = useMutation({ mutationFn: (values: SignUp) => accounts.signUp(values) });
  const submit = handleSubmit((values) => signUp.mutate(values));

  return (
    <Screen
      top={<BackBar title={t('account.signUp')} />}
      footer={
        <>
          <RequestError error={signUp.error} />
          <Button
            label={t('account.signUp')}
            busy={signUp.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Column padded>
        <TextField control={control} name="email" kind="email" label={t('account.email')} />
        <TextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('account.password')}
          hint={t('account.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        />
        <TextField control={control} name="name" kind="name" label={t('account.name')} />
        <TextField control={control} name="school.name" kind="name" label={t('account.school')} />
        <TextField
          control={control}
          name="school.country"
          kind="name"
          label={t('account.country')}
        />
        <Controller
          control={control}
          name="school.board"
          render={({ field, fieldState }) => (
            <BoardField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Column>
    </Screen>
  );
}
