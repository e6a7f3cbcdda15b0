import type { OutlineItem } from '@clicker/core/curriculum/outline';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import type { Errors } from '../../ui/form/errors';
import { Field } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { PickerField } from '../../ui/form/PickerField';
import { Divider } from '../../ui/layout';
import { Spinner } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { Text } from '../../ui/Text';
import { FormulaKeys } from './FormulaKeys';
import { FormulaPreview } from './FormulaPreview';
import { type QuestionForm, withSolution } from './question-form';
import { useFormulaTyping } from './useFormulaTyping';

/** It imports the question bank, which is too large to load while the app starts. */
const TopicSearch = lazy(() => import('./TopicSearch'));

interface Props {
  form: QuestionForm;
  errors: Errors;
  onChange: (form: QuestionForm) => void;
}

export function QuestionDetailFields({ form, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [pickingTopic, setPickingTopic] = useState(false);
  const [opened, setOpened] = useState<OutlineItem[]>([]);
  const { inputOf, typeFormula } = useFormulaTyping(
    [form.solution, form.flashcard.front, form.flashcard.back],
    ([solution = '', front = '', back = '']) =>
      onChange({ ...withSolution(form, solution), flashcard: { front, back } }),
  );

  function change(changes: Partial<QuestionForm>): void {
    setPickingTopic(false);
    setOpened([]);
    onChange({ ...form, ...changes });
  }

  return (
    <>
      <Divider />
      <Text variant="label" color="accent" role="heading">
        {t('form.optional')}
      </Text>
      <PickerField
        label={t('quiz.topic')}
        value={[form.chapterName, form.topicName].filter(Boolean).join(' · ')}
        error={undefined}
        onPress={() => setPickingTopic(true)}
      />
      {pickingTopic && (
        <Picker
          title={t('quiz.topic')}
          onClose={() => setPickingTopic(false)}
          onBack={opened.length > 0 ? () => setOpened(opened.slice(0, -1)) : undefined}
        >
          <Suspense fallback={<Spinner />}>
            <TopicSearch opened={opened} onOpen={setOpened} onPick={change} />
          </Suspense>
        </Picker>
      )}
      <Field label={t('bank.difficulty')}>
        <Chips
          label={t('bank.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`difficulties.${value}`) }))}
          value={form.difficulty}
          onChange={(picked) => change({ difficulty: picked === form.difficulty ? null : picked })}
        />
      </Field>
      <InputField
        kind="paragraph"
        label={t('solution.title')}
        hint={t('quiz.solutionHint')}
        error={errors.solution}
        {...inputOf(0)}
      />
      <FormulaPreview text={form.solution} />
      <InputField
        label={t('quiz.flashcardFront')}
        error={errors['flashcard.front']}
        {...inputOf(1)}
      />
      <FormulaPreview text={form.flashcard.front} />
      <InputField
        label={t('quiz.flashcardBack')}
        error={errors['flashcard.back']}
        {...inputOf(2)}
      />
      <FormulaPreview text={form.flashcard.back} />
      <FormulaKeys onPress={typeFormula} />
      <InputField
        kind="link"
        label={t('quiz.videoLink')}
        value={form.videoLink}
        error={errors.videoLink}
        onChange={(videoLink) => change({ videoLink })}
      />
    </>
  );
}
