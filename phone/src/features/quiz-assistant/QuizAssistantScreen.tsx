import { type Draft, type QuizOrder, quizOrderSchema } from '@clicker/core/ai/quiz-drafts';
import { plainText } from '@clicker/core/bank/formulas';
import { shortened } from '@clicker/core/rows/fields';
import type { TFunction } from 'i18next';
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
import { Review } from '../import/Review';
import { useProfile } from '../settings/useProfile';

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
  const { close } = useDiscardGuard(
    Boolean(job?.result) || form.topic.trim() !== (job?.input.topic ?? ''),
  );

  function finish(): void {
    ai.drop();
    close();
  }

  if (job?.result) {
    const { topic, language } = job.input;
    const { questions } = job.result;
    const warnings = questions.map((draft) => warningAbout(draft, t));
    return (
      <Review
        reading={{ questions: questions.map((draft) => ({ ...draft, language })), skipped: [] }}
        notice={t('assistant.notice', { count: warnings.filter(Boolean).length })}
        warnings={warnings}
        title={shortened(topic)}
        folderId={folderId}
        onStartOver={ai.drop}
        onSaved={finish}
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

function warningAbout(
  { options, correctIndex, secondAnswer }: Draft,
  t: TFunction,
): string | undefined {
  if (secondAnswer === correctIndex) return undefined;
  if (secondAnswer === null) return t('assistant.unclear');
  return t('assistant.disagrees', { option: plainText(options[secondAnswer] ?? '') });
}
