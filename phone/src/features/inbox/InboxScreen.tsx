import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { TabTop } from '../accounts/TabTop';
import { KIND_ICONS } from '../homework/kind-icons';
import { usePullToSync } from '../sync/useSync';
import { AlertsBanner } from './AlertsBanner';
import { type InboxEntry, markOpened, readInbox, wordsOf } from './inbox';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useRead(readInbox);
  const pullToSync = usePullToSync();

  return (
    <Screen top={<TabTop title={t('inbox.title')} />} scrolls={false}>
      <List
        header={<AlertsBanner />}
        items={entries.data ?? []}
        keyOf={({ assignmentId }) => assignmentId}
        renderItem={(entry) => <InboxRow entry={entry} />}
        empty={
          entries.data ? (
            <EmptyState title={t('homework.empty')} detail={t('inbox.emptyDetail')} />
          ) : (
            <Loading query={entries} />
          )
        }
        pullToRefresh={pullToSync}
      />
    </Screen>
  );
}

function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { assignmentId, kind, opened } = entry;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mark = useWrite(markOpened);
  const { title, body } = wordsOf(entry);

  function open(): void {
    if (!opened) mark.mutate(assignmentId);
    navigation.navigate('Work', { assignmentId });
  }

  return (
    <ListRow
      start={<IconBadge icon={KIND_ICONS[kind]} />}
      title={title}
      detail={body}
      status={!opened && <Tag label={t('inbox.unread')} />}
      onPress={open}
    />
  );
}
