import { pin } from '@clicker/core/accounts/pin';
import { MINUTE } from '@clicker/core/durations';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDevice } from '../../device/useDevice';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { RequestError } from '../requests/RequestError';
import { checkPin } from './pins';

const pinFormSchema = z.object({ pin });

interface Props {
  userId: string;
  top: ReactNode;
  onRight: () => unknown;
  /** Another way on, for someone who does not know the PIN. */
  children?: ReactNode;
}

/** A screen that asks for an account's PIN. */
export function PinGate({ userId, top, onRight, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { secrets, now } = useDevice();
  const form = useSchemaForm(pinFormSchema, { pin: '' });

  async function tryPin(typed: string): Promise<void> {
    const check = await checkPin(secrets, userId, typed, now());
    if (check.outcome === 'right') {
      await onRight();
      return;
    }
    form.reset();
    form.setError('pin', {
      message:
        check.outcome === 'wait'
          ? t('pin.wait', { count: Math.ceil(check.waitMs / MINUTE) })
          : t('pin.wrong'),
    });
  }

  const unlock = useMutation({ mutationFn: tryPin });
  const submit = (): void => void form.handleSubmit((typed) => unlock.mutate(typed.pin))();

  return (
    <Screen
      top={top}
      footer={<Button label={t('pin.unlock')} busy={unlock.isPending} onPress={submit} />}
    >
      <Column padded>
        <TextField
          control={form.control}
          name="pin"
          kind="pin"
          label={t('pin.label')}
          autoFocus
          onSubmit={submit}
        />
        <RequestError error={unlock.error} />
        {children}
      </Column>
    </Screen>
  );
}
