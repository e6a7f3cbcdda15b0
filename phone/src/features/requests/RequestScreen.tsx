import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { UnlessTyping } from '../../ui/UnlessTyping';
import { RequestError } from './RequestError';

interface Props {
  title: string;
  /** What the form is for, above its fields. */
  message?: string;
  submitLabel: string;
  request: { isPending: boolean; error: Error | null };
  onSubmit: () => unknown;
  children?: ReactNode;
}

/** A short form that is sent to the server. If that fails, it says why and keeps what was typed. */
export function RequestScreen(props: Props): ReactNode {
  const { title, message, submitLabel, request, onSubmit, children } = props;
  return (
    <Screen
      top={<BackBar title={title} />}
      footer={
        <>
          <UnlessTyping>
            <RequestError error={request.error} />
          </UnlessTyping>
          <Button label={submitLabel} busy={request.isPending} onPress={onSubmit} />
        </>
      }
    >
      <Column padded>
        {message ? <Text color="quietText">{message}</Text> : null}
        {children}
      </Column>
    </Screen>
  );
}
