import { shortened } from '@clicker/core/rows/fields';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import { Copy, Folder, FolderInput, Library, Trash } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { SharingRows } from '../printing/SharingRows';
import { readFolders } from './folders';
import { deleteQuiz, duplicateQuiz, moveQuiz, readQuiz } from './quizzes';

export function QuizActionsScreen({ route, navigation }: ScreenProps<'QuizActions'>): ReactNode {
  const { quizId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const quiz = useRead(readQuiz, quizId);
  const folders = useRead(readFolders).data ?? [];
  const [moving, setMoving] = useState(false);
  const goBack = (): void => navigation.goBack();
  const move = useWrite(moveQuiz, goBack);
  const duplicate = useWrite(duplicateQuiz, goBack);
  const deletion = useWrite(deleteQuiz, goBack);
  if (!quiz.data) return <LoadingScreen query={quiz} />;

  const { title } = quiz.data;

  function moveTo(folderId: string | null): void {
    setMoving(false);
    move.mutate({ quizId, folderId });
  }

  function makeCopy(): void {
    if (duplicate.isPending) return;
    duplicate.mutate({ quizId, title: t('library.copyOf', { title: shortened(title) }) });
  }

  function confirmDeletion(): void {
    confirm({
      title: t('quiz.deleteTitle'),
      message: t('quiz.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(quizId),
    });
  }

  return (
    <Screen top={<BackBar title={title} />}>
      <IconRow icon={FolderInput} title={t('library.move')} onPress={() => setMoving(true)} />
      <IconRow icon={Copy} title={t('library.duplicate')} onPress={makeCopy} />
      <SharingRows quiz={quiz.data} />
      <IconRow icon={Trash} title={t('quiz.delete')} onPress={confirmDeletion} />
      {moving && (
        <Picker title={t('library.move')} onClose={() => setMoving(false)}>
          <List
            header={
              <IconRow icon={Library} title={t('library.noFolder')} onPress={() => moveTo(null)} />
            }
            items={folders}
            keyOf={({ id }) => id}
            renderItem={({ id, name }) => (
              <IconRow icon={Folder} title={name} onPress={() => moveTo(id)} />
            )}
          />
        </Picker>
      )}
    </Screen>
  );
}
