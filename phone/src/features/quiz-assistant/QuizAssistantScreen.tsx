import { type QuizOrder, quizOrderSchema } from '@clicker/core/ai/quiz-drafts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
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
import { CountStepper } from '../bank/DrawChoices';
import { useProfile } from '../settings/useProfile';
import { DraftsReview } from './DraftsReview';

const USUAL_COUNT = 5;

export function QuizAssistantScreen({ route }: ScreenProps<'QuizAssistant'>): ReactNode {
  const ai = useAiJob('quizDrafts');
  if (ai.job === undefined) return <LoadingScreen query={ai.query} />;
  return <Assistant ai={ai} folderId={route.params.folderId ?? null} />;
}

function Assistant({
  ai,
  folderId,
}: {
  ai: AiJob<'quizDrafts'>;
  folderId: string | null;
}): ReactNode {
  const { job } = ai;
  const { t, i18n } = useTranslation();
  const board = useProfile().data?.school?.board ?? null;
  const { form, errors, change, submit } = useCheckedForm<
    TopicForm & { count: number },
    Omit<QuizOrder, 'board'>
  >(
    quizOrderSchema.omit({ board: true }),
    job?.input ?? { topic: '', language: i18n.language, count: USUAL_COUNT },
  );
  useDiscardGuard(!job?.result && form.topic.trim() !== (job?.input.topic ?? ''));

  if (job?.result) {
    return (
      <DraftsReview
        jobId={job.id}
        order={job.input}
        drafts={job.result.questions}
        folderId={folderId}
        onDrop={ai.drop}
      />
    );
  }
  return (
    <Screen
      top={<BackBar title={t('assistant.title')} />}
      footer={
        <AiButton
          ai={ai}
          label={t('assistant.draft')}
          onPress={() => submit((order) => ai.start({ ...order, board }))}
        />
      }
    >
      <NoAiBanner />
      <Column padded>
        <TopicFields form={form} errors={errors} onChange={change} />
        <CountStepper value={form.count} onChange={(count) => change({ count })} />
      </Column>
    </Screen>
  );
}
