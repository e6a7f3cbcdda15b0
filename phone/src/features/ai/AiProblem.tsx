import { AI_FAILURES, type AiFailure, MAX_DAILY_AI_REQUESTS } from '@clicker/core/api/ai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../device/useToday';
import { FieldError } from '../../ui/form/Field';
import type { Job } from './jobs';

export function AiProblem({ job }: { job: Job | null | undefined }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (!job?.problem) return null;

  const { problem } = job;
  if (problem === 'tooManyAttempts') {
    // Yesterday's limit says nothing about today.
    if (job.createdAt < today) return null;
    return <FieldError message={t('ai.dailyLimit', { limit: MAX_DAILY_AI_REQUESTS })} />;
  }
  return (
    <FieldError
      message={isFailure(problem) ? t(`ai.failures.${problem}`) : t(`server.${problem}`)}
    />
  );
}

function isFailure(problem: string): problem is AiFailure {
  return AI_FAILURES.some((failure) => failure === problem);
}
