import { type Note, noteSchema } from '@clicker/core/rows/note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { InputField } from '../../ui/form/InputField';
import { useCheckedForm } from '../../ui/form/useCheckedForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { IconButton } from '../../ui/IconButton';
import { Trash } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { deleteNote, readNote, renameNote } from './notes';
import { ShareCode } from './sharing/ShareCode';
import { ShareImage } from './sharing/ShareImage';

const titleSchema = noteSchema.pick({ title: true });

export function NoteActionsScreen({ route }: ScreenProps<'NoteActions'>): ReactNode {
  const note = useRead(readNote, route.params.noteId);
  if (!note.data) return <LoadingScreen query={note} />;
  return <Actions note={note.data} />;
}

function Actions({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { form, errors, change, submit } = useCheckedForm(titleSchema, { title: note.title });
  const isRenamed = form.title.trim() !== note.title;
  const { allowLeaving } = useDiscardGuard(isRenamed);
  const rename = useWrite(renameNote);
  const remove = useWrite(deleteNote, () => {
    allowLeaving();
    navigation.popToTop();
  });
  const saveTitle = (): void => submit(({ title }) => rename.mutate({ note, title }));

  function confirmDeletion(): void {
    confirm({
      title: t('whiteboard.deleteTitle'),
      message: t('whiteboard.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => remove.mutate(note),
    });
  }

  return (
    <Screen
      top={
        <BackBar title={note.title}>
          <IconButton icon={Trash} label={t('whiteboard.delete')} onPress={confirmDeletion} />
        </BackBar>
      }
      footer={isRenamed && <Button label={t('common.save')} onPress={saveTitle} />}
    >
      <Column padded>
        <InputField
          label={t('whiteboard.name')}
          value={form.title}
          error={errors.title}
          onChange={(title) => change({ title })}
          onSubmit={saveTitle}
        />
      </Column>
      <ShareCode note={note} />
      <ShareImage note={note} />
    </Screen>
  );
}
