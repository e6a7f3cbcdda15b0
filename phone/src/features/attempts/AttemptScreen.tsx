import type { Attempt } from '@clicker/core/homework/attempt';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ConfirmProvider, useConfirm } from '../../ui/Confirm';
import { Grow, Row } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useNameIfShared } from '../accounts/useNameIfShared';
import { countUnanswered, handIn, readAttempt, saveChoice } from './attempts';
import { QuestionCard } from './QuestionCard';
import { QuestionNumbers } from './QuestionNumbers';
import { TimeLeft } from './TimeLeft';

/** Each answer is saved as it is given, so Back, a call or a kill loses nothing. */
export function AttemptScreen({ route, navigation }: ScreenProps<'Attempt'>): ReactNode {
  const { attemptId, kind } = route.params;
  const attempt = useRead(readAttempt, attemptId);
  const isHandedIn = attempt.data === null;

  useEffect(() => {
    if (!isHandedIn) return;
    if (kind === 'mockTest') navigation.replace('MockResult', { sheetId: attemptId });
    else navigation.goBack();
  }, [attemptId, isHandedIn, kind, navigation]);

  if (!attempt.data) return <LoadingScreen query={attempt} />;
  return (
    // Its own, so that "Hand in?" goes with the paper when time runs out.
    <ConfirmProvider>
      <Paper attempt={attempt.data} />
    </ConfirmProvider>
  );
}

function Paper({ attempt }: { attempt: Attempt }): ReactNode {
  const { id: attemptId, title, questions, answers } = attempt;
  const { t } = useTranslation();
  const { display } = useDevice();
  const confirm = useConfirm();
  const name = useNameIfShared();
  const choices = questions.map(
    ({ id }) => answers.find(({ questionId }) => questionId === id)?.choice ?? null,
  );
  const [index, setIndex] = useState(Math.max(choices.indexOf(null), 0));
  const choose = useWrite(saveChoice);
  // It waits its turn as a write does, so it counts a choice that is still being saved.
  const askToHandIn = useWrite(countUnanswered, confirmHandIn);
  const submit = useWrite(handIn);
  const question = questions[index];
  const isLast = index === questions.length - 1;
  const isTimed = attempt.durationMin !== null;

  // The working is done on paper, and the clock should stay in sight meanwhile.
  useEffect(() => (isTimed ? display.keepAwake() : undefined), [display, isTimed]);

  function confirmHandIn(unanswered: number): void {
    confirm({
      title: name ? t('attempt.handInAs', { name }) : t('attempt.handInTitle'),
      message: t('attempt.unanswered', { count: unanswered }),
      confirmLabel: t('attempt.handInConfirm'),
      onConfirm: () => submit.mutate(attemptId),
    });
  }

  return (
    <Screen
      top={
        <>
          <BackBar
            title={title}
            detail={t('attempt.progress', { number: index + 1, total: questions.length })}
          >
            {isTimed && <TimeLeft attempt={attempt} />}
          </BackBar>
          <QuestionNumbers choices={choices} index={index} onChange={setIndex} />
        </>
      }
      scrollKey={question?.id}
      footer={
        <Row wraps>
          <Grow>
            <Button
              kind={isLast ? 'main' : 'plain'}
              label={t('attempt.handIn')}
              busy={submit.isPending}
              onPress={() => askToHandIn.mutate(attemptId)}
            />
          </Grow>
          {!isLast && (
            <Grow>
              <Button label={t('attempt.next')} onPress={() => setIndex(index + 1)} />
            </Grow>
          )}
        </Row>
      }
    >
      {question && (
        <QuestionCard
          key={question.id}
          question={question}
          choice={choices[index] ?? null}
          keyShown={false}
          onChoose={(choice) => choose.mutate({ attemptId, questionId: question.id, choice })}
        />
      )}
    </Screen>
  );
}
