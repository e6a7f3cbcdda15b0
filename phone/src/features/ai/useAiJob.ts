import type { AiInputs, AiTask } from '@clicker/core/ai/tasks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRead, useWrite } from '../../store/hooks';
import { useAccount } from '../accounts/useAccounts';
import { followJob, removeFromServer, type Wait } from './follow-job';
import { dropJob, isUnderWay, type Job, readJob, startJob } from './jobs';

export interface AiJob<Task extends AiTask> {
  query: UseQueryResult;
  /** Undefined until it has been read, and null when the slot is empty. */
  job: Job<Task> | null | undefined;
  /** Null unless the job is under way. */
  wait: Wait | null;
  start: (input: AiInputs[Task], names?: string[]) => void;
  /** Cancels the job, or throws its outcome away. */
  drop: () => void;
}

/** The job outlives the screen and the app. It is taken up again when its screen next opens. */
export function useAiJob<Task extends AiTask>(task: Task, slot: string = task): AiJob<Task> {
  const account = useAccount();
  const query = useRead(readJob<Task>, slot);
  const start = useWrite(startJob);
  const drop = useWrite(dropJob);
  const [wait, setWait] = useState<Wait>({ state: 'sending' });
  // A dropped job goes at once, also when a full disk keeps it in the store.
  const [droppedStamp, setDroppedStamp] = useState<number | null>(null);
  const job = query.data?.createdAt === droppedStamp ? null : query.data;
  const followedId = isUnderWay(job) ? job?.id : undefined;

  useEffect(() => {
    if (!followedId) return undefined;
    const following = new AbortController();
    void followJob(account, slot, setWait, following.signal);
    return () => following.abort();
  }, [account, slot, followedId]);

  return {
    query,
    job,
    wait: followedId ? wait : null,
    start: (input, names) => start.mutate({ slot, task, input, names }),
    drop() {
      if (job) setDroppedStamp(job.createdAt);
      drop.mutate(slot);
      if (followedId) void removeFromServer(account, followedId);
    },
  };
}
