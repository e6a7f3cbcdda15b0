import { type Board, BOARDS } from '@clicker/content/boards';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Badge';
import { SearchBox } from '../../ui/form/SearchBox';
import { PickerField } from '../../ui/form/PickerField';
import type { Bound } from '../../ui/form/TextField';
import { Plus } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';

export function BoardField<Values extends FieldValues, Parsed>({
  others,
  ...bound
}: Bound<Values, Parsed> & Pick<Props, 'others'>): ReactNode {
  const { field, fieldState } = useController(bound);
  return (
    <BoardPicker
      value={field.value}
      onChange={field.onChange}
      others={others}
      error={fieldState.error?.message}
    />
  );
}

interface Props {
  value: string;
  onChange: (board: string) => void;
  /** The school's own boards, which are offered first. */
  others?: string[];
  error?: string;
}

/** One of the listed boards, by its code, or any other by the name typed for it. */
export function BoardPicker({ value, onChange, others = [], error }: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);

  const own = others.map((code) => ({ code, name: t('bank.sources.school'), region: null }));
  const listed = BOARDS.filter(({ code }) => !others.includes(code));

  function pick(board: string): void {
    setPicking(false);
    onChange(board);
  }

  return (
    <>
      <PickerField
        label={t('board.label')}
        value={value}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker title={t('board.label')} onClose={() => setPicking(false)}>
          <BoardSearch boards={[...own, ...listed]} onPick={pick} />
        </Picker>
      )}
    </>
  );
}

function BoardSearch({
  boards,
  onPick,
}: {
  boards: Board[];
  onPick: (board: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const isListed = boards.some(({ code }) => code.toUpperCase() === typed.toUpperCase());

  return (
    <>
      <SearchBox label={t('board.search')} value={search} onChange={setSearch} />
      <List
        items={boards.filter((board) => matches(board, typed))}
        keyOf={(board) => board.code}
        renderItem={(board) => (
          <ListRow title={board.code} detail={board.name} onPress={() => onPick(board.code)} />
        )}
        footer={
          typed === '' || isListed ? undefined : (
            <ListRow
              start={<IconBadge icon={Plus} />}
              title={t('board.useTyped', { typed })}
              onPress={() => onPick(typed)}
            />
          )
        }
      />
    </>
  );
}

function matches({ code, name, region }: Board, typed: string): boolean {
  return [code, name, region].join(' ').toLowerCase().includes(typed.toLowerCase());
}
