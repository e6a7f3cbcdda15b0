import { type ReactNode, useState } from 'react';
import { EmptyState } from '../EmptyState';
import { FilterButton } from '../FilterButton';
import { List } from '../List';
import { RadioRow } from '../ListRow';
import { Picker } from '../Picker';
import { PickerField } from './PickerField';

type Plain = string | number | null;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** What the list says when it has no options. */
  emptyTitle?: string;
}

/** A choice of one among more options than chips can hold. */
export function ListField<Value extends Plain>(props: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={props.label}
        value={chosenLabel(props)}
        error={undefined}
        onPress={() => setOpen(true)}
      />
      {open && <OptionPicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The same choice above a list or a report. The option that leaves nothing out has the value null. */
export function ListFilter<Value extends Plain>(props: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FilterButton
        label={props.label}
        value={chosenLabel(props)}
        on={props.value !== null}
        onPress={() => setOpen(true)}
      />
      {open && <OptionPicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function OptionPicker<Value extends Plain>(
  props: Props<Value> & { onClose: () => void },
): ReactNode {
  const { label, options, value, onChange, emptyTitle, onClose } = props;

  function pick(picked: Value): void {
    onClose();
    onChange(picked);
  }

  return (
    <Picker title={label} onClose={onClose}>
      <List
        items={options}
        keyOf={(option) => String(option.value)}
        renderItem={(option) => (
          <RadioRow
            title={option.label}
            detail={option.detail}
            on={option.value === value}
            onPress={() => pick(option.value)}
          />
        )}
        empty={emptyTitle ? <EmptyState title={emptyTitle} /> : undefined}
      />
    </Picker>
  );
}

function chosenLabel<Value>({ options, value }: Props<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}
