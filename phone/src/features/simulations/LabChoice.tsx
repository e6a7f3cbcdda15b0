import type { ReactNode } from 'react';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';

interface Props<Name extends string> {
  label: string;
  names: readonly Name[];
  labelOf: (name: Name) => string;
  value: Name;
  onChange: (name: NoInfer<Name>) => void;
}

export function LabChoice<Name extends string>({
  label,
  names,
  labelOf,
  value,
  onChange,
}: Props<Name>): ReactNode {
  return (
    <Field label={label}>
      <Chips
        label={label}
        options={names.map((name) => ({ value: name, label: labelOf(name) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
