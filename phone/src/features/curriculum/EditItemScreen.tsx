import { name } from '@clicker/core/rows/fields';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { changedFields } from '../../ui/form/changed-fields';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Trash } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow, SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { changeItem, removeItem } from './entries';

const itemSchema = z.object({ name, hidden: z.boolean() });

export function EditItemScreen({ route }: ScreenProps<'EditItem'>): ReactNode {
  const { parent, item } = route.params;
  const path = [...parent, item.key];
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control, formState, handleSubmit } = useSchemaForm(itemSchema, {
    name: item.name,
    hidden: item.hidden,
  });
  const hidden = useController({ control, name: 'hidden' }).field;
  const { isDirty, dirtyFields } = formState;
  const { close } = useDiscardGuard(isDirty);
  const change = useWrite(changeItem, close);
  const remove = useWrite(removeItem, close);
  const submit = handleSubmit((values) =>
    change.mutate({ ...changedFields(values, dirtyFields), path }),
  );

  function confirmRemoval(): void {
    confirm({
      title: t('curriculum.removeTitle', { name: item.name }),
      message: t('curriculum.removeMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () => remove.mutate(path),
    });
  }

  return (
    <Screen
      top={<BackBar title={item.name} />}
      footer={
        <Button label={t('common.save')} busy={change.isPending} onPress={() => void submit()} />
      }
    >
      <Column padded>
        <TextField control={control} name="name" label={t('curriculum.name')} />
      </Column>
      <SwitchRow
        title={t('curriculum.hide')}
        detail={t('curriculum.hideDetail')}
        on={hidden.value}
        onChange={hidden.onChange}
      />
      {item.added && (
        <IconRow icon={Trash} title={t('curriculum.remove')} onPress={confirmRemoval} />
      )}
    </Screen>
  );
}
