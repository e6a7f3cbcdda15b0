import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Volume2 } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { useVoice } from '../reading-aloud/useVoice';

interface Props {
  steps: string[];
  language: string | null | undefined;
}

/** A solution's steps, which can be played: each then appears as it is read aloud. */
export function Steps({ steps, language }: Props): ReactNode {
  const { t } = useTranslation();
  const voice = useVoice();
  const [playing, setPlaying] = useState<number | null>(null);

  function stop(): void {
    voice.stop();
    setPlaying(null);
  }

  /** Without a voice it waits at the step, for "Next step". */
  async function playFrom(index: number): Promise<void> {
    const step = steps[index];
    if (step === undefined) {
      stop();
      return;
    }
    setPlaying(index);
    if (await voice.say(step, language)) await playFrom(index + 1);
  }

  return (
    <>
      {steps.slice(0, playing === null ? undefined : playing + 1).map((step, index) => (
        <Row key={index} gap="medium">
          <NumberBadge number={index + 1} />
          <RichText variant={index === playing ? 'strong' : 'body'}>{step}</RichText>
        </Row>
      ))}
      {playing === null ? (
        <Button
          kind="plain"
          icon={Volume2}
          label={t('solution.playSteps')}
          onPress={() => void playFrom(0)}
        />
      ) : (
        <Row wraps>
          <Grow>
            <Button kind="plain" label={t('solution.showAll')} onPress={stop} />
          </Grow>
          <Grow>
            <Button
              kind="tonal"
              label={t('solution.nextStep')}
              onPress={() => void playFrom(playing + 1)}
            />
          </Grow>
        </Row>
      )}
    </>
  );
}
