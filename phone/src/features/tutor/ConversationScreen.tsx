import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { LoadingScreen } from '../../ui/Loading';
import { BackBar } from '../../ui/TopBar';
import { useAiJob } from '../ai/useAiJob';
import { Chat } from './Chat';
import { ClosedDuringTests } from './ClosedDuringTests';
import { readTurns, readTutorLanguage } from './conversations';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ClosedDuringTests top={<BackBar title={t('tutor.title')} />}>
      <Conversation {...route.params} />
    </ClosedDuringTests>
  );
}

function Conversation({ conversationId, material, language }: Routes['Conversation']): ReactNode {
  const { i18n } = useTranslation();
  const ai = useAiJob('tutorSteps', conversationId);
  const turns = useRead(readTurns, conversationId);
  const lastLanguage = useRead(readTutorLanguage);
  if (ai.job === undefined) return <LoadingScreen query={ai.query} />;
  if (lastLanguage.data === undefined) return <LoadingScreen query={lastLanguage} />;
  if (!turns.data) return <LoadingScreen query={turns} />;

  const last = ai.job?.input ?? turns.data.at(-1);
  return (
    <Chat
      conversationId={conversationId}
      ai={ai}
      turns={turns.data}
      openedOn={material ?? ai.job?.input.material ?? null}
      openedIn={last?.language ?? lastLanguage.data ?? language ?? i18n.language}
    />
  );
}
