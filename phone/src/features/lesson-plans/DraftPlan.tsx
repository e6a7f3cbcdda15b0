import type { PlanContent } from '@clicker/core/rows/lesson-plan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { readFormDraft } from '../../store/form-drafts';
import { useRead, useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { Pencil, Sparkles } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { savePlan } from './lesson-plans';
import { PlanEditor } from './PlanEditor';
import { PlanView } from './PlanView';

interface Props {
  plan: PlanContent & { id: string };
  /** Throws the draft away, whether or not it has been saved. */
  onDrop: () => void;
  onSaved: () => void;
}

export function DraftPlan({ plan, onDrop, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const wasBeingEdited = Boolean(useRead(readFormDraft, plan.id).data);
  const [editing, setEditing] = useState<boolean>();
  const save = useWrite(savePlan, open);

  function open(planId: string): void {
    onSaved();
    onDrop();
    navigation.replace('Plan', { planId });
  }

  function confirmStartOver(): void {
    confirm({
      title: t('plans.dropTitle'),
      message: t('plans.dropMessage'),
      confirmLabel: t('form.discard.confirm'),
      onConfirm: onDrop,
    });
  }

  if (editing ?? wasBeingEdited)
    return <PlanEditor plan={plan} onSaved={open} onBack={() => setEditing(false)} />;
  return (
    <Screen
      top={
        <BackBar title={plan.topic} detail={t('plans.forGrade', { grade: plan.grade })}>
          <Button kind="plain" label={t('import.startOver')} onPress={confirmStartOver} />
        </BackBar>
      }
      footer={
        <Row wraps>
          <Grow>
            <Button
              kind="tonal"
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => setEditing(true)}
            />
          </Grow>
          <Grow>
            <Button
              label={t('common.save')}
              busy={save.isPending}
              onPress={() => save.mutate(plan)}
            />
          </Grow>
        </Row>
      }
    >
      <Banner icon={Sparkles} message={t('plans.isDraft')} />
      <PlanView body={plan.body} />
    </Screen>
  );
}
