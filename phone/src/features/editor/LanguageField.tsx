import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName, LANGUAGES } from '../../i18n/language-names';
import { PickerField } from '../../ui/form/PickerField';
import { SearchBox } from '../../ui/form/SearchBox';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';

interface Props {
  value: string;
  onChange: (tag: string) => void;
}

export function LanguageField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  /** Null while the list is closed. */
  const [search, setSearch] = useState<string | null>(null);

  function pick(tag: string): void {
    setSearch(null);
    onChange(tag);
  }

  return (
    <>
      <PickerField
        label={t('bank.language')}
        value={languageName(value)}
        error={undefined}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Picker title={t('bank.language')} onClose={() => setSearch(null)}>
          <SearchBox label={t('quiz.findLanguage')} value={search} onChange={setSearch} />
          <List
            items={LANGUAGES.filter(({ englishName, ownName }) =>
              `${englishName} ${ownName}`.toLowerCase().includes(search.trim().toLowerCase()),
            )}
            keyOf={({ tag }) => tag}
            renderItem={({ tag, englishName, ownName }) => (
              <ListRow title={ownName} detail={englishName} onPress={() => pick(tag)} />
            )}
          />
        </Picker>
      )}
    </>
  );
}
