import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import type { InputKind } from './Input';
import { InputField } from './InputField';

/** One value of a form. */
export interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

interface Props<Values extends FieldValues, Parsed> extends Bound<Values, Parsed> {
  label: string;
  kind?: InputKind;
  hint?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

/** A labelled input that is bound to one value of a form. */
export function TextField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactNode {
  const { control, name, label, kind, hint, autoFocus, onSubmit } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <InputField
          hint={hint}
          error={fieldState.error?.message}
          ref={field.ref}
          label={label}
          kind={kind}
          autoFocus={autoFocus}
          value={field.value}
          onChange={field.onChange}
          onSubmit={onSubmit}
        />
      )}
    />
  );
}
