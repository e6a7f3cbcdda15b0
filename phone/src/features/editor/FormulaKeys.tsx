import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Row } from '../../ui/layout';

const EXAMPLES = [
  { name: 'fraction', formula: String.raw`\(\frac{1}{2}\)` },
  { name: 'power', formula: String.raw`\(x^{2}\)` },
  { name: 'root', formula: String.raw`\(\sqrt{2}\)` },
] as const;

/** Each types an example to change, since a backslash is three taps away on a phone's keyboard. */
export function FormulaKeys({ onPress }: { onPress: (formula: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('formulas.add')}>
      <Row wraps gap="none">
        {EXAMPLES.map(({ name, formula }) => (
          <Button
            key={name}
            kind="plain"
            label={t(`formulas.${name}`)}
            onPress={() => onPress(formula)}
          />
        ))}
      </Row>
    </Field>
  );
}
