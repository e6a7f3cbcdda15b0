import type { AskedQuestion } from '@clicker/core/rows/question';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccountStore } from '../../store/hooks';
import { type Draw, drawToAsk } from './draw';

const ROUND_LENGTH = 10;

interface Rounds {
  id: string;
  questions: UseQueryResult<AskedQuestion[]>;
  beginAnother: () => void;
}

/** One round of questions after another. */
export function useRounds(draw: Omit<Draw, 'count'>): Rounds {
  const store = useAccountStore();
  const [id, setId] = useState(store.newId);
  const questions = useQuery({
    queryKey: ['round', id],
    queryFn: () => drawToAsk(store, { ...draw, count: ROUND_LENGTH }),
    // A sync must not change the questions on the screen.
    staleTime: 'static',
  });
  return { id, questions, beginAnother: () => setId(store.newId()) };
}
