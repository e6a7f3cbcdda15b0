import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useProfile } from '../settings/useProfile';
import { createClass } from './classes';
import { ClassFields, useClassForm } from './ClassForm';

export function NewClassScreen(): ReactNode {
  const profile = useProfile();
  if (!profile.data) return <LoadingScreen query={profile} />;
  return <NewClass board={profile.data.school?.board} />;
}

function NewClass({ board }: { board: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useClassForm({ board });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const create = useWrite(createClass, (classId) => {
    allowLeaving();
    navigation.replace('Class', { classId });
  });
  const submit = form.handleSubmit((details) => create.mutate(details));

  return (
    <Screen
      top={<BackBar title={t('classes.new')} />}
      footer={
        <Button label={t('classes.create')} busy={create.isPending} onPress={() => void submit()} />
      }
    >
      <ClassFields control={form.control} />
    </Screen>
  );
}
