import { hasFormula } from '@clicker/core/bank/formulas';
import { buttonOf } from '@clicker/core/live/choice';
import { MIN_OPTIONS } from '@clicker/core/rows/question';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { FigureView } from '../../ui/FigureView';
import type { Errors } from '../../ui/form/errors';
import { Field, FieldError } from '../../ui/form/Field';
import { Input } from '../../ui/form/Input';
import { InputField } from '../../ui/form/InputField';
import { Icon } from '../../ui/Icon';
import { Circle, CircleCheck } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Touchable } from '../../ui/Touchable';
import { FormulaKeys } from './FormulaKeys';
import { PictureField } from './PictureField';
import { type QuestionForm, reworded, type Wording } from './question-form';
import { QuestionDetailFields } from './QuestionDetailFields';

interface Props {
  number: number;
  form: QuestionForm;
  errors: Errors;
  onChange: (form: QuestionForm) => void;
}

export function QuestionFields({ number, form, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  /** Where a formula key types. Null is the stem. */
  const [focusedOption, setFocusedOption] = useState<number | null>(null);
  const reword = (wording: Wording): void => onChange(reworded(form, wording));

  function setOption(changed: number, text: string): void {
    reword({ options: form.options.map((option, index) => (index === changed ? text : option)) });
  }

  function addFormula(formula: string): void {
    if (focusedOption === null) reword({ stem: form.stem + formula });
    else setOption(focusedOption, (form.options[focusedOption] ?? '') + formula);
  }

  return (
    <>
      <InputField
        kind="paragraph"
        label={t('quiz.question', { number })}
        value={form.stem}
        error={errors.stem}
        onChange={(stem) => reword({ stem })}
        onFocus={() => setFocusedOption(null)}
      />
      <FormulaPreview text={form.stem} />
      <FigureView figure={form.figure} />
      {form.figure && (
        <Button
          kind="plain"
          label={t('quiz.removeFigure')}
          onPress={() => reword({ figure: null })}
        />
      )}
      <Field label={t('quiz.options')}>
        <FieldError message={errors.correctIndex && t('quiz.keyMissing')} />
        <Column gap="small">
          {form.options.map((option, index) => (
            <Fragment key={index}>
              <Row>
                <ChoiceMark button={buttonOf(index)} size={36} />
                <Fill>
                  <Input
                    kind="phrase"
                    label={t('quiz.option', { letter: buttonOf(index) })}
                    placeholder={index < MIN_OPTIONS ? undefined : t('form.optional')}
                    value={option}
                    invalid={`options.${index}` in errors}
                    onChange={(text) => setOption(index, text)}
                    onFocus={() => setFocusedOption(index)}
                  />
                </Fill>
                <KeyTick
                  option={index}
                  isKey={form.correctIndex === index}
                  onPress={() => reword({ correctIndex: index })}
                />
              </Row>
              <FormulaPreview text={option} />
              <FieldError message={errors[`options.${index}`]} />
            </Fragment>
          ))}
        </Column>
      </Field>
      <FormulaKeys onPress={addFormula} />
      <PictureField
        pictureId={form.pictureId}
        onChange={(pictureId) => onChange({ ...form, pictureId })}
      />
      <QuestionDetailFields form={form} errors={errors} onChange={onChange} />
    </>
  );
}

function KeyTick({
  option,
  isKey,
  onPress,
}: {
  option: number;
  isKey: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      on={isKey}
      label={t('quiz.isKey', { letter: buttonOf(option) })}
      onPress={onPress}
      style={styles.tick}
    >
      <Icon shape={isKey ? CircleCheck : Circle} color={isKey ? 'right' : 'outline'} size={30} />
    </Touchable>
  );
}

function FormulaPreview({ text }: { text: string }): ReactNode {
  return hasFormula(text) && <RichText>{text}</RichText>;
}

const styles = StyleSheet.create({
  tick: { alignItems: 'center', justifyContent: 'center' },
});
