import { type DueCard, RECALLS } from '@clicker/core/practice/flashcards';
import { cardKey } from '@clicker/core/rows/flashcard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { GuardedButton } from '../../ui/GuardedButton';
import { Column, Grow, Row } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { reviewCard } from './flashcards';
import { useDueCards } from './useDueCards';

export function FlashcardsScreen(): ReactNode {
  const { t } = useTranslation();
  const cards = useDueCards();
  if (!cards.data) return <LoadingScreen query={cards} />;

  const [card] = cards.data;
  if (card) return <Review key={cardKey(card)} card={card} left={cards.data.length} />;
  return (
    <Screen top={<BackBar title={t('flashcards.title')} />}>
      <EmptyState title={t('flashcards.done')} detail={t('flashcards.doneDetail')} />
    </Screen>
  );
}

function Review({ card, left }: { card: DueCard; left: number }): ReactNode {
  const { t } = useTranslation();
  const [turned, setTurned] = useState(false);
  const review = useWrite(reviewCard);

  const ratings = RECALLS.map((recall) => (
    <Grow key={recall}>
      <GuardedButton
        kind={recall === 'knew' ? 'main' : 'tonal'}
        label={t(`flashcards.recalls.${recall}`)}
        disabled={review.isPending}
        onPress={() => review.mutate({ card, recall })}
      />
    </Grow>
  ));
  return (
    <Screen
      top={<BackBar title={t('flashcards.title')} detail={t('flashcards.due', { count: left })} />}
      footer={
        turned ? (
          <Row wraps>{ratings}</Row>
        ) : (
          <Button label={t('flashcards.turn')} onPress={() => setTurned(true)} />
        )
      }
    >
      <Column padded>
        <Card title={t('flashcards.front')}>
          <RichText variant="question">{card.front}</RichText>
        </Card>
        {turned && (
          <Card title={t('flashcards.back')}>
            <RichText variant="heading">{card.back}</RichText>
          </Card>
        )}
      </Column>
    </Screen>
  );
}
