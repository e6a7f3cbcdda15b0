import { type PlanOrder, planOrderSchema } from '@clicker/core/ai/lesson-plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckedForm } from '../../ui/form/useCheckedForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { AiButton } from '../ai/AiButton';
import { NoAiBanner } from '../ai/NoAiBanner';
import { TopicFields, type TopicForm } from '../ai/TopicFields';
import { type AiJob, useAiJob } from '../ai/useAiJob';
import { useProfile } from '../settings/useProfile';
import { DraftPlan } from './DraftPlan';
import { WeakTopicsField } from './WeakTopicsField';

type OrderForm = TopicForm & Pick<PlanOrder, 'board' | 'weakTopics'>;

export function NewPlanScreen(): ReactNode {
  const ai = useAiJob('lessonPlan');
  const profile = useProfile();
  if (ai.job === undefined) return <LoadingScreen query={ai.query} />;
  if (!profile.data) return <LoadingScreen query={profile} />;
  return <Planner ai={ai} board={profile.data.school?.board ?? null} />;
}

function Planner({ ai, board }: { ai: AiJob<'lessonPlan'>; board: string | null }): ReactNode {
  const { job } = ai;
  const { t, i18n } = useTranslation();
  const { form, errors, change, submit } = useCheckedForm<OrderForm, PlanOrder>(
    planOrderSchema,
    job?.input ?? { topic: '', language: i18n.language, board, weakTopics: [] },
  );
  const { allowLeaving } = useDiscardGuard(
    !job?.result && form.topic.trim() !== (job?.input.topic ?? ''),
  );

  if (job?.result) {
    const plan = { ...job.input, id: job.id, body: job.result };
    return <DraftPlan plan={plan} onDrop={ai.drop} onSaved={allowLeaving} />;
  }
  return (
    <Screen
      top={<BackBar title={t('plans.new')} />}
      footer={<AiButton ai={ai} label={t('plans.draft')} onPress={() => submit(ai.start)} />}
    >
      <NoAiBanner />
      <Column padded>
        <TopicFields form={form} errors={errors} onChange={change} />
        <WeakTopicsField
          weakTopics={form.weakTopics}
          onChange={(needs) =>
            change({ ...needs, topic: form.topic || (needs.weakTopics[0] ?? '') })
          }
        />
      </Column>
    </Screen>
  );
}
