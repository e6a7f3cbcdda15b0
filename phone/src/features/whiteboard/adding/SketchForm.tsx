import { sketchOrderSchema } from '@clicker/core/ai/sketch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InputField } from '../../../ui/form/InputField';
import { useCheckedForm } from '../../../ui/form/useCheckedForm';
import { Column } from '../../../ui/layout';
import { AiButton } from '../../ai/AiButton';
import { NoAiBanner } from '../../ai/NoAiBanner';
import type { AiJob } from '../../ai/useAiJob';

export function SketchForm({ ai }: { ai: AiJob<'sketchShapes'> }): ReactNode {
  const { t, i18n } = useTranslation();
  const { form, errors, change, submit } = useCheckedForm(
    sketchOrderSchema,
    ai.job?.input ?? { prompt: '', language: i18n.language },
  );

  return (
    <>
      <NoAiBanner />
      <Column padded>
        <InputField
          label={t('whiteboard.sketchWhat')}
          placeholder={t('whiteboard.sketchExample')}
          value={form.prompt}
          error={errors.prompt}
          onChange={(prompt) => change({ prompt })}
        />
        <AiButton ai={ai} label={t('whiteboard.sketchIt')} onPress={() => submit(ai.start)} />
      </Column>
    </>
  );
}
