import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Plus } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { WorkList } from './WorkList';

export function MyClassesScreen({ navigation }: ScreenProps<'MyClasses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      top={<BackBar title={t('student.classes')} />}
      scrolls={false}
      footer={
        <Button
          kind="tonal"
          icon={Plus}
          label={t('student.join')}
          onPress={() => navigation.navigate('JoinClass')}
        />
      }
    >
      <WorkList
        studentId={useAccount().id}
        noClass={<EmptyState title={t('student.noClass')} detail={t('student.noClassDetail')} />}
      />
    </Screen>
  );
}
