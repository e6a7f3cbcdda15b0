import { boardText } from '@clicker/core/rows/note';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../ui/Button';
import { checked } from '../../../ui/form/errors';
import { InputField } from '../../../ui/form/InputField';
import { Column } from '../../../ui/layout';

const textFormSchema = z.object({ text: boardText });

interface Props {
  text: string;
  onChange: (text: string) => void;
  onDone: (text: string) => void;
}

export function TextForm({ text, onChange, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const [triedEmpty, setTriedEmpty] = useState(false);
  const { data, errors } = checked(textFormSchema, { text }, t);
  const error = triedEmpty || text.trim() !== '' ? errors.text : undefined;

  function submit(): void {
    if (data) onDone(data.text);
    else setTriedEmpty(true);
  }

  return (
    <Column padded>
      <InputField
        kind="paragraph"
        autoFocus
        label={t('whiteboard.words')}
        value={text}
        error={error}
        onChange={onChange}
      />
      <Button label={t('whiteboard.put')} onPress={submit} />
    </Column>
  );
}
