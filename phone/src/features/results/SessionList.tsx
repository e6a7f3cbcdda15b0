import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { ChartColumn, ListChecks } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { usePullToSync } from '../sync/useSync';
import { Accuracy } from './Accuracy';
import { type ListedSession, readSummary, readSessions } from './sessions';

interface Props {
  classId: string;
  header: ReactElement;
}

export function SessionList({ classId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const sessions = useRead(readSessions, classId);
  const pullToSync = usePullToSync();
  if (!sessions.data) return <Loading query={sessions} />;

  return (
    <List
      header={header}
      items={sessions.data}
      keyOf={(session) => session.id}
      renderItem={(session) => <SessionRow session={session} />}
      empty={<EmptyState title={t('results.empty')} detail={t('results.emptyDetail')} />}
      pullToRefresh={pullToSync}
    />
  );
}

/** Reads its own sheets, so that a year of sessions costs only the rows on the screen. */
function SessionRow({ session }: { session: ListedSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useRead(readSummary, session.id).data;
  const isPoll = session.quizId === null;
  const when = t('common.dateTime', { at: session.startedAt });

  return (
    <ListRow
      start={<IconBadge icon={isPoll ? ChartColumn : ListChecks} />}
      title={session.title}
      detail={
        summary
          ? t('results.rowDetail', {
              ...summary.tally,
              when,
              state: summary.synced ? t('results.synced') : t('results.notUploaded'),
            })
          : `${when}\n`
      }
      status={summary && !isPoll && <Accuracy tally={summary.tally} />}
      onPress={() => navigation.navigate('Summary', { sessionId: session.id })}
    />
  );
}
