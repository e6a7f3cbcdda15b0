import type { ComponentProps, ReactNode } from 'react';
import { Field } from './Field';
import { Input } from './Input';

interface Props extends Omit<ComponentProps<typeof Input>, 'invalid'> {
  hint?: string;
  error?: string;
}

/** An input with its label, and its hint or error. */
export function InputField({ hint, error, ...input }: Props): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input {...input} invalid={error !== undefined} />
    </Field>
  );
}
