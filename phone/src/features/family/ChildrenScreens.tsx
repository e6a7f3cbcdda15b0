import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Plus } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { AlertsBanner } from '../inbox/AlertsBanner';
import { RequestScreen } from '../requests/RequestScreen';
import { useRequest } from '../requests/useRequest';
import { RelativeList } from './RelativeList';

export function ChildrenScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen
      top={<TabTop title={t('family.children')} />}
      scrolls={false}
      footer={
        <Button
          kind="tonal"
          icon={Plus}
          label={t('family.addChild')}
          onPress={() => navigation.navigate('AddChild')}
        />
      }
    >
      <RelativeList
        header={<AlertsBanner />}
        renderRelative={({ userId, name, grade, schoolName }) => (
          <ListRow
            start={<NumberBadge number={grade} />}
            title={name}
            detail={schoolName ?? t('family.childInNoClass')}
            onPress={() => navigation.navigate('Child', { studentId: userId })}
          />
        )}
        empty={<EmptyState title={t('family.noChildren')} detail={t('family.whereIsCode')} />}
      />
    </Screen>
  );
}

export function AddChildScreen({ navigation }: ScreenProps<'AddChild'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(schoolEndpoints.linkChild.body, { code: '' });
  const link = useRequest(schoolEndpoints.linkChild, () => navigation.goBack());

  return (
    <RequestScreen
      title={t('family.addChild')}
      message={t('family.whereIsCode')}
      submitLabel={t('family.link')}
      request={link}
      onSubmit={handleSubmit((body) => link.mutate(body))}
    >
      <TextField control={control} name="code" kind="digitCode" label={t('family.linkCode')} />
    </RequestScreen>
  );
}
