import { doubtSchema } from '@clicker/core/ai/tutor';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { useFormDraft } from '../../store/useFormDraft';
import { checked } from '../../ui/form/errors';
import type { AiJob } from '../ai/useAiJob';
import { askTutor, keepReply } from './conversations';
import { type Photo, usePhoto } from './usePhoto';
import { type Talk, useTalk } from './useTalk';

const questionSchema = doubtSchema.pick({ question: true });

interface Options {
  conversationId: string;
  ai: AiJob<'tutorSteps'>;
  /** The solved question that the next message is about. */
  material: string | null;
  language: string;
}

interface Chat {
  text: string;
  error: string | undefined;
  /** Whether leaving would lose words or a photo. */
  isUnsent: boolean;
  photo: Photo;
  talk: Talk;
  /** Of the last turn. A conversation that is opened again shows them all. */
  stepsShown: number;
  showNextStep: () => void;
  type: (text: string) => void;
  send: () => void;
  forgetProblems: () => void;
  /** For when the pupil leaves, and gives up what is unsent. */
  discard: () => void;
}

/** What the pupil is writing or saying. It stays as it is until its reply has been stored. */
export function useChat({ conversationId, ai: { job }, material, language }: Options): Chat {
  const { t } = useTranslation();
  const [lastAsked] = useState(job?.input.question ?? '');
  const draft = useFormDraft<{ text: string }>('tutor', conversationId);
  const text = draft.value?.text ?? lastAsked;
  const [error, setError] = useState<string>();
  const [stepsShown, setStepsShown] = useState(Infinity);
  const photo = usePhoto(job?.input.photo);
  const talk = useTalk(language, {
    typed: text,
    onWords: type,
    onHeard: (words) => ask(words, true),
    onStep: setStepsShown,
  });
  const asking = useWrite(askTutor);
  const { mutate: keep, isError: cannotKeep } = useWrite(keepReply, (turn) => {
    if (!turn) return;
    // The pupil may have begun another question while a full disk held this reply back.
    if (['', turn.question].includes(text.trim())) {
      type('');
      photo.remove();
    }
    setStepsShown(1);
    void talk.speak(turn);
  });

  const finishedId = job?.result ? job.id : null;
  useEffect(() => {
    if (finishedId) keep(conversationId);
  }, [finishedId, keep, conversationId]);

  const { end: endTalk } = talk;
  const hasFailed = Boolean(job?.problem) || asking.isError || cannotKeep || error !== undefined;
  useEffect(() => {
    if (hasFailed) endTalk();
  }, [hasFailed, endTalk]);

  function forgetProblems(): void {
    photo.forgetProblem();
    talk.forgetProblem();
  }

  function type(typed: string): void {
    draft.set({ text: typed });
    setError(undefined);
    forgetProblems();
  }

  function ask(words: string, audio: boolean): void {
    const needsNoWords = material !== null || photo.base64 !== null;
    const question = words.trim() === '' && needsNoWords ? t('tutor.explainThis') : words;
    const { data, errors } = checked(questionSchema, { question }, t);
    setError(errors.question);
    if (!data) return;
    asking.mutate({
      conversationId,
      message: { ...data, material, photo: photo.base64, audio, language },
    });
  }

  function send(): void {
    talk.end();
    // A full disk has kept the reply from being stored, and it need not be asked for again.
    if (finishedId) keep(conversationId);
    else ask(text, false);
  }

  const hasNewText = !['', job?.input.question].includes(text.trim());
  const hasNewPhoto = ![null, job?.input.photo].includes(photo.base64);
  return {
    text,
    error,
    isUnsent: hasNewText || hasNewPhoto,
    photo,
    talk,
    stepsShown,
    showNextStep: () => setStepsShown(stepsShown + 1),
    type,
    send,
    forgetProblems,
    discard: draft.discard,
  };
}
