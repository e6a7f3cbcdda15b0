import { email, password, signInSchema, username } from '@clicker/core/accounts/credentials';
import { authEndpoints } from '@clicker/core/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { RequestError } from '../requests/RequestError';
import { useEnter } from '../requests/useRequest';

const login = z
  .string()
  .min(1)
  .refine((typed) => email.or(username).safeParse(typed).success, { params: { problem: 'login' } });

const signInFormSchema = z
  .object({ login, password })
  .transform((typed) =>
    signInSchema.parse({ ...typed, email: typed.login, username: typed.login }),
  );

export function SignInForm({ onRenewed }: { onRenewed?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useSchemaForm(signInFormSchema, { login: '', password: '' });
  const signIn = useEnter(authEndpoints.signIn, onRenewed);
  const submit = (): void => void form.handleSubmit((values) => signIn.mutate(values))();

  return (
    <Column gap="tiny">
      <Column gap="medium">
        <TextField
          control={form.control}
          name="login"
          kind="email"
          label={t('account.login')}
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
      <Button
        kind="plain"
        label={t('reset.title')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Column>
  );
}
