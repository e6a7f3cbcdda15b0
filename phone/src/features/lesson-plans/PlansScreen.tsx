import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../i18n/language-names';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sparkles } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { readJob } from '../ai/jobs';
import { readPlans } from './lesson-plans';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const plans = useRead(readPlans);
  const begun = useRead(readJob, 'lessonPlan').data;
  if (!plans.data) return <LoadingScreen query={plans} />;

  return (
    <Screen
      top={<BackBar title={t('plans.title')} />}
      scrolls={false}
      footer={
        <Button
          icon={Sparkles}
          label={begun ? t('plans.resume') : t('plans.new')}
          onPress={() => navigation.navigate('NewPlan')}
        />
      }
    >
      <List
        items={plans.data}
        keyOf={({ id }) => id}
        renderItem={({ id, topic, grade, language }) => (
          <ListRow
            start={<NumberBadge number={grade} />}
            title={topic}
            detail={languageName(language)}
            onPress={() => navigation.navigate('Plan', { planId: id })}
          />
        )}
        empty={<EmptyState title={t('plans.empty')} detail={t('plans.emptyDetail')} />}
      />
    </Screen>
  );
}
