import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountStore } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { BoardEditor } from './BoardEditor';
import { readItems } from './notes';

export default function BoardScreen({ route }: ScreenProps<'Board'>): ReactNode {
  const { noteId, question } = route.params;
  const store = useAccountStore();
  // Read once: from here on the open board is the truth, and storage follows it.
  const items = useQuery({
    queryKey: ['board', route.key],
    queryFn: () => store.read((db) => readItems(db, noteId)),
    staleTime: 'static',
  });
  if (!items.data) return <LoadingScreen query={items} />;
  return <BoardEditor noteId={noteId} stored={items.data} fromBank={question} />;
}
