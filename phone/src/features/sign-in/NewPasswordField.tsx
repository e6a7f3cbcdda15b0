import { MIN_PASSWORD_LENGTH } from '@clicker/core/accounts/credentials';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Bound, TextField } from '../../ui/form/TextField';

export function NewPasswordField<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed> & { label: string },
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      kind="newPassword"
      hint={t('account.passwordHint', { count: MIN_PASSWORD_LENGTH })}
    />
  );
}
