import { buttonOf } from '@clicker/core/live/choice';
import { MIN_OPTIONS } from '@clicker/core/rows/question';
import { Fragment, type ReactNode } from 'react';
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
import { Touchable } from '../../ui/Touchable';
import { FormulaKeys } from './FormulaKeys';
import { FormulaPreview } from './FormulaPreview';
import { type QuestionForm, reworded, type Wording } from './question-form';
import { QuestionDetailFields } from './QuestionDetailFields';
import { useFormulaTyping } from './useFormulaTyping';

interface Props {
  number: number;
  form: QuestionForm;
  errors: Errors;
  onChange: (form: QuestionForm) => void;
  /** Further fields, below the options. */
  children?: ReactNode;
}

export function QuestionFields({ number, form, errors, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const reword = (wording: Wording): void => onChange(reworded(form, wording));
  const { inputOf, typeFormula } = useFormulaTyping(
    [form.stem, ...form.options],
    ([stem = '', ...options]) => reword({ stem, options }),
  );

  function tick(correctIndex: number): void {
    if (correctIndex !== form.correctIndex) reword({ correctIndex });
  }

  return (
    <>
      <InputField
        kind="paragraph"
        label={t('quiz.question', { number })}
        error={errors.stem}
        {...inputOf(0)}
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
                    kind="exact"
                    label={t('quiz.option', { letter: buttonOf(index) })}
                    placeholder={index < MIN_OPTIONS ? undefined : t('form.optional')}
                    invalid={`options.${index}` in errors}
                    {...inputOf(index + 1)}
                  />
                </Fill>
                <KeyTick
                  option={index}
                  isKey={form.correctIndex === index}
                  onPress={() => tick(index)}
                />
              </Row>
              <FormulaPreview text={option} />
              <FieldError message={errors[`options.${index}`]} />
            </Fragment>
          ))}
        </Column>
      </Field>
      <FormulaKeys onPress={typeFormula} />
      {children}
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

const styles = StyleSheet.create({
  tick: { alignItems: 'center', justifyContent: 'center' },
});
