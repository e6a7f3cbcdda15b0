import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/api-error';
import { FieldError } from '../../ui/form/Field';
import { ExplainedError } from './explained-error';

/** Why a step that needs the server failed. Anything but the server's answer is the phone's storage. */
export function RequestError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  if (error instanceof ExplainedError) return <FieldError message={error.message} />;
  return (
    <FieldError
      message={error instanceof ApiError ? t(`server.${error.problem}`) : t('errors.cannotSave')}
    />
  );
}
