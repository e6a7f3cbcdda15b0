import type { ReactNode } from 'react';
import { Column } from '../layout';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  return (
    <Column padded>
      <Input kind="name" label={label} placeholder={label} value={value} onChange={onChange} />
    </Column>
  );
}
