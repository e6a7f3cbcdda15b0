import type { Class } from '@clicker/core/rows/class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { changedFields } from '../../ui/form/changed-fields';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Archive } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { archiveClass, editClass, readClass } from './classes';
import { ClassFields, useClassForm } from './ClassForm';

export function EditClassScreen({ route }: ScreenProps<'EditClass'>): ReactNode {
  const taught = useRead(readClass, route.params.classId);
  if (!taught.data) return <LoadingScreen query={taught} />;
  return <EditClass taught={taught.data} />;
}

function EditClass({ taught }: { taught: Class }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useClassForm(taught);
  const { isDirty, dirtyFields } = form.formState;
  const { close } = useDiscardGuard(isDirty);
  const archive = useWrite(archiveClass, () => navigation.popToTop());
  const edit = useWrite(editClass, close);
  const submit = form.handleSubmit((details) =>
    edit.mutate({ ...changedFields(details, dirtyFields), id: taught.id }),
  );

  return (
    <Screen
      top={<BackBar title={t('classes.edit')} />}
      footer={
        <Button label={t('common.save')} busy={edit.isPending} onPress={() => void submit()} />
      }
    >
      <ClassFields control={form.control} />
      {taught.archivedAt === null && (
        <IconRow
          icon={Archive}
          title={t('classes.archive')}
          detail={t('classes.archiveDetail')}
          onPress={() => archive.mutate(taught.id)}
        />
      )}
    </Screen>
  );
}
