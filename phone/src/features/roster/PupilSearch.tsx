import type { Enrollment } from '@clicker/core/rows/enrollment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBox } from '../../ui/form/SearchBox';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';

interface Props<Pupil> {
  pupils: Pupil[];
  detailOf: (pupil: Pupil) => string | undefined;
  onPick: (pupil: Pupil) => void;
}

/** The inside of a `Picker`: pupils, found by name or roll number. */
export function PupilSearch<Pupil extends Enrollment>(props: Props<Pupil>): ReactNode {
  const { pupils, detailOf, onPick } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const typed = search.trim().toLowerCase();

  return (
    <>
      <SearchBox label={t('roster.search')} value={search} onChange={setSearch} />
      <List
        items={pupils.filter(
          (pupil) =>
            String(pupil.rollNumber) === typed || pupil.rosterName.toLowerCase().includes(typed),
        )}
        keyOf={(pupil) => pupil.id}
        renderItem={(pupil) => (
          <ListRow
            start={<NumberBadge number={pupil.rollNumber} />}
            title={pupil.rosterName}
            detail={detailOf(pupil)}
            onPress={() => onPick(pupil)}
          />
        )}
        empty={<EmptyState title={t('roster.noMatch')} detail={t('roster.noMatchDetail')} />}
      />
    </>
  );
}
