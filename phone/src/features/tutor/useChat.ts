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
  /** The solved question that it was opened from. */
  openedOn: string | null;
  isNew: boolean;
  language: string;
}

interface Unsent {
  text: string;
  photo: string | null;
  /** The solved question that it is about. */
  material: string | null;
}

interface Chat extends Pick<Unsent, 'text' | 'material'> {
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
export function useChat({ conversationId, ai: { job }, openedOn, isNew, language }: Options): Chat {
  const { t } = useTranslation();
  const [lastAsked] = useState<Unsent>({
    text: job?.input.question ?? '',
    photo: job?.input.photo ?? null,
    material: openedOn,
  });
  const draft = useFormDraft<Unsent>('tutor', conversationId);
  const unsent = draft.value ?? lastAsked;
  const { text } = unsent;
  const material = isNew ? unsent.material : null;
  const [error, setError] = useState<string>();
  const [stepsShown, setStepsShown] = useState(Infinity);
  const photo = usePhoto(unsent.photo, (base64) => draft.set({ ...unsent, photo: base64 }));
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
      draft.set({ text: '', photo: null, material: null });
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
    draft.set({ ...unsent, text: typed });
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
    material,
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
