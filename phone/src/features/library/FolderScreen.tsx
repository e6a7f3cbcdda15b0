import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ClipboardPaste, Sparkles } from '../../ui/icons';
import { List } from '../../ui/List';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { readLibrary } from './folders';
import { NewQuizButtons } from './NewQuizButtons';
import { QuizRow } from './QuizRow';

export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>): ReactNode {
  const { folderId, classId } = route.params;
  const { t } = useTranslation();
  const library = useRead(readLibrary);
  if (!library.data) return <LoadingScreen query={library} />;

  const folder = library.data.folders.find(({ id }) => id === folderId);
  return (
    <Screen
      top={
        <BackBar title={folder?.name ?? ''}>
          <IconButton
            icon={Sparkles}
            label={t('assistant.title')}
            onPress={() => navigation.navigate('QuizAssistant', { folderId })}
          />
          <IconButton
            icon={ClipboardPaste}
            label={t('import.title')}
            onPress={() => navigation.navigate('Import', { folderId })}
          />
        </BackBar>
      }
      scrolls={false}
      footer={<NewQuizButtons folderId={folderId} />}
    >
      <List
        items={folder?.quizzes ?? []}
        keyOf={({ id }) => id}
        renderItem={(quiz) => <QuizRow quiz={quiz} classId={classId} />}
        empty={<EmptyState title={t('folders.isEmpty')} detail={t('folders.isEmptyDetail')} />}
      />
    </Screen>
  );
}
