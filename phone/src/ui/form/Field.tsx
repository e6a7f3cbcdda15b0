import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { CircleAlert } from '../icons';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="label" color="quietText">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="quietText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row>
      <Icon shape={CircleAlert} color="wrong" size={18} />
      <Text variant="caption" color="wrong" role="alert">
        {message}
      </Text>
    </Row>
  );
}
