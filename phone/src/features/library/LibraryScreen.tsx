import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { ClipboardPaste, FolderPlus, NotebookText, Sparkles } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { LibraryList } from './LibraryList';
import { NewQuizButtons } from './NewQuizButtons';
import { SearchButton } from './SearchQuizzesScreen';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen
      top={
        <TabTop title={t('library.title')}>
          <SearchButton />
          <IconButton
            icon={FolderPlus}
            label={t('folders.title')}
            onPress={() => navigation.navigate('Folders')}
          />
        </TabTop>
      }
      scrolls={false}
      footer={<NewQuizButtons />}
    >
      <LibraryList>
        <IconRow
          icon={Sparkles}
          title={t('assistant.title')}
          onPress={() => navigation.navigate('QuizAssistant', {})}
        />
        <IconRow
          icon={ClipboardPaste}
          title={t('import.title')}
          detail={t('import.detail')}
          onPress={() => navigation.navigate('Import', {})}
        />
        <IconRow
          icon={NotebookText}
          title={t('plans.title')}
          onPress={() => navigation.navigate('Plans')}
        />
      </LibraryList>
    </Screen>
  );
}
