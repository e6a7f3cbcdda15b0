import type { Topic } from '@clicker/core/results/topics';
import { shortened } from '@clicker/core/rows/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Column, Grow, Row } from '../../ui/layout';
import { readLanguages } from '../bank/bank';
import { makeFollowUpQuiz } from './follow-up';

/** One tap from some topics to a quiz on them, or to homework if the bank has questions on them. */
export function FollowUp({ classId, topics }: { classId: string; topics: Topic[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const languages =
    useRead(
      readLanguages,
      topics.map(({ id }) => id),
    ).data ?? [];
  const makeQuiz = useWrite(makeFollowUpQuiz, (quizId) =>
    navigation.navigate('Ready', { classId, quizId }),
  );
  const title = t('review.followUpTitle', {
    topics: shortened(topics.map(({ name }) => name).join(', ')),
  });

  return (
    <Column padded>
      <Row wraps>
        <Grow>
          <Button
            label={t('review.followUpQuiz')}
            busy={makeQuiz.isPending}
            onPress={() => makeQuiz.mutate({ classId, topics, title })}
          />
        </Grow>
        {languages.length > 0 && (
          <Grow>
            <Button
              kind="tonal"
              label={t('review.setHomework')}
              onPress={() =>
                navigation.navigate('Assign', { classId, focus: { name: title, topics } })
              }
            />
          </Grow>
        )}
      </Row>
    </Column>
  );
}
