import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { readPlan } from './lesson-plans';
import { PlanEditor } from './PlanEditor';

export function EditPlanScreen({ route, navigation }: ScreenProps<'EditPlan'>): ReactNode {
  const plan = useRead(readPlan, route.params.planId);
  if (!plan.data) return <LoadingScreen query={plan} />;
  return <PlanEditor plan={plan.data} onSaved={() => navigation.goBack()} />;
}
