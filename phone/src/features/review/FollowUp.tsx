import type { Topic } from '@clicker/core/results/topics';
import { shortened } from '@clicker/core/rows/fields';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Column, Grow, Row } from '../../ui/layout';
import { readLanguages } from '../bank/bank';
import { makeFollowUpQuiz } from './follow-up';

/** One tap from some topics to a quiz on them, or to homework. */
export function FollowUp({ classId, topics }: { classId: string; topics: Topic[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // One id, so that going back and tapping again leaves no second quiz in the library.
  const [id] = useState(useDevice().newId);
  const languages = useRead(
    readLanguages,
    topics.map((topic) => topic.id),
  ).data;
  const forClass = useWrite(makeFollowUpQuiz, (quizId) =>
    navigation.navigate('Ready', { classId, quizId }),
  );
  const forHome = useWrite(makeFollowUpQuiz, (quizId) =>
    navigation.navigate('Assign', { classId, quizId }),
  );
  const title = t('review.followUpTitle', {
    topics: shortened(topics.map(({ name }) => name).join(', ')),
  });
  const quiz = { id, classId, topics, title };

  /** Only the bank has enough questions for personalised sets. */
  function setHomework(): void {
    if (languages?.length === 0) forHome.mutate(quiz);
    else navigation.navigate('Assign', { classId, focus: { name: title, topics } });
  }

  return (
    <Column padded>
      <Row wraps>
        <Grow>
          <Button
            label={t('review.followUpQuiz')}
            busy={forClass.isPending}
            onPress={() => forClass.mutate(quiz)}
          />
        </Grow>
        <Grow>
          <Button
            kind="tonal"
            label={t('review.setHomework')}
            busy={forHome.isPending}
            disabled={!languages}
            onPress={setHomework}
          />
        </Grow>
      </Row>
    </Column>
  );
}
