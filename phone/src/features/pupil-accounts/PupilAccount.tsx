import { schoolEndpoints } from '@clicker/core/api/school';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import { KeyRound, Merge, Printer, Undo2, Unlink } from '../../ui/icons';
import { IconRow, ListHeading } from '../../ui/ListRow';
import { RequestRow } from '../requests/RequestRow';
import { useRequest } from '../requests/useRequest';
import { isNewcomer, readMergedInto } from '../roster/roster';
import { useSlips } from './useSlips';

/** What a teacher can do about one pupil's account. All of it needs a connection. */
export function PupilAccount({ pupil }: { pupil: Enrollment }): ReactNode {
  const { t } = useTranslation();
  const slip = useSlips(pupil.classId, pupil.id);

  if (pupil.studentId !== null) return <TiedAccount pupil={pupil} />;
  return (
    <>
      <ListHeading title={t('pupilAccount.none')} />
      <RequestRow
        icon={Printer}
        title={t('slip.make', { count: 1 })}
        detail={t('slip.replaces')}
        request={slip}
        onPress={slip.mutate}
      />
    </>
  );
}

function TiedAccount({ pupil }: { pupil: Enrollment }): ReactNode {
  const enrollmentId = pupil.id;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [merged] = useRead(readMergedInto, enrollmentId).data ?? [];
  const undoMerge = useRequest(schoolEndpoints.undoMerge);
  const untie = useRequest(schoolEndpoints.untieAccount);

  function confirmUntying(): void {
    confirm({
      title: t('pupilAccount.untieTitle'),
      message: t('pupilAccount.untieMessage', { name: pupil.rosterName }),
      confirmLabel: t('pupilAccount.untieConfirm'),
      onConfirm: () => untie.mutate({ enrollmentId }),
    });
  }

  return (
    <>
      <ListHeading title={t('pupilAccount.has')} />
      {merged ? (
        <RequestRow
          icon={Undo2}
          title={t('merge.undo')}
          detail={t('merge.undoDetail', { name: merged.rosterName })}
          request={undoMerge}
          onPress={() => undoMerge.mutate({ enrollmentId: merged.id })}
        />
      ) : (
        <IconRow
          icon={Merge}
          title={t('merge.title')}
          detail={t('merge.detail')}
          onPress={() => navigation.navigate('Merge', { enrollmentId })}
        />
      )}
      <IconRow
        icon={KeyRound}
        title={t('pupilAccount.reset')}
        onPress={() => navigation.navigate('ResetPupilPassword', { enrollmentId })}
      />
      {!merged && !isNewcomer(pupil) && (
        <RequestRow
          icon={Unlink}
          title={t('pupilAccount.untie')}
          detail={t('pupilAccount.untieDetail')}
          request={untie}
          onPress={confirmUntying}
        />
      )}
    </>
  );
}
