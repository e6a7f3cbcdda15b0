import { buttonOf } from '@clicker/core/live/choice';
import { isCorrect } from '@clicker/core/results/marking';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { CircleCheck, CircleX } from '../../ui/icons';
import { Column, Grow, Row } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { QuestionCard } from '../attempts/QuestionCard';
import { SolutionButton } from '../solutions/SolutionButton';
import { AskTutorButton } from '../tutor/AskTutorButton';

interface Props {
  title: string;
  question: AskedQuestion;
  number: number;
  total: number;
  choice: number | null;
  /** What a right answer is told. */
  praise: string;
  onChoose: (choice: number) => void;
  onNext: () => void;
}

/** A question that is marked as soon as it is answered. */
export function RoundQuestion(props: Props): ReactNode {
  const { title, question, number, total, choice, praise, onChoose, onNext } = props;
  const { t } = useTranslation();
  const isAnswered = choice !== null;

  return (
    <Screen
      top={
        <>
          <BackBar title={title} detail={t('attempt.progress', { number, total })} />
          <Meter value={isAnswered ? number : number - 1} max={total} />
        </>
      }
      scrollKey={question.id}
      keepsEndInSight={isAnswered}
      footer={
        isAnswered && (
          <Row wraps>
            <Grow>
              <SolutionButton question={question} />
            </Grow>
            <Grow>
              <Button
                label={number < total ? t('attempt.next') : t('practice.finish')}
                onPress={onNext}
              />
            </Grow>
          </Row>
        )
      }
    >
      <QuestionCard
        key={question.id}
        question={question}
        choice={choice}
        keyShown={isAnswered}
        onChoose={onChoose}
      />
      {isAnswered && <Verdict question={question} choice={choice} praise={praise} />}
    </Screen>
  );
}

function Verdict(props: Pick<Props, 'question' | 'praise'> & { choice: number }): ReactNode {
  const { question, choice, praise } = props;
  const { t } = useTranslation();
  const isRight = isCorrect(choice, question.correctIndex);
  const color = isRight ? 'right' : 'wrong';
  const mistake = question.mistakes.find(({ option }) => option === choice);

  return (
    <Column padded gap="none">
      <Row>
        <Icon shape={isRight ? CircleCheck : CircleX} color={color} />
        <AlertText variant="strong" color={color}>
          {isRight ? praise : t('practice.wrong', { letter: buttonOf(question.correctIndex ?? 0) })}
        </AlertText>
      </Row>
      {mistake && (
        <RichText color="quietText">
          {t('practice.tempting', { letter: buttonOf(choice), mistake: mistake.text })}
        </RichText>
      )}
      <AskTutorButton question={question} choice={choice} />
    </Column>
  );
}
