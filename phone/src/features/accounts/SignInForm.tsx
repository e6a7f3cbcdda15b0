import { type SignIn, signInSchema } from '@clicker/core/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { RequestError } from './RequestError';
import { useAccounts } from './useAccounts';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const signIn = useMutation({ mutationFn: (values: SignIn) => accounts.signIn(values) });
  const submit = (): void => void form.handleSubmit((values) => signIn.mutate(values))();

  return (
    <Column>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.email')}
        onSubmit={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('account.password')}
        onSubmit={submit}
      />
      <RequestError error={signIn.error} />
      <Button label={t('account.signIn')} busy={signIn.isPending} onPress={submit} />
    </Column>
  );
}
