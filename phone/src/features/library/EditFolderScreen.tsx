import { folderSchema } from '@clicker/core/rows/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Trash } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { createFolder, deleteFolder, editFolder } from './folders';

const nameSchema = folderSchema.pick({ name: true });

/** Makes a new folder when it is given none. */
export function EditFolderScreen({ route }: ScreenProps<'EditFolder'>): ReactNode {
  const { id, name = '' } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control, formState, handleSubmit } = useSchemaForm(nameSchema, { name });
  const { close } = useDiscardGuard(formState.isDirty);
  const save = useWrite(
    (store, typed: string) =>
      id ? editFolder(store, { id, name: typed }) : createFolder(store, typed),
    close,
  );
  const deletion = useWrite(deleteFolder, close);
  const submit = (): void => void handleSubmit((values) => save.mutate(values.name))();

  function confirmDeletion(folderId: string): void {
    confirm({
      title: t('folders.deleteTitle', { name }),
      message: t('folders.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(folderId),
    });
  }

  return (
    <Screen
      top={<BackBar title={id ? name : t('folders.new')} />}
      footer={<Button label={t('common.save')} busy={save.isPending} onPress={submit} />}
    >
      <Column padded>
        <TextField
          control={control}
          name="name"
          label={t('folders.name')}
          autoFocus={!id}
          onSubmit={submit}
        />
      </Column>
      {id !== undefined && (
        <IconRow icon={Trash} title={t('folders.delete')} onPress={() => confirmDeletion(id)} />
      )}
    </Screen>
  );
}
