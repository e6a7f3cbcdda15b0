import { sketchOrderSchema } from '@clicker/core/ai/sketch';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checked } from '../../../ui/form/errors';
import { InputField } from '../../../ui/form/InputField';
import { Column } from '../../../ui/layout';
import { AiButton } from '../../ai/AiButton';
import { NoAiBanner } from '../../ai/NoAiBanner';
import type { AiJob } from '../../ai/useAiJob';

interface Props {
  ai: AiJob<'sketchShapes'>;
  prompt: string;
  onChange: (prompt: string) => void;
}

export function SketchForm({ ai, prompt, onChange }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const [error, setError] = useState<string>();

  function submit(): void {
    const { data, errors } = checked(sketchOrderSchema, { prompt, language: i18n.language }, t);
    setError(errors.prompt);
    if (data) ai.start(data);
  }

  return (
    <>
      <NoAiBanner />
      <Column padded>
        <InputField
          label={t('whiteboard.sketchWhat')}
          placeholder={t('whiteboard.sketchExample')}
          value={prompt}
          error={error}
          onChange={onChange}
        />
        <AiButton ai={ai} label={t('whiteboard.sketchIt')} onPress={submit} />
      </Column>
    </>
  );
}
