import type { Class } from '@clicker/core/rows/class';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import {
  ArchiveRestore,
  ChartColumn,
  ChartLine,
  NotebookPen,
  Pencil,
  Play,
  UserPlus,
} from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { AssignmentList } from '../assignments/AssignmentList';
import { readPairedPupils } from '../clickers/pairings';
import { UnfinishedQuizzes } from '../live/UnfinishedQuizzes';
import { SessionList } from '../results/SessionList';
import { RosterList } from '../roster/RosterList';
import { readClass, restoreClass } from './classes';

type View = 'sessions' | 'assignments' | 'pupils';

export function ClassScreen({ route, navigation }: ScreenProps<'Class'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const taught = useRead(readClass, classId);
  const pupils = useRead(readPairedPupils, classId);
  const [view, setView] = useState<View | null>(null);
  if (!taught.data) return <LoadingScreen query={taught} />;
  if (!pupils.data) return <LoadingScreen query={pupils} />;

  const hasPupils = pupils.data.length > 0;
  if (view === null) {
    // A new class opens on its roster, and stays there while pupils are added.
    setView(hasPupils ? 'sessions' : 'pupils');
    return null;
  }

  return (
    <Screen
      top={
        <>
          <BackBar title={taught.data.name} detail={t('classes.details', { ...taught.data })}>
            <IconButton
              icon={ChartLine}
              label={t('insights.ofClass')}
              onPress={() => navigation.navigate('ClassInsights', { classId })}
            />
            <IconButton
              icon={Pencil}
              label={t('classes.edit')}
              onPress={() => navigation.navigate('EditClass', { classId })}
            />
          </BackBar>
          <Tabs
            options={[
              { value: 'sessions', label: t('classes.sessions') },
              { value: 'assignments', label: t('classes.assignments') },
              { value: 'pupils', label: t('classes.pupils') },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      }
      scrolls={false}
      footer={<NextStep taught={taught.data} hasPupils={hasPupils} view={view} />}
    >
      {view === 'sessions' && (
        <SessionList classId={classId} header={<UnfinishedQuizzes classId={classId} />} />
      )}
      {view === 'assignments' && <AssignmentList classId={classId} />}
      {view === 'pupils' && <RosterList taught={taught.data} pupils={pupils.data} />}
    </Screen>
  );
}

interface NextStepProps {
  taught: Class;
  hasPupils: boolean;
  view: View;
}

function NextStep({ taught, hasPupils, view }: NextStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restore = useWrite(restoreClass);
  const classId = taught.id;

  if (taught.archivedAt !== null) {
    return (
      <Button
        icon={ArchiveRestore}
        label={t('classes.restore')}
        onPress={() => restore.mutate(classId)}
      />
    );
  }
  if (!hasPupils) {
    return (
      <Button
        icon={UserPlus}
        label={t('roster.add')}
        onPress={() => navigation.navigate('AddPupils', { classId })}
      />
    );
  }
  if (view === 'assignments') {
    return (
      <Button
        icon={NotebookPen}
        label={t('assign.open')}
        onPress={() => navigation.navigate('Assign', { classId })}
      />
    );
  }
  return (
    <Row wraps>
      <Grow>
        <Button
          kind="tonal"
          icon={ChartColumn}
          label={t('poll.title')}
          onPress={() => navigation.navigate('QuickPoll', { classId })}
        />
      </Grow>
      <Grow>
        <Button
          icon={Play}
          label={t('classes.startQuiz')}
          onPress={() => navigation.navigate('ChooseQuiz', { classId })}
        />
      </Grow>
    </Row>
  );
}
