import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { AlertText } from '../AlertText';
import { Icon } from '../Icon';
import { CircleAlert } from '../icons';
import { Column, Row } from '../layout';
import { RevealContext } from '../Scroller';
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

/** Brings itself into sight, so that the button which led to it never seems dead. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const onShown = useEffectEvent(() => (view.current ? reveal?.error(view.current) : undefined));
  useEffect(() => onShown(), [message]);

  if (!message) return null;
  return (
    <View ref={view} collapsable={false}>
      <Row>
        <Icon shape={CircleAlert} color="wrong" size={18} />
        <AlertText variant="caption" color="wrong">
          {message}
        </AlertText>
      </Row>
    </View>
  );
}
