import { lowestFirst } from '@clicker/core/insights/next-steps';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { NumberBadge } from '../../ui/Badge';
import { ListFilter } from '../../ui/form/ListField';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import type { ClassInsights } from './class-insights';
import { AccuracyRow } from './FigureViews';

const ORDERS = [null, 'accuracy', 'absence'] as const;

export function PupilList({
  insights,
  filter,
}: {
  insights: ClassInsights;
  filter: ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>(null);

  const byRoll = insights.pupils.map(({ pupil, counts }) => ({ ...counts, pupil }));
  const inOrder = {
    roll: byRoll,
    accuracy: lowestFirst(byRoll),
    absence: [...byRoll].sort((a, b) => b.absent - a.absent),
  };

  return (
    <List
      header={
        <Column padded>
          <Row wraps>
            {filter}
            <ListFilter
              label={t('insights.order')}
              options={ORDERS.map((value) => ({
                value,
                label: t(`insights.orders.${value ?? 'roll'}`),
              }))}
              value={order}
              onChange={setOrder}
            />
          </Row>
        </Column>
      }
      items={inOrder[order ?? 'roll']}
      keyOf={({ pupil }) => pupil.id}
      renderItem={({ pupil, present, absent, ...tally }) => (
        <AccuracyRow
          start={<NumberBadge number={pupil.rollNumber} />}
          title={pupil.rosterName}
          tally={tally}
          note={
            absent > 0 ? t('insights.absences', { absent, total: present + absent }) : undefined
          }
          onPress={() =>
            navigation.navigate('PupilInsights', {
              enrollmentId: pupil.id,
              period: insights.period,
            })
          }
        />
      )}
    />
  );
}
