import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Plus } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { useAccount } from '../accounts/useAccounts';
import { useProfile } from '../settings/useProfile';
import { TabTop } from '../accounts/TabTop';
import { WorkList } from './WorkList';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useAccount();
  const name = useProfile().data?.user.name ?? '';

  return (
    <Screen
      top={<TabTop title={t('student.hello', { name })} />}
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
        studentId={id}
        noClass={<EmptyState title={t('student.noClass')} detail={t('student.noClassDetail')} />}
      />
    </Screen>
  );
}
