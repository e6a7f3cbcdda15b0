import { isCorrect } from '@clicker/core/results/marking';
import { tallyOf } from '@clicker/core/results/tally';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Stats } from '../../ui/Stats';
import { useProfile } from '../settings/useProfile';
import { RoundEnd } from './RoundEnd';
import { RoundQuestion } from './RoundQuestion';
import { useRounds } from './useRounds';

/** A parent and their child take turns. Nothing is saved: it earns no coins and moves no mastery. */
export default function TogetherScreen({ route }: ScreenProps<'Together'>): ReactNode {
  const { id, questions, beginAnother } = useRounds({ ...route.params, mayWiden: true });
  const profile = useProfile();
  if (!profile.data) return <LoadingScreen query={profile} />;
  if (!questions.data) return <LoadingScreen query={questions} />;

  const players = [route.params.childName, profile.data.user.name];
  return <Turns key={id} players={players} questions={questions.data} onAnother={beginAnother} />;
}

interface Props {
  players: string[];
  questions: AskedQuestion[];
  onAnother: () => void;
}

function Turns({ players, questions, onAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const [turns, setTurns] = useState<{ choice: number; correct: boolean | null }[]>([]);
  const [index, setIndex] = useState(0);
  const question = questions[index];

  if (!question) {
    const stats = players.map((label, player) => {
      const own = turns.filter((_turn, turn) => turn % players.length === player);
      const { correct, asked } = tallyOf(own.length, own);
      return { label, value: t('common.outOf', { value: correct, total: asked }) };
    });
    return (
      <RoundEnd
        title={t('together.title')}
        tally={tallyOf(turns.length, turns)}
        onAnother={onAnother}
      >
        <Column padded>
          <Stats stats={stats} />
        </Column>
      </RoundEnd>
    );
  }

  return (
    <RoundQuestion
      title={t('together.turn', { name: players[index % players.length] })}
      question={question}
      number={index + 1}
      total={questions.length}
      choice={turns[index]?.choice ?? null}
      praise={t('practice.right')}
      onChoose={(choice) =>
        setTurns([...turns, { choice, correct: isCorrect(choice, question.correctIndex) }])
      }
      onNext={() => setIndex(index + 1)}
    />
  );
}
