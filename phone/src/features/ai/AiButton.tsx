import type { AiTask } from '@clicker/core/ai/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sparkles } from '../../ui/icons';
import { AiProblem } from './AiProblem';
import { AiWait } from './AiWait';
import type { AiJob } from './useAiJob';

interface Props {
  ai: Pick<AiJob<AiTask>, 'job' | 'wait' | 'drop'>;
  label: string;
  kind?: 'main' | 'tonal';
  onPress: () => void;
}

/** Starts a job, gives way to its progress, and becomes "Try again" if it fails. */
export function AiButton({ ai: { job, wait, drop }, label, kind, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (wait) return <AiWait wait={wait} onCancel={drop} />;
  return (
    <>
      <AiProblem job={job} />
      <Button
        kind={kind}
        icon={Sparkles}
        label={job?.problem ? t('common.tryAgain') : label}
        onPress={onPress}
      />
    </>
  );
}
