import { schoolEndpoints } from '@clicker/core/api/school';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { nameKey } from '@clicker/core/text/name-key';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { PickerField } from '../../ui/form/PickerField';
import { LoadingScreen } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { type PupilInClass, readPupilInClass } from '../clickers/pairings';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';
import { pupilName } from '../roster/pupil-name';
import { PupilSearch } from '../roster/PupilSearch';

export function MergeScreen({ route }: ScreenProps<'Merge'>): ReactNode {
  const found = useRead(readPupilInClass, route.params.enrollmentId);
  if (!found.data) return <LoadingScreen query={found} />;
  return <Merge {...found.data} />;
}

function Merge({ pupil, classmates }: PupilInClass): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const candidates = classmates.filter((classmate) => classmate.studentId === null);
  const [into, setInto] = useState(() => onlyNamesake(pupil, candidates));
  const [picking, setPicking] = useState(false);
  const merge = useRequest(schoolEndpoints.merge, () =>
    navigation.popTo('Class', { classId: pupil.classId }),
  );

  function pick(candidate: Enrollment): void {
    setInto(candidate);
    setPicking(false);
  }

  return (
    <RequestScreen
      title={t('merge.title')}
      message={t('merge.message', { name: pupil.rosterName })}
      submitLabel={t('merge.confirm')}
      request={merge}
      onSubmit={() =>
        into ? merge.mutate({ enrollmentId: pupil.id, intoId: into.id }) : setPicking(true)
      }
    >
      <PickerField
        label={t('merge.into')}
        value={into ? pupilName(into, t) : ''}
        error={undefined}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker title={t('merge.into')} onClose={() => setPicking(false)}>
          <PupilSearch pupils={candidates} detailOf={() => undefined} onPick={pick} />
        </Picker>
      )}
    </RequestScreen>
  );
}

function onlyNamesake(pupil: Enrollment, candidates: Enrollment[]): Enrollment | undefined {
  const namesakes = candidates.filter(
    ({ rosterName }) => nameKey(rosterName) === nameKey(pupil.rosterName),
  );
  return namesakes.length === 1 ? namesakes[0] : undefined;
}
