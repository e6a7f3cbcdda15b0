import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { readUser } from '../settings/user';
import Recommendations from './Recommendations';
import { SubjectList } from './SubjectList';

export default function ChooseTogetherScreen({ route }: ScreenProps<'ChooseTogether'>): ReactNode {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const child = useRead(readUser, studentId);
  if (!child.data) return <LoadingScreen query={child} />;

  const { name } = child.data;
  return (
    <Screen top={<BackBar title={t('together.title')} detail={name} />} scrolls={false}>
      <SubjectList
        student={child.data}
        together
        renderHeader={() => <Recommendations studentId={studentId} childName={name} />}
      />
    </Screen>
  );
}
