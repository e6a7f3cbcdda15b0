import { password } from '@clicker/core/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { RequestScreen } from '../requests/RequestScreen';

const passwordFormSchema = z.object({ password });

interface Props {
  title: string;
  message: string;
  submitLabel: string;
  act: (password: string) => Promise<void>;
}

export function BehindPassword({ act, ...words }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(passwordFormSchema, { password: '' });
  const request = useMutation({ mutationFn: act });
  return (
    <RequestScreen
      {...words}
      request={request}
      onSubmit={handleSubmit((typed) => request.mutate(typed.password))}
    >
      <TextField control={control} name="password" kind="password" label={t('account.password')} />
    </RequestScreen>
  );
}
