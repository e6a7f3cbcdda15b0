import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Errors } from '../../ui/form/errors';
import { InputField } from '../../ui/form/InputField';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { LanguageField } from './LanguageField';
import { EMPTY_EXAM, type QuizForm } from './quiz-form';

interface Props {
  form: QuizForm;
  errors: Errors;
  onChange: (form: QuizForm) => void;
}

export function QuizSettings({ form, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { exam } = form;
  const [lastExam, setLastExam] = useState(EMPTY_EXAM);

  function switchExam(on: boolean): void {
    if (exam) setLastExam(exam);
    onChange({ ...form, exam: on ? lastExam : null });
  }

  return (
    <>
      <SwitchRow
        title={t('exam.title')}
        detail={t('exam.detail')}
        on={exam !== null}
        onChange={switchExam}
      />
      <Column padded gap="medium">
        {exam && (
          <>
            <InputField
              kind="number"
              label={t('exam.duration')}
              value={exam.durationMin}
              error={errors['exam.durationMin']}
              onChange={(durationMin) => onChange({ ...form, exam: { ...exam, durationMin } })}
            />
            <InputField
              kind="number"
              label={t('exam.marks')}
              value={exam.marks}
              error={errors['exam.marks']}
              onChange={(marks) => onChange({ ...form, exam: { ...exam, marks } })}
            />
          </>
        )}
        <LanguageField
          value={form.language}
          onChange={(language) => onChange({ ...form, language })}
        />
      </Column>
    </>
  );
}
