import { buttonOf } from '@clicker/core/live/choice';
import { effectOf } from '@clicker/core/results/corrections';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Field } from '../../ui/form/Field';
import { Column, Fill, Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { accuracyText } from '../results/percent-text';
import { correctionOf, readOriginal, type Review, saveCorrection } from './review';

interface Props {
  review: Review;
  asked: AskedQuestion;
  onClose: () => void;
}

export function CorrectionForm({ review, asked, onClose }: Props): ReactNode {
  const { activity, asAsked, corrections } = review;
  const { t } = useTranslation();
  const { now } = useDevice();
  const presentKey = activity.questions.find(({ id }) => id === asked.id)?.correctIndex ?? null;
  const [key, setKey] = useState(presentKey);
  const [fixesQuiz, setFixesQuiz] = useState(true);
  const original = useRead(readOriginal, asked).data ?? null;

  const correction = correctionOf(asAsked, asked, key, now());
  const { before, after, raised, lowered } = effectOf(correction, asAsked, corrections);
  const canFixQuiz = original !== null && ![null, presentKey, original.correctIndex].includes(key);
  const save = useWrite(
    (store) => saveCorrection(store, correction, canFixQuiz && fixesQuiz ? original : null),
    onClose,
  );
  const letters = asked.options.map((_option, value) => ({ value, label: buttonOf(value) }));
  const isLastQuestion = presentKey !== null && activity.questions.length === 1;
  const options = isLastQuestion
    ? letters
    : [...letters, { value: null, label: t('correction.drop') }];

  return (
    <Picker title={t('correction.open')} scrolls onClose={onClose}>
      <Column padded>
        <Field
          label={t('correction.key')}
          hint={t('correction.askedWith', { letter: buttonOf(asked.correctIndex ?? 0) })}
        >
          <Chips<number | null>
            label={t('correction.key')}
            options={options}
            value={key}
            onChange={setKey}
          />
        </Field>
        {key !== null && (
          <Row>
            <ChoiceMark button={buttonOf(key)} />
            <Fill>
              <RichText variant="strong">{asked.options[key] ?? ''}</RichText>
            </Fill>
          </Row>
        )}
        {key !== presentKey && (
          <Card title={t('assign.preview')}>
            <Text>
              {t('correction.accuracy', {
                before: accuracyText(before, t),
                after: accuracyText(after, t),
              })}
            </Text>
            <Text>{t('correction.scores', { raised, lowered })}</Text>
          </Card>
        )}
      </Column>
      {canFixQuiz && (
        <SwitchRow
          title={t('correction.fixQuiz')}
          detail={t('correction.fixQuizDetail')}
          on={fixesQuiz}
          onChange={setFixesQuiz}
        />
      )}
      <Column padded>
        <Button
          label={t('correction.apply')}
          disabled={key === presentKey}
          busy={save.isPending}
          onPress={save.mutate}
        />
        <Text variant="caption" color="quietText">
          {t('correction.note')}
        </Text>
      </Column>
    </Picker>
  );
}
