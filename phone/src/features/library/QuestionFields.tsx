import { hasFormula } from '@clicker/core/bank/formulas';
import { buttonOf } from '@clicker/core/live/choice';
import type { Figure } from '@clicker/core/rows/figure';
import { MAX_OPTIONS, MIN_OPTIONS } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { FigureView } from '../../ui/FigureView';
import { Field, FieldError } from '../../ui/form/Field';
import { Input } from '../../ui/form/Input';
import { TextField } from '../../ui/form/TextField';
import { Icon } from '../../ui/Icon';
import { Circle, CircleCheck } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Touchable } from '../../ui/Touchable';
import type { QuizContent, QuizForm } from './quiz-form';

const OPTION_INDEXES = Array.from({ length: MAX_OPTIONS }, (_empty, index) => index);

interface Props {
  control: Control<QuizForm, unknown, QuizContent>;
  index: number;
}

export function QuestionFields({
  control,
  index,
  figure,
}: Props & { figure: Figure | null }): ReactNode {
  const { t } = useTranslation();
  const stem = useWatch({ control, name: `questions.${index}.stem` });
  const key = useController({ control, name: `questions.${index}.correctIndex` });

  return (
    <>
      <TextField
        control={control}
        name={`questions.${index}.stem`}
        kind="paragraph"
        label={t('quiz.question', { number: index + 1 })}
      />
      <FormulaPreview text={stem} />
      <FigureView figure={figure} />
      <Field label={t('quiz.options')}>
        {key.fieldState.invalid && <FieldError message={t('quiz.keyMissing')} />}
        <Column gap="small">
          {OPTION_INDEXES.map((option) => (
            <OptionField
              key={option}
              control={control}
              index={index}
              option={option}
              isKey={key.field.value === option}
              onMakeKey={() => key.field.onChange(option)}
            />
          ))}
        </Column>
      </Field>
    </>
  );
}

interface OptionProps extends Props {
  option: number;
  isKey: boolean;
  onMakeKey: () => void;
}

function OptionField({ control, index, option, isKey, onMakeKey }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const letter = buttonOf(option);

  return (
    <Controller
      control={control}
      name={`questions.${index}.options.${option}`}
      rules={{ deps: `questions.${index}.correctIndex` }}
      render={({ field, fieldState }) => (
        <>
          <Row>
            <ChoiceMark button={letter} size={36} />
            <Fill>
              <Input
                ref={field.ref}
                kind="phrase"
                label={t('quiz.option', { letter })}
                placeholder={option < MIN_OPTIONS ? undefined : t('form.optional')}
                value={field.value}
                onChange={field.onChange}
                invalid={fieldState.invalid}
              />
            </Fill>
            <Touchable
              role="radio"
              on={isKey}
              label={t('quiz.isKey', { letter })}
              onPress={onMakeKey}
              style={styles.tick}
            >
              <Icon
                shape={isKey ? CircleCheck : Circle}
                color={isKey ? 'right' : 'outline'}
                size={30}
              />
            </Touchable>
          </Row>
          <FormulaPreview text={field.value} />
          <FieldError message={fieldState.error?.message} />
        </>
      )}
    />
  );
}

function FormulaPreview({ text }: { text: string }): ReactNode {
  return hasFormula(text) && <RichText>{text}</RichText>;
}

const styles = StyleSheet.create({
  tick: { alignItems: 'center', justifyContent: 'center' },
});
