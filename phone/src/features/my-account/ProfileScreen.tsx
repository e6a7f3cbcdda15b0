import { type User, userSchema } from '@clicker/core/rows/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { changedFields } from '../../ui/form/changed-fields';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { BoardField } from '../classes/BoardField';
import { GradeField } from '../classes/GradeField';
import { useProfile } from '../settings/useProfile';
import { editUser } from '../settings/user';

const profileSchema = userSchema.pick({ name: true, grade: true, board: true });

export function ProfileScreen(): ReactNode {
  const profile = useProfile();
  if (!profile.data) return <LoadingScreen query={profile} />;
  return <EditProfile user={profile.data.user} />;
}

function EditProfile({ user: { role, name, grade, board } }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(profileSchema, { name, grade, board });
  const { isDirty, dirtyFields } = formState;
  const { close } = useDiscardGuard(isDirty);
  const save = useWrite(editUser, close);
  const submit = handleSubmit((values) => save.mutate(changedFields(values, dirtyFields)));

  return (
    <Screen
      top={<BackBar title={t('profile.title')} />}
      footer={
        <Button label={t('common.save')} busy={save.isPending} onPress={() => void submit()} />
      }
    >
      <Column padded>
        <TextField control={control} name="name" kind="name" label={t('account.name')} />
        {role === 'student' && <GradeField control={control} name="grade" />}
        {role === 'student' && <BoardField control={control} name="board" />}
      </Column>
    </Screen>
  );
}
