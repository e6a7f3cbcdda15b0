import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { changedFields } from '../../ui/form/changed-fields';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Info, Radio, UserX } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { clickerName } from '../clickers/clicker-name';
import { type PupilInClass, readPupilInClass } from '../clickers/pairings';
import { PupilAccount } from '../pupil-accounts/PupilAccount';
import { pupilFormSchema } from './pupil-form';
import { editPupil, isNewcomer, removePupil } from './roster';

export function PupilScreen({ route }: ScreenProps<'Pupil'>): ReactNode {
  const found = useRead(readPupilInClass, route.params.enrollmentId);
  if (!found.data) return <LoadingScreen query={found} />;
  return <EditPupil {...found.data} />;
}

function EditPupil({ pupil, classmates }: PupilInClass): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const form = useSchemaForm(pupilFormSchema(classmates), {
    rosterName: pupil.rosterName,
    rollNumber: String(pupil.rollNumber ?? ''),
  });
  const { isDirty, dirtyFields } = form.formState;
  const { close } = useDiscardGuard(isDirty);

  const edit = useWrite(editPupil, close);
  const remove = useWrite(removePupil, close);
  const unpair = useWrite(editPupil);
  const submit = form.handleSubmit((entry) =>
    edit.mutate({ ...changedFields(entry, dirtyFields), id: pupil.id }),
  );

  function confirmRemoval(): void {
    confirm({
      title: t('pupil.removeTitle', { name: pupil.rosterName }),
      message: t('pupil.removeMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () => remove.mutate(pupil.id),
    });
  }

  return (
    <Screen
      top={<BackBar title={pupil.rosterName} />}
      footer={
        <Button label={t('common.save')} busy={edit.isPending} onPress={() => void submit()} />
      }
    >
      {isNewcomer(pupil) && (
        <Banner icon={Info} message={t('merge.joinedMessage')}>
          <Button
            kind="plain"
            label={t('merge.confirm')}
            onPress={() => navigation.navigate('Merge', { enrollmentId: pupil.id })}
          />
        </Banner>
      )}
      <Column padded>
        <TextField control={form.control} name="rosterName" kind="name" label={t('pupil.name')} />
        <TextField
          control={form.control}
          name="rollNumber"
          kind="number"
          label={t('pupil.rollNumber')}
        />
      </Column>
      <ListRow
        start={<IconBadge icon={Radio} />}
        title={clickerName(pupil.held, t)}
        detail={pupil.clickerId ? t('pupil.pairedByHand') : t('pupil.pairedByRoll')}
        status={
          pupil.clickerId !== null && (
            <Button
              kind="plain"
              label={t('pupil.unpair')}
              onPress={() => unpair.mutate({ id: pupil.id, clickerId: null })}
            />
          )
        }
      />
      <IconRow icon={UserX} title={t('pupil.remove')} onPress={confirmRemoval} />
      <PupilAccount pupil={pupil} />
    </Screen>
  );
}
