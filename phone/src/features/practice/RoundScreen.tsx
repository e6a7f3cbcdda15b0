import { markAnswers, type UnmarkedAnswer } from '@clicker/core/results/marking';
import { tallyOf } from '@clicker/core/results/tally';
import { COINS_PER_CORRECT_ANSWER } from '@clicker/core/rewards/rewards';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { answerAt } from '../attempts/attempts';
import { TodaysRewards } from '../rewards/TodaysRewards';
import { saveRound } from './practice-sheets';
import { RoundEnd } from './RoundEnd';
import { RoundQuestion } from './RoundQuestion';
import { useRounds } from './useRounds';

export default function RoundScreen({ route }: ScreenProps<'Round'>): ReactNode {
  const { id, questions, beginAnother } = useRounds(route.params);
  if (!questions.data) return <LoadingScreen query={questions} />;
  return (
    <Round key={id} {...route.params} id={id} questions={questions.data} onAnother={beginAnother} />
  );
}

interface Props extends Pick<Routes['Round'], 'course' | 'title'> {
  id: string;
  questions: AskedQuestion[];
  onAnother: () => void;
}

function Round({ id, course, title, questions, onAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const { now } = useDevice();
  const [answers, setAnswers] = useState<UnmarkedAnswer[]>([]);
  const [index, setIndex] = useState(0);
  // The verdict waits for the save, so that a coin which is shown has been counted.
  const save = useWrite(saveRound, setAnswers);
  const question = questions[index];

  if (!question) {
    const tally = tallyOf(questions.length, markAnswers(answers, questions));
    return (
      <RoundEnd title={title} tally={tally} onAnother={onAnother}>
        <TodaysRewards />
      </RoundEnd>
    );
  }

  const answer = (choice: number): void => {
    if (save.isPending) return;
    const given = [...answers.slice(0, index), answerAt(now(), question.id, choice)];
    save.mutate({ id, course, title, questions, answers: given });
  };
  return (
    <RoundQuestion
      title={title}
      question={question}
      number={index + 1}
      total={questions.length}
      choice={answers[index]?.choice ?? null}
      praise={t('practice.rightWithCoin', { count: COINS_PER_CORRECT_ANSWER })}
      onChoose={answer}
      onNext={() => setIndex(index + 1)}
    />
  );
}
