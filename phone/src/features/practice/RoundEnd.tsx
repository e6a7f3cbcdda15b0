import { levelOf } from '@clicker/core/results/mastery';
import { accuracyOf, type Tally } from '@clicker/core/results/tally';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GuardedButton } from '../../ui/GuardedButton';
import { Column, Grow, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';

const STARS = { weak: 1, developing: 2, strong: 3 };

interface Props {
  title: string;
  tally: Tally;
  onAnother: () => void;
  children: ReactNode;
}

export function RoundEnd({ title, tally, onAnother, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accuracy = accuracyOf(tally);
  if (accuracy === null) {
    return (
      <Screen top={<BackBar title={title} />}>
        <EmptyState title={t('bank.noQuestions')} detail={t('practice.noQuestionsDetail')} />
      </Screen>
    );
  }

  const level = levelOf(accuracy);
  return (
    <Screen
      top={<BackBar title={title} />}
      footer={
        <Row wraps>
          <Grow>
            <Button kind="plain" label={t('common.done')} onPress={() => navigation.goBack()} />
          </Grow>
          <Grow>
            <GuardedButton label={t('practice.another')} onPress={onAnother} />
          </Grow>
        </Row>
      }
    >
      <Column padded gap="none">
        <Stars lit={STARS[level]} />
        <Text variant="question" centered>
          {t('practice.score', { ...tally })}
        </Text>
        <Text color="quietText" centered>
          {t(`practice.cheers.${level}`)}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}
