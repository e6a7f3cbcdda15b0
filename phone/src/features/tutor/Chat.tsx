import type { TutorTurn } from '@clicker/core/rows/tutor-turn';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { useConfirm } from '../../ui/Confirm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { IconButton } from '../../ui/IconButton';
import { HeartHandshake, Trash } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { AiProblem } from '../ai/AiProblem';
import { AiWait } from '../ai/AiWait';
import { NoAiBanner } from '../ai/NoAiBanner';
import type { AiJob } from '../ai/useAiJob';
import { LanguageField } from '../editor/LanguageField';
import { Asked } from './Asked';
import { Composer } from './Composer';
import { deleteConversation } from './conversations';
import { InputProblems } from './InputProblems';
import { Reply } from './Reply';
import { TalkBar } from './TalkBar';
import { useChat } from './useChat';

interface Props {
  conversationId: string;
  ai: AiJob<'tutorSteps'>;
  turns: TutorTurn[];
  /** The solved question that it was opened from. */
  openedOn: string | null;
  /** A language. */
  openedIn: string;
}

export function Chat({ conversationId, ai, turns, openedOn, openedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [language, setLanguage] = useState(openedIn);
  const isNew = turns.length === 0;
  const chat = useChat({ conversationId, ai, openedOn, isNew, language });
  const { close } = useDiscardGuard(chat.isUnsent, { onLeave: chat.discard });
  const remove = useWrite(deleteConversation, close);

  function cancel(): void {
    chat.talk.end();
    ai.drop();
  }

  function confirmDeletion(): void {
    chat.talk.end();
    confirm({
      title: t('tutor.deleteTitle'),
      message: t('tutor.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        ai.drop();
        chat.discard();
        remove.mutate(conversationId);
      },
    });
  }

  function footer(): ReactNode {
    if (ai.wait) return <AiWait wait={ai.wait} onCancel={cancel} />;
    if (['listening', 'speaking'].includes(chat.talk.phase))
      return <TalkBar talk={chat.talk} words={chat.text} />;
    return (
      <Composer
        {...chat}
        sendLabel={ai.job?.problem ? t('common.tryAgain') : t('tutor.send')}
        onChange={chat.type}
        onSend={chat.send}
      />
    );
  }

  return (
    <Screen
      top={
        <BackBar title={t('tutor.title')} detail={t('tutor.isAi')}>
          {(!isNew || ai.job) && (
            <IconButton icon={Trash} label={t('tutor.delete')} onPress={confirmDeletion} />
          )}
        </BackBar>
      }
      keepsEndInSight
      footer={footer()}
    >
      <NoAiBanner />
      <Column padded>
        {isNew && !ai.wait && (
          <>
            <Text color="quietText">{t('tutor.welcome')}</Text>
            <LanguageField value={language} onChange={setLanguage} />
          </>
        )}
        {turns.map((turn) => (
          <Fragment key={turn.id}>
            <Asked {...turn} />
            <Reply
              turn={turn}
              stepsShown={turn === turns.at(-1) ? chat.stepsShown : Infinity}
              hasControls={chat.talk.phase === 'off'}
              onNextStep={chat.showNextStep}
            />
          </Fragment>
        ))}
        <Asked material={chat.material} question={ai.wait && ai.job?.input.question} />
        <AiProblem job={ai.job} />
        <InputProblems photo={chat.photo} talk={chat.talk} onFixing={chat.forgetProblems} />
      </Column>
      {/* A provider's own filter may turn away the very child who needs this. */}
      {ai.job?.problem === 'refused' && (
        <Banner icon={HeartHandshake} message={t('tutor.trustedAdult')} />
      )}
    </Screen>
  );
}
