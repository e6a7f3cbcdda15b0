import { buttonOf } from '@clicker/core/live/choice';
import type { SessionResults } from '@clicker/core/results/session-results';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Answer } from '@clicker/core/rows/sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { CircleCheck, CircleX } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Picker } from '../../ui/Picker';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { choiceText } from '../questions/choice-text';
import { Stem } from '../questions/Stem';
import { SolutionButton } from '../solutions/SolutionButton';
import { AskTutorButton } from '../tutor/AskTutorButton';

interface Props {
  title: string;
  results: SessionResults;
  enrollmentId: string;
  onClose: () => void;
}

/** What one pupil answered to each question of a session. */
export function PupilAnswers({ title, results, enrollmentId, onClose }: Props): ReactNode {
  const answers = results.pupils.get(enrollmentId)?.answers ?? [];
  return (
    <Picker title={title} onClose={onClose}>
      <AnswerList questions={results.questions.map(({ question }) => question)} answers={answers} />
    </Picker>
  );
}

type MarkedChoice = Pick<Answer, 'questionId' | 'choice' | 'correct'>;

interface ListProps {
  questions: AskedQuestion[];
  answers: MarkedChoice[];
  header?: ReactElement;
}

export function AnswerList({ questions, answers, header }: ListProps): ReactNode {
  return (
    <List
      header={header}
      items={questions}
      keyOf={({ id }) => id}
      renderItem={(question, index) => (
        <AnswerRow
          number={index + 1}
          question={question}
          answer={answers.find((answer) => answer.questionId === question.id)}
        />
      )}
    />
  );
}

interface AnswerProps {
  number: number;
  question: AskedQuestion;
  answer: MarkedChoice | undefined;
}

function AnswerRow({ number, question, answer }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { correctIndex } = question;
  const named = (choice: number): string =>
    t('results.choice', { letter: buttonOf(choice), text: choiceText(question, choice, t) });
  const color = answer?.correct ? 'right' : 'wrong';

  return (
    <Column padded gap="tiny">
      <Stem question={question} number={number} />
      <Row wraps gap="medium">
        <RichText>{answer ? named(answer.choice) : t('results.unanswered')}</RichText>
        {answer && answer.correct !== null && (
          <Row gap="tiny">
            <Icon shape={answer.correct ? CircleCheck : CircleX} color={color} size={20} />
            <Text variant="label" color={color}>
              {answer.correct ? t('results.correct') : t('results.notCorrect')}
            </Text>
          </Row>
        )}
      </Row>
      {correctIndex !== null && !answer?.correct && (
        <RichText variant="caption" color="quietText">
          {t('results.keyWas', { choice: named(correctIndex) })}
        </RichText>
      )}
      <Row wraps gap="none">
        <SolutionButton question={question} />
        <AskTutorButton question={question} choice={answer?.choice} />
      </Row>
    </Column>
  );
}
