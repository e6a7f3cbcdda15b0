import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Row } from '../../ui/layout';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { Headline, TopicRows } from '../insights/FigureViews';
import { PeriodButton } from '../insights/PeriodButton';
import { Trend } from '../progress/Trend';
import { HandOverRow } from '../school/HandOverRow';
import { syncedText, teacherText } from './class-words';
import { NO_FILTER, readDashboard } from './dashboard';

export function SchoolClassScreen({ route, navigation }: ScreenProps<'SchoolClass'>): ReactNode {
  const { t } = useTranslation();
  const dashboard = useRead(readDashboard, { ...NO_FILTER, ...route.params });
  const shown = dashboard.data?.classes[0];
  if (!dashboard.data || !shown) return <LoadingScreen query={dashboard} />;

  const { total, topics, trend } = dashboard.data;
  return (
    <Screen top={<BackBar title={shown.name} detail={t('classes.details', { ...shown })} />}>
      <ListRow
        title={`${teacherText(shown, t)} · ${t('roster.count', { count: shown.pupilCount })}`}
        detail={syncedText(shown, t)}
      />
      <Headline total={total}>
        <Row>
          <PeriodButton
            value={route.params.period}
            onChange={(period) => navigation.setParams({ period })}
          />
        </Row>
      </Headline>
      <HandOverRow taught={shown} />
      <Trend points={trend} />
      {topics.length > 0 && <ListHeading title={t('insights.byTopic')} />}
      <TopicRows topics={topics} />
    </Screen>
  );
}
