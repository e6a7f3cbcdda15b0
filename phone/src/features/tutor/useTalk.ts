import type { TutorTurn } from '@clicker/core/rows/tutor-turn';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useOnLeavingApp } from '../../device/useOnLeavingApp';
import { useVoice } from '../reading-aloud/useVoice';

export interface Talk {
  phase: 'off' | 'listening' | 'waiting' | 'speaking';
  /** Why the last try at listening gave no words. */
  problem: 'denied' | 'blocked' | 'silence' | 'unavailable' | null;
  /** Begins a voice conversation, or cuts the tutor short in one. */
  listen: () => Promise<void>;
  /** In a voice conversation, reads a reply aloud and then listens again. */
  speak: (reply: Pick<TutorTurn, 'kind' | 'steps'>) => Promise<void>;
  end: () => void;
  forgetProblem: () => void;
}

interface Listeners {
  /** What the pupil has typed. Their spoken words are added to it. */
  typed: string;
  onWords: (questionSoFar: string) => void;
  onHeard: (question: string) => void;
  /** Counted from 1, as each step is about to be read. */
  onStep: (number: number) => void;
}

/** A voice conversation: the pupil and the tutor speak in turns until the pupil is silent. */
export function useTalk(language: string, listeners: Listeners): Talk {
  const { listening, speech, display } = useDevice();
  const { t } = useTranslation();
  const { say, stop } = useVoice();
  const [phase, setPhase] = useState<Talk['phase']>('off');
  const [problem, setProblem] = useState<Talk['problem']>(null);
  const turn = useRef<AbortController | null>(null);
  const isOn = phase !== 'off';

  // A turn outlasts the render that began it.
  const latest = useRef(listeners);
  useEffect(() => {
    latest.current = listeners;
  });

  const end = useCallback(() => {
    turn.current?.abort();
    stop();
    setPhase('off');
  }, [stop]);

  useOnLeavingApp(end);
  useFocusEffect(useCallback(() => end, [end]));
  useEffect(() => (isOn ? display.keepAwake() : undefined), [isOn, display]);

  function begin(next: Talk['phase']): AbortSignal {
    end();
    // A reply that is being read aloud would be heard as the pupil's words.
    speech.stop();
    turn.current = new AbortController();
    setPhase(next);
    setProblem(null);
    return turn.current.signal;
  }

  async function listen(): Promise<void> {
    // First, because Android takes its own permission dialog for leaving the app.
    const permission = await listening.requestPermission();
    if (permission !== 'granted') {
      end();
      setProblem(permission);
      return;
    }

    const signal = begin('listening');
    const { typed } = latest.current;
    const withTyped = (words: string): string => `${typed} ${words}`.trim();
    const heard = await listening.listen(
      language,
      (words) => latest.current.onWords(withTyped(words)),
      signal,
    );
    if (signal.aborted) return;
    setPhase(heard.outcome === 'heard' ? 'waiting' : 'off');
    if (heard.outcome === 'heard') latest.current.onHeard(withTyped(heard.text));
    else setProblem(heard.outcome);
  }

  async function speak({ kind, steps }: Pick<TutorTurn, 'kind' | 'steps'>): Promise<void> {
    if (phase !== 'waiting') return;
    const signal = begin('speaking');
    for (const [index, step] of steps.entries()) {
      latest.current.onStep(index + 1);
      const wasRead = await say(step, language);
      if (signal.aborted) return;
      if (!wasRead) {
        end();
        return;
      }
    }
    if (kind === 'schoolwork') return listen();

    await say(t(kind === 'distress' ? 'tutor.trustedAdult' : 'tutor.offTopic'));
    if (!signal.aborted) end();
  }

  return { phase, problem, listen, speak, end, forgetProblem: () => setProblem(null) };
}
