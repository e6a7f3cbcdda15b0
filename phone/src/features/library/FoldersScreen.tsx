import { MAX_FOLDERS } from '@clicker/core/rows/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Plus } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Reorderable } from '../../ui/Reorderable';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { moveFolder, readFolders, reorderFolders } from './folders';

export default function FoldersScreen({ navigation }: ScreenProps<'Folders'>): ReactNode {
  const { t } = useTranslation();
  const folders = useRead(readFolders);
  const reorder = useWrite(reorderFolders);
  const move = useWrite(moveFolder);
  if (!folders.data) return <LoadingScreen query={folders} />;

  return (
    <Screen
      top={<BackBar title={t('folders.title')} detail={t('folders.hint')} />}
      scrolls={false}
      footer={
        <Button
          icon={Plus}
          label={t('folders.new')}
          disabled={folders.data.length >= MAX_FOLDERS}
          onPress={() => navigation.navigate('EditFolder', {})}
        />
      }
    >
      {folders.data.length === 0 ? (
        <EmptyState title={t('folders.none')} detail={t('folders.noneDetail')} />
      ) : (
        <Reorderable
          // It keeps a dragged order, which must not stand once saving it has failed.
          key={String(reorder.isError)}
          items={folders.data}
          keyOf={({ id }) => id}
          nameOf={({ name }) => name}
          renderItem={({ id, name }) => (
            <ListRow title={name} onPress={() => navigation.navigate('EditFolder', { id, name })} />
          )}
          onReorder={(ordered) => reorder.mutate(ordered)}
          onMove={({ id }, by) => move.mutate({ id, by })}
        />
      )}
    </Screen>
  );
}
