import { BOARDS } from '@clicker/content/boards';
import { name } from '@clicker/core/rows/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { IconButton } from '../../ui/IconButton';
import { Trash } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { readOwnBoards, removeItem, startEmptyBoard } from './entries';

const boardSchema = z.object({
  // Under a listed board's name, it would empty that board for the whole school.
  name: name.refine((typed) => BOARDS.every(({ code }) => code !== typed.toUpperCase()), {
    params: { problem: 'listedBoard' },
  }),
});

export function OwnBoardsScreen({ route, navigation }: ScreenProps<'OwnBoards'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const boards = useRead(readOwnBoards).data ?? [];
  const { control, formState, handleSubmit } = useSchemaForm(boardSchema, { name: '' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const start = useWrite(startEmptyBoard, (board) => {
    allowLeaving();
    navigation.popTo('Bank', { ...route.params, board }, { merge: true });
  });
  const remove = useWrite(removeItem);
  const submit = handleSubmit((values) => start.mutate(values.name));

  function confirmRemoval(board: string): void {
    confirm({
      title: t('curriculum.removeTitle', { name: board }),
      message: t('ownBoards.removeMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () => remove.mutate([board]),
    });
  }

  return (
    <Screen
      top={<BackBar title={t('ownBoards.title')} />}
      footer={
        <Button label={t('ownBoards.start')} busy={start.isPending} onPress={() => void submit()} />
      }
    >
      <Column padded>
        <Text color="quietText">{t('ownBoards.message')}</Text>
        <TextField control={control} name="name" kind="name" label={t('ownBoards.name')} />
      </Column>
      {boards.length > 0 && <ListHeading title={t('ownBoards.started')} />}
      {boards.map((board) => (
        <ListRow
          key={board}
          title={board}
          end={
            <IconButton
              icon={Trash}
              label={t('ownBoards.remove', { board })}
              onPress={() => confirmRemoval(board)}
            />
          }
        />
      ))}
    </Screen>
  );
}
