import { needsPin, pin } from '@clicker/core/accounts/pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar, TopBar } from '../../ui/TopBar';
import { PinGate } from './PinGate';
import { useAccount, useAccounts, useHasPin } from './useAccounts';

const newPinSchema = z
  .object({ pin, again: z.string() })
  .refine((typed) => typed.pin === typed.again, {
    path: ['again'],
    params: { problem: 'pinsDiffer' },
  });

export function SetPinScreen({ route, navigation }: ScreenProps<'SetPin'>): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = useAccount();
  const hasPin = useHasPin(account);
  const [mayChange, setMayChange] = useState(!hasPin);
  const remove = useWrite(
    () => accounts.removePin(account),
    () => navigation.goBack(),
  );
  const lock = useWrite(() => accounts.lock());

  if (!mayChange) {
    return (
      <PinGate
        userId={account.id}
        top={<BackBar title={t('pin.enter')} />}
        onRight={() => setMayChange(true)}
      />
    );
  }
  return (
    <PinForm
      top={<BackBar title={t('pin.set')} />}
      onSet={() => (route.params.thenSwitch ? lock.mutate() : navigation.goBack())}
    >
      {hasPin && !needsPin(account.role) && (
        <Button kind="plain" label={t('pin.remove')} onPress={remove.mutate} />
      )}
    </PinForm>
  );
}

/** Comes first for an adult on a phone that others use, and for a student who forgot their PIN. */
export function RequiredPinScreen(): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = useAccount();
  const lock = useWrite(() => accounts.lock());
  const remove = useWrite(() => accounts.removePin(account));

  if (!needsPin(account.role)) {
    return (
      <PinForm top={<TopBar title={t('pin.set')} />}>
        <Button kind="plain" label={t('pin.remove')} onPress={remove.mutate} />
      </PinForm>
    );
  }
  return (
    <PinForm
      top={
        <TopBar title={t('pin.set')}>
          <Button kind="plain" label={t('common.cancel')} onPress={lock.mutate} />
        </TopBar>
      }
    />
  );
}

interface FormProps {
  top: ReactNode;
  onSet?: () => void;
  children?: ReactNode;
}

function PinForm({ top, onSet, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = useAccount();
  const form = useSchemaForm(newPinSchema, { pin: '', again: '' });
  const save = useWrite((_store, typed: string) => accounts.setPin(account, typed), onSet);
  const submit = form.handleSubmit((typed) => save.mutate(typed.pin));

  return (
    <Screen
      top={top}
      footer={<Button label={t('pin.save')} busy={save.isPending} onPress={() => void submit()} />}
    >
      <Column padded>
        <Text color="quietText">{t('pin.why')}</Text>
        <TextField
          control={form.control}
          name="pin"
          kind="pin"
          label={t('pin.new')}
          hint={t('pin.hint')}
        />
        <TextField control={form.control} name="again" kind="pin" label={t('pin.again')} />
        {children}
      </Column>
    </Screen>
  );
}
