import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { CloudCheck, Lightbulb, Smartphone, Trash } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { readProjector } from '../live/projector';
import { SyncLine } from '../sync/SyncLine';
import { Accuracy } from './Accuracy';
import { PupilResults } from './PupilResults';
import { QuestionResults } from './QuestionResults';
import { deleteSession, readSummary, type Summary } from './sessions';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const summary = useRead(readSummary, sessionId);
  const deletion = useWrite(deleteSession, () => navigation.goBack());
  const [chosenView, setView] = useState<'questions' | 'pupils' | null>(null);
  const projector = useRead(readProjector);
  if (!summary.data) return <LoadingScreen query={summary} />;
  if (!projector.data) return <LoadingScreen query={projector} />;

  const { session } = summary.data;
  const mirrored = route.params.mirrored ?? projector.data.isOn;
  // The class may still be watching, and must not see each other's marks.
  const view = chosenView ?? (session.exam && !mirrored ? 'pupils' : 'questions');

  function confirmDeletion(): void {
    confirm({
      title: t('results.deleteTitle'),
      message: t('results.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(sessionId),
    });
  }

  const header = (
    <>
      <Headline summary={summary.data} />
      {!summary.data.synced && <SyncLine />}
    </>
  );

  return (
    <Screen
      top={
        <>
          <BackBar title={session.title} detail={t('common.dateTime', { at: session.startedAt })}>
            <IconButton icon={Trash} label={t('results.delete')} onPress={confirmDeletion} />
          </BackBar>
          <Tabs
            options={[
              { value: 'questions', label: t('results.byQuestion') },
              { value: 'pupils', label: t('results.byPupil') },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      }
      scrolls={false}
      footer={
        session.quizId !== null && (
          <Button
            icon={Lightbulb}
            label={t('review.open')}
            onPress={() => navigation.navigate('Review', { activityId: sessionId, mirrored })}
          />
        )
      }
    >
      {view === 'questions' ? (
        <QuestionResults summary={summary.data} header={header} />
      ) : (
        <PupilResults summary={summary.data} header={header} />
      )}
    </Screen>
  );
}

function Headline({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { session, tally, pupils, synced } = summary;
  const absent = [...pupils.values()].filter((pupil) => pupil.absent).length;

  return (
    <Column padded gap="small">
      <Row gap="page">
        {session.quizId !== null && (
          <Column gap="none">
            <Accuracy tally={tally} variant="count" />
            <Text variant="caption" color="quietText">
              {t('results.accuracy')}
            </Text>
          </Column>
        )}
        <Fill>
          <Text variant="strong">{t('results.answered', { ...tally })}</Text>
          <Text variant="caption" color="quietText">
            {t('results.attendance', { present: pupils.size - absent, absent })}
          </Text>
          <Row gap="tiny">
            <Icon shape={synced ? CloudCheck : Smartphone} size={18} />
            <Text variant="caption" color="quietText">
              {synced ? t('results.synced') : t('results.ended')}
            </Text>
          </Row>
        </Fill>
      </Row>
    </Column>
  );
}
