import type { AskedQuestion } from '@clicker/core/rows/question';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccountStore } from '../../store/hooks';
import { type Draw, drawToAsk } from './draw';

const ROUND_LENGTH = 10;
const REMEMBERED_QUESTIONS = 3 * ROUND_LENGTH;

interface Rounds {
  id: string;
  questions: UseQueryResult<AskedQuestion[]>;
  beginAnother: () => void;
}

/** One round of questions after another, each with as few of the last rounds' as it can. */
export function useRounds(draw: Omit<Draw, 'count' | 'seenIds'>): Rounds {
  const store = useAccountStore();
  const [id, setId] = useState(store.newId);
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const questions = useQuery({
    queryKey: ['round', id],
    queryFn: () => drawToAsk(store, { ...draw, count: ROUND_LENGTH, seenIds }),
    // A sync must not change the questions on the screen.
    staleTime: 'static',
  });

  function beginAnother(): void {
    const asked = questions.data?.flatMap(({ bankId }) => bankId ?? []) ?? [];
    setSeenIds([...seenIds, ...asked].slice(-REMEMBERED_QUESTIONS));
    setId(store.newId());
  }

  return { id, questions, beginAnother };
}
