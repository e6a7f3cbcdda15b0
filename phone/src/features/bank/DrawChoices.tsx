import type { Wanted } from '@clicker/content/bank';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../i18n/language-names';
import { Banner } from '../../ui/Banner';
import { Chips } from '../../ui/Chips';
import { Info } from '../../ui/icons';
import { Column, Grow, Row } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';

/** Each count up to ten, and then in fives. */
const COUNTS = Array.from({ length: MAX_QUESTIONS }, (_empty, index) => index + 1).filter(
  (count) => count <= 10 || count % 5 === 0,
);

export type Choices = Omit<Wanted, 'topicIds'>;

interface Props {
  choices: Choices;
  languages: string[];
  /** How many questions fit the choices, where that is known. */
  found?: number;
  onChange: (change: Partial<Choices>) => void;
}

export function DrawChoices({ choices, languages, found = 0, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column padded gap="small">
        <DifficultyChips
          value={choices.difficulty}
          onChange={(difficulty) => onChange({ difficulty })}
        />
        <Row wraps gap="none">
          <Grow>
            <CountStepper value={choices.count} onChange={(count) => onChange({ count })} />
          </Grow>
          <LanguageChips
            languages={languages}
            value={choices.language}
            onChange={(language) => onChange({ language })}
          />
        </Row>
      </Column>
      {found > 0 && found < choices.count && (
        <Banner icon={Info} message={t('bank.onlyFound', { count: found })} />
      )}
    </>
  );
}

interface Control<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function DifficultyChips(control: Control<Choices['difficulty']>): ReactNode {
  const { t } = useTranslation();
  const options = [null, ...DIFFICULTIES].map((value) => ({
    value,
    label: t(`difficulties.${value ?? 'mixed'}`),
  }));
  return <Chips label={t('bank.difficulty')} options={options} {...control} />;
}

export function CountStepper(control: Control<number>): ReactNode {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t('quiz.questionCount', { count: control.value })}
      lessLabel={t('bank.fewer')}
      moreLabel={t('bank.more')}
      steps={COUNTS}
      {...control}
    />
  );
}

/** It is not shown where there is no choice. */
export function LanguageChips({
  languages,
  ...control
}: Control<string> & { languages: string[] }): ReactNode {
  const { t } = useTranslation();
  if (languages.length < 2) return null;
  const options = languages.map((value) => ({ value, label: languageName(value) }));
  return <Chips label={t('bank.language')} options={options} {...control} />;
}
