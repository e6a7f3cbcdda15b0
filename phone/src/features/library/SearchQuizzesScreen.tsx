import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBox } from '../../ui/form/SearchBox';
import { IconButton } from '../../ui/IconButton';
import { Search } from '../../ui/icons';
import { List } from '../../ui/List';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { QuizRow } from './QuizRow';
import { searchQuizzes } from './quizzes';

export function SearchQuizzesScreen({ route }: ScreenProps<'SearchQuizzes'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = useRead(searchQuizzes, search);

  return (
    <Screen top={<BackBar title={t('library.search')} />} scrolls={false}>
      <SearchBox label={t('library.searchFor')} value={search} onChange={setSearch} />
      <List
        items={found.data ?? []}
        keyOf={({ id }) => id}
        renderItem={(quiz) => <QuizRow quiz={quiz} classId={route.params.classId} />}
        empty={
          found.data ? (
            <EmptyState title={t('library.noMatch')} detail={t('library.noMatchDetail')} />
          ) : (
            <Loading query={found} />
          )
        }
      />
    </Screen>
  );
}

export function SearchButton({ classId }: { classId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('library.search')}
      onPress={() => navigation.navigate('SearchQuizzes', { classId })}
    />
  );
}
