import { pin } from '@clicker/core/accounts/pin';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { firstRow } from '../../store/first-row';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import type { PinCheck } from './pins';
import { RequestScreen } from './RequestScreen';
import { useAccounts } from './useAccounts';

const MINUTE_MS = 60_000;

const pinFormSchema = z.object({ pin });

export function EnterPinScreen({ route, navigation }: ScreenProps<'EnterPin'>): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = firstRow(
    accounts.state.getState().all.filter(({ id }) => id === route.params.userId),
  );
  const form = useSchemaForm(pinFormSchema, { pin: '' });

  function explain(check: PinCheck): void {
    if (check.outcome === 'right') return;
    form.reset();
    form.setError('pin', {
      message:
        check.outcome === 'wait'
          ? t('pin.wait', { count: Math.ceil(check.waitMs / MINUTE_MS) })
          : t('pin.wrong'),
    });
  }

  const unlock = useMutation({
    mutationFn: (typed: string) => accounts.switchTo(account, typed),
    onSuccess: explain,
  });
  const submit = form.handleSubmit((typed) => unlock.mutate(typed.pin));

  return (
    <RequestScreen
      title={t('pin.enter')}
      submitLabel={t('pin.unlock')}
      request={unlock}
      onSubmit={submit}
    >
      <TextField
        control={form.control}
        name="pin"
        kind="pin"
        label={t('pin.label')}
        autoFocus
        onSubmit={() => void submit()}
      />
      <Button kind="plain" label={t('pin.forgot')} onPress={() => navigation.navigate('SignIn')} />
    </RequestScreen>
  );
}
