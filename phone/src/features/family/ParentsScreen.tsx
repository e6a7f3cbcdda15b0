import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HeartHandshake } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useIsSharedPhone } from '../accounts/useAccounts';
import { RequestError } from '../requests/RequestError';
import { useRequest } from '../requests/useRequest';
import { CodeCard } from '../school/CodeCard';
import { RelativeList } from './RelativeList';

export function ParentsScreen(): ReactNode {
  const { t } = useTranslation();
  const issue = useRequest(schoolEndpoints.issueLinkCode);
  const issued = issue.data;
  const isShared = useIsSharedPhone();

  return (
    <Screen
      top={<BackBar title={t('family.parents')} />}
      scrolls={false}
      footer={
        <>
          {issued && (
            <CodeCard
              code={issued.code}
              detail={t(isShared ? 'family.codeOnSharedPhone' : 'family.codeDetail', {
                at: issued.expiresAt,
              })}
              message={t('family.share', issued)}
            />
          )}
          <RequestError error={issue.error} />
          <Button
            kind={issued ? 'plain' : 'main'}
            label={issued ? t('family.newCode') : t('family.getCode')}
            busy={issue.isPending}
            onPress={() => issue.mutate({})}
          />
        </>
      }
    >
      <RelativeList
        renderRelative={({ name }) => (
          <IconRow icon={HeartHandshake} title={name} detail={t('family.seesResults')} />
        )}
        empty={<EmptyState title={t('family.noParents')} detail={t('family.noParentsDetail')} />}
      />
    </Screen>
  );
}
