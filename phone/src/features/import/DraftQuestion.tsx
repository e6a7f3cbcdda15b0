import { buttonOf } from '@clicker/core/live/choice';
import { choicesOf } from '@clicker/core/results/marking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { useConfirm } from '../../ui/Confirm';
import { checked } from '../../ui/form/errors';
import { FieldError } from '../../ui/form/Field';
import { Pencil, Trash } from '../../ui/icons';
import { Column, Divider, Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import {
  finishedQuestionSchema,
  type QuestionForm,
  withoutEmptyEnd,
} from '../editor/question-form';
import { QuestionFields } from '../editor/QuestionFields';
import { ChoiceBars } from '../questions/ChoiceBars';
import { Stem } from '../questions/Stem';
import { SolutionButton } from '../solutions/SolutionButton';

interface Props {
  number: number;
  form: QuestionForm;
  warning: string | undefined;
  onChange: (form: QuestionForm) => void;
  onRemove: () => void;
}

export function DraftQuestion({ number, form, warning, onChange, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [editing, setEditing] = useState(false);
  const { data, errors } = checked(finishedQuestionSchema, form, t);
  const question = { ...form, options: withoutEmptyEnd(form.options) };
  const choices = choicesOf(question, { showIdk: false });

  function confirmRemoval(): void {
    confirm({
      title: t('quiz.removeQuestionTitle', { number }),
      message: t('import.removeMessage'),
      confirmLabel: t('import.removeConfirm'),
      onConfirm: onRemove,
    });
  }

  return (
    <>
      <Divider />
      <Column padded gap="tiny">
        <Stem question={question} number={number} />
        <ChoiceBars question={question} choices={choices} counts={null} keyShown size="summary" />
        <FieldError message={warning} />
        {!data && (
          <FieldError
            message={form.correctIndex === null ? t('import.needsKey') : t('import.needsEditing')}
          />
        )}
        {form.correctIndex === null && (
          <Chips
            label={t('import.needsKey')}
            options={choices.map((value) => ({ value, label: buttonOf(value) }))}
            value={undefined}
            onChange={(correctIndex) => onChange({ ...form, correctIndex })}
          />
        )}
        <Row wraps gap="none">
          <Button
            kind="plain"
            icon={Pencil}
            label={t('common.edit')}
            spokenLabel={t('import.edit', { number })}
            onPress={() => setEditing(true)}
          />
          <Button
            kind="plain"
            icon={Trash}
            label={t('common.remove')}
            spokenLabel={t('import.remove', { number })}
            onPress={confirmRemoval}
          />
          {data && <SolutionButton question={data} />}
        </Row>
      </Column>
      {editing && (
        <Picker title={t('import.edit', { number })} scrolls onClose={() => setEditing(false)}>
          <Column padded gap="medium">
            <QuestionFields number={number} form={form} errors={errors} onChange={onChange} />
            <Button label={t('common.done')} onPress={() => setEditing(false)} />
          </Column>
        </Picker>
      )}
    </>
  );
}
