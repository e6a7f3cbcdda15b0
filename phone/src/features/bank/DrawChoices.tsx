import type { Wanted } from '@clicker/content/bank';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../i18n/language-names';
import { Banner } from '../../ui/Banner';
import { Chips } from '../../ui/Chips';
import { IconButton } from '../../ui/IconButton';
import { Info, Minus, Plus } from '../../ui/icons';
import { Column, Grow, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Each count up to ten, and then in fives. */
const COUNTS = Array.from({ length: MAX_QUESTIONS }, (_empty, index) => index + 1).filter(
  (count) => count <= 10 || count % 5 === 0,
);

export type Choices = Omit<Wanted, 'topicIds'>;

interface Props {
  choices: Choices;
  languages: string[];
  /** How many questions fit the choices. */
  found: number;
  onChange: (change: Partial<Choices>) => void;
}

export function DrawChoices({ choices, languages, found, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { count } = choices;

  return (
    <>
      <Column padded gap="small">
        <Chips
          label={t('bank.difficulty')}
          options={[null, ...DIFFICULTIES].map((value) => ({
            value,
            label: t(`difficulties.${value ?? 'mixed'}`),
          }))}
          value={choices.difficulty}
          onChange={(difficulty) => onChange({ difficulty })}
        />
        <Row wraps gap="none">
          <Grow>
            <Row gap="none">
              <IconButton
                icon={Minus}
                label={t('bank.fewer')}
                onPress={() =>
                  onChange({ count: COUNTS.findLast((each) => each < count) ?? count })
                }
              />
              <Text variant="label">{t('quiz.questionCount', { count })}</Text>
              <IconButton
                icon={Plus}
                label={t('bank.more')}
                onPress={() => onChange({ count: COUNTS.find((each) => each > count) ?? count })}
              />
            </Row>
          </Grow>
          {languages.length > 1 && (
            <Chips
              label={t('bank.language')}
              options={languages.map((value) => ({ value, label: languageName(value) }))}
              value={choices.language}
              onChange={(language) => onChange({ language })}
            />
          )}
        </Row>
      </Column>
      {found > 0 && found < count && (
        <Banner icon={Info} message={t('bank.onlyFound', { count: found })} />
      )}
    </>
  );
}
