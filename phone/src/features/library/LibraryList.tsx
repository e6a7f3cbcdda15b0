import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { BookOpen, Folder } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow, ListHeading, ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { usePullToSync } from '../sync/useSync';
import { Drafts } from './Drafts';
import { readLibrary } from './folders';
import { QuizRow } from './QuizRow';

interface Props {
  /** The class that a quiz is being chosen for. */
  classId?: string;
  /** Further rows, above the folders. */
  children?: ReactNode;
}

/** The teacher's folders, and the quizzes that are in none. */
export function LibraryList({ classId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const library = useRead(readLibrary);
  const pullToSync = usePullToSync();
  if (!library.data) return <Loading query={library} />;

  const { folders, loose } = library.data;
  return (
    <List
      header={
        <>
          <Drafts />
          <IconRow
            icon={BookOpen}
            title={t('bank.title')}
            detail={t('bank.detail')}
            onPress={() => navigation.navigate('Bank', { use: { classId } })}
          />
          {children}
          <ListHeading title={t('library.yours')} />
          {folders.map(({ id, name, quizzes }) => (
            <IconRow
              key={id}
              icon={Folder}
              title={name}
              detail={t('library.quizCount', { count: quizzes.length })}
              onPress={() => navigation.navigate('Folder', { folderId: id, classId })}
            />
          ))}
        </>
      }
      items={loose}
      keyOf={({ id }) => id}
      renderItem={(quiz) => <QuizRow quiz={quiz} classId={classId} />}
      empty={
        folders.length === 0 ? (
          <ListRow title={t('library.empty')} detail={t('library.emptyDetail')} />
        ) : undefined
      }
      pullToRefresh={pullToSync}
    />
  );
}
