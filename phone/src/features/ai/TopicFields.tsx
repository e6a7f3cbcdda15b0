import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Errors } from '../../ui/form/errors';
import { InputField } from '../../ui/form/InputField';
import { GradePicker } from '../classes/GradeField';
import { LanguageField } from '../editor/LanguageField';

export interface TopicForm {
  topic: string;
  grade?: number;
  language: string;
}

interface Props {
  form: TopicForm;
  errors: Errors;
  onChange: (changes: Partial<TopicForm>) => void;
}

/** What both a quiz and a lesson plan are ordered with. */
export function TopicFields({ form, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <InputField
        label={t('assign.topic')}
        placeholder={t('ai.topicExample')}
        value={form.topic}
        error={errors.topic}
        onChange={(topic) => onChange({ topic })}
      />
      <GradePicker
        value={form.grade}
        error={errors.grade}
        onChange={(grade) => onChange({ grade })}
      />
      <LanguageField value={form.language} onChange={(language) => onChange({ language })} />
    </>
  );
}
