import { password } from '@clicker/core/accounts/credentials';
import { accountEndpoints } from '@clicker/core/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDevice } from '../../device/useDevice';
import { countRefusedPictures } from '../../sync/pictures/queue';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { ExplainedError } from '../accounts/RequestError';
import { RequestScreen } from '../accounts/RequestScreen';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { exportAccount } from './export';

const passwordFormSchema = z.object({ password });

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { api } = useAccounts();
  const account = useAccount();
  return (
    <BehindPassword
      title={t('export.title')}
      message={t('export.message')}
      submitLabel={t('export.confirm')}
      act={(typed) => exportAccount({ api, sharing, account }, typed)}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = useAccount();

  async function deleteAccount(typed: string): Promise<void> {
    // Class results stay with the school, so any that are still on this phone go up first.
    await account.syncer.syncWithPictures();
    const { waitingRows, refusedRows } = account.syncer.status.getState();
    // The teacher can do nothing about these, so they must not stand in the way.
    const refusedPictures = await account.store.read(countRefusedPictures);
    if (waitingRows + refusedRows > refusedPictures) throw new ExplainedError(t('deletion.unsent'));
    await account.server.call(accountEndpoints.delete, { password: typed });
    await accounts.erase(account);
  }

  return (
    <BehindPassword
      title={t('deletion.title')}
      message={t(`deletion.${account.role}`)}
      submitLabel={t('deletion.confirm')}
      act={deleteAccount}
    />
  );
}

interface Props {
  title: string;
  message: string;
  submitLabel: string;
  act: (password: string) => Promise<void>;
}

function BehindPassword({ act, ...words }: Props): ReactNode {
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
