import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';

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
      <Chips<string>
        label={t('formulas.add')}
        options={EXAMPLES.map(({ name, formula }) => ({
          value: formula,
          label: t(`formulas.${name}`),
        }))}
        value={undefined}
        onChange={onPress}
      />
    </Field>
  );
}
