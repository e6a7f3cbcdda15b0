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
import type { QuestionForm } from './question-form';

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
  const { flashcard } = form;

  function change(changes: Partial<QuestionForm>): void {
    setPickingTopic(false);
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
        <Picker title={t('quiz.topic')} onClose={() => setPickingTopic(false)}>
          <Suspense fallback={<Spinner />}>
            <TopicSearch onPick={change} />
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
        value={form.solution}
        error={errors.solution}
        onChange={(solution) => change({ solution })}
      />
      <InputField
        label={t('quiz.flashcardFront')}
        value={flashcard.front}
        error={errors['flashcard.front']}
        onChange={(front) => change({ flashcard: { ...flashcard, front } })}
      />
      <InputField
        label={t('quiz.flashcardBack')}
        value={flashcard.back}
        error={errors['flashcard.back']}
        onChange={(back) => change({ flashcard: { ...flashcard, back } })}
      />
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
