import { analyseQuestions, type Response } from '@clicker/core/insights/question-analysis';
import { buttonOf } from '@clicker/core/live/choice';
import { choicesOf } from '@clicker/core/results/marking';
import { countChoices } from '@clicker/core/results/tally';
import { inRollOrder } from '@clicker/core/roster/order';
import { IDK } from '@clicker/core/rows/sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Info, KeyRound } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { ChoiceBars } from '../questions/ChoiceBars';
import { Illustration } from '../questions/Illustration';
import { SolutionButton } from '../solutions/SolutionButton';
import { CorrectionForm } from './CorrectionForm';
import { findingText } from './finding-text';
import { readReview, type Review } from './review';

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactNode {
  const { activityId, questionId, mirrored = false } = route.params;
  const { t } = useTranslation();
  const review = useRead(readReview, activityId);
  const [correcting, setCorrecting] = useState(false);
  const asked = review.data?.asAsked.questions.find(({ id }) => id === questionId);
  if (!review.data || !asked) return <LoadingScreen query={review} />;

  return (
    <Screen
      top={<BackBar title={t('review.question')} detail={review.data.activity.title} />}
      footer={
        asked.correctIndex !== null && (
          <Button
            kind="tonal"
            icon={KeyRound}
            label={t('correction.open')}
            onPress={() => setCorrecting(true)}
          />
        )
      }
    >
      <Column padded gap="small">
        <RichText variant="strong">{asked.stem}</RichText>
        <Illustration question={asked} />
      </Column>
      <Answers {...review.data} questionId={questionId} mirrored={mirrored} />
      {correcting && (
        <CorrectionForm review={review.data} asked={asked} onClose={() => setCorrecting(false)} />
      )}
    </Screen>
  );
}

function Answers({
  activity,
  pupils,
  questionId,
  mirrored,
}: Review & { questionId: string; mirrored: boolean }): ReactNode {
  const { t } = useTranslation();
  const analysis = analyseQuestions(activity).find(({ question }) => question.id === questionId);
  if (!analysis) return <Banner icon={Info} message={t('correction.isDropped')} />;

  const { question, responses, findings } = analysis;
  const counts = countChoices(responses);
  const choices = choicesOf(question, { showIdk: counts.has(IDK) });
  const namesOf = (some: Response[]): string =>
    inRollOrder(some.flatMap(({ pupilId }) => pupils.get(pupilId) ?? []))
      .map(({ rosterName }) => rosterName)
      .join(', ');

  return (
    <>
      {findings
        .map((finding) => findingText(finding, t))
        .map((message) => (
          <Banner key={message} icon={Info} message={message} />
        ))}
      <Column padded gap="small">
        <ChoiceBars question={question} choices={choices} counts={counts} keyShown size="summary" />
        <SolutionButton question={question} />
      </Column>
      {choices
        .filter((choice) => counts.has(choice) && !mirrored)
        .map((choice) => (
          <ListRow
            key={choice}
            start={<ChoiceMark button={buttonOf(choice)} />}
            title={t('review.whoChose', { letter: buttonOf(choice) })}
            detail={namesOf(responses.filter((response) => response.choice === choice))}
          />
        ))}
    </>
  );
}
