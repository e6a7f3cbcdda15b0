import type { LessonPlan } from '@clicker/core/rows/lesson-plan';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Pencil, Share2, Trash } from '../../ui/icons';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { shareReport } from '../reports/report';
import { RequestError } from '../requests/RequestError';
import { deletePlan, readPlan } from './lesson-plans';
import { planReport } from './plan-page';
import { PlanView } from './PlanView';

export default function PlanScreen({ route, navigation }: ScreenProps<'Plan'>): ReactNode {
  const { planId } = route.params;
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const confirm = useConfirm();
  const query = useRead(readPlan, planId);
  const remove = useWrite(deletePlan, () => navigation.goBack());
  const share = useMutation({
    mutationFn: (plan: LessonPlan) => shareReport(sharing, planReport(plan, t)),
  });
  if (!query.data) return <LoadingScreen query={query} />;

  const plan = query.data;

  function confirmDeletion(): void {
    confirm({
      title: t('plans.deleteTitle'),
      message: t('plans.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => remove.mutate(planId),
    });
  }

  return (
    <Screen
      top={
        <BackBar title={plan.topic} detail={t('plans.forGrade', { grade: plan.grade })}>
          <IconButton
            icon={Pencil}
            label={t('plans.edit')}
            onPress={() => navigation.navigate('EditPlan', { planId })}
          />
          <IconButton icon={Trash} label={t('plans.delete')} onPress={confirmDeletion} />
        </BackBar>
      }
      footer={
        <>
          <RequestError error={share.error} />
          <Button
            icon={Share2}
            label={t('plans.share')}
            busy={share.isPending}
            onPress={() => share.mutate(plan)}
          />
        </>
      }
    >
      <PlanView body={plan.body} />
    </Screen>
  );
}
