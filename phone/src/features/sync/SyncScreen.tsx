import { MAX_PICTURES_PER_TEACHER } from '@clicker/core/pictures/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { countRefusedPictures } from '../../sync/pictures/queue';
import { readRefusals, retryRefusals } from '../../sync/refusals';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CircleAlert, Download, Info } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow, ListHeading } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { describeStatus } from './describe-status';
import { RefusalRow } from './RefusalRow';
import { usePullToSync, useSyncStatus } from './useSync';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { icon, text } = describeStatus(status, t);
  const refusals = useRead(readRefusals).data ?? [];
  const refusedPictures = useRead(countRefusedPictures).data ?? 0;
  const { refreshing, onRefresh } = usePullToSync();
  const syncNow = useWrite(retryRefusals, onRefresh);

  return (
    <Screen
      top={<BackBar title={t('sync.title')} />}
      scrolls={false}
      footer={
        status.phase === 'signInNeeded' ? (
          <Button
            label={t('account.signInAgain')}
            onPress={() => navigation.navigate('SignInAgain')}
          />
        ) : (
          <Button label={t('sync.now')} busy={refreshing} onPress={syncNow.mutate} />
        )
      }
    >
      <List
        header={
          <>
            <IconRow
              icon={icon}
              title={text}
              detail={
                status.lastSyncedAt === null
                  ? t('sync.never')
                  : t('sync.last', { at: status.lastSyncedAt })
              }
            />
            <Banner
              icon={Info}
              message={
                status.phase === 'failed' ? t('sync.failedExplanation') : t('sync.explanation')
              }
            />
            {refusedPictures > 0 && (
              <Banner
                icon={CircleAlert}
                message={t('sync.refusedPictures', {
                  count: refusedPictures,
                  limit: MAX_PICTURES_PER_TEACHER,
                })}
              />
            )}
            {status.phase === 'signInNeeded' && (
              <IconRow
                icon={Download}
                title={t('export.title')}
                detail={t('export.ifGone')}
                onPress={() => navigation.navigate('Export')}
              />
            )}
            {refusals.length > 0 && <ListHeading title={t('sync.refused')} />}
          </>
        }
        items={refusals}
        keyOf={(refusal) => String(refusal.entryId)}
        renderItem={(refusal) => <RefusalRow refusal={refusal} />}
      />
    </Screen>
  );
}
