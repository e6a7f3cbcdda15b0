import { type ReactNode, useState } from 'react';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Check } from '../icons';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { Picker } from '../Picker';
import { PickerField } from './PickerField';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** What the list says when it has no options. */
  emptyTitle?: string;
  error?: string;
}

/** A choice of one among more options than chips can hold. */
export function ListField<Value extends string | number | null>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, emptyTitle, error } = props;
  const [open, setOpen] = useState(false);

  function pick(picked: Value): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <PickerField
        label={label}
        value={options.find((option) => option.value === value)?.label ?? ''}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker title={label} onClose={() => setOpen(false)}>
          <List
            items={options}
            keyOf={(option) => String(option.value)}
            renderItem={(option) => (
              <ListRow
                title={option.label}
                detail={option.detail}
                end={option.value === value && <Icon shape={Check} color="accent" />}
                onPress={() => pick(option.value)}
              />
            )}
            empty={emptyTitle ? <EmptyState title={emptyTitle} /> : undefined}
          />
        </Picker>
      )}
    </>
  );
}
