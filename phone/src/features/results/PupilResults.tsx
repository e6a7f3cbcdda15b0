import { buttonOf } from '@clicker/core/live/choice';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Answer } from '@clicker/core/rows/sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { CircleCheck, CircleX } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { Text } from '../../ui/Text';
import { Accuracy } from './Accuracy';
import { choiceText } from './choice-text';
import type { Summary } from './sessions';

interface Props {
  summary: Summary;
  header: ReactElement;
}

export function PupilResults({ summary, header }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Enrollment | null>(null);

  return (
    <>
      <List
        header={header}
        items={summary.roster}
        keyOf={(pupil) => pupil.id}
        renderItem={(pupil) => {
          const result = summary.pupils.get(pupil.id);
          const badge = <NumberBadge number={pupil.rollNumber} />;
          if (!result || result.absent) {
            return (
              <ListRow start={badge} title={pupil.rosterName} detail={t('attendance.absent')} />
            );
          }
          return (
            <ListRow
              start={badge}
              title={pupil.rosterName}
              detail={t('results.answered', { ...result.tally })}
              end={summary.session.quizId !== null && <Accuracy tally={result.tally} />}
              onPress={() => setOpened(pupil)}
            />
          );
        }}
      />
      {opened && (
        <Picker title={opened.rosterName} onClose={() => setOpened(null)}>
          <List
            items={summary.questions}
            keyOf={({ question }) => question.id}
            renderItem={({ question }, index) => (
              <AnswerRow
                number={index + 1}
                question={question}
                answer={summary.pupils
                  .get(opened.id)
                  ?.answers.find((answer) => answer.questionId === question.id)}
              />
            )}
          />
        </Picker>
      )}
    </>
  );
}

interface AnswerProps {
  number: number;
  question: AskedQuestion;
  answer: Answer | undefined;
}

function AnswerRow({ number, question, answer }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const title = t('results.numberedStem', { number, stem: question.stem });
  if (!answer) return <ListRow title={title} detail={t('results.unanswered')} />;

  const color = answer.correct ? 'right' : 'wrong';
  return (
    <ListRow
      title={title}
      detail={t('results.choice', {
        letter: buttonOf(answer.choice),
        text: choiceText(question, answer.choice, t),
      })}
      end={
        answer.correct !== null && (
          <Row gap="tiny">
            <Icon shape={answer.correct ? CircleCheck : CircleX} color={color} size={20} />
            <Text variant="label" color={color}>
              {answer.correct ? t('results.correct') : t('results.notCorrect')}
            </Text>
          </Row>
        )
      }
    />
  );
}
