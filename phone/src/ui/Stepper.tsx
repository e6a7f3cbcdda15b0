import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  /** The value in words, such as "10 questions". */
  label: string;
  lessLabel: string;
  moreLabel: string;
  /** In rising order. */
  steps: readonly number[];
  value: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, lessLabel, moreLabel, steps, value, onChange }: Props): ReactNode {
  return (
    <Row gap="none">
      <IconButton
        icon={Minus}
        label={lessLabel}
        onPress={() => onChange(steps.findLast((step) => step < value) ?? value)}
      />
      <Text variant="label">{label}</Text>
      <IconButton
        icon={Plus}
        label={moreLabel}
        onPress={() => onChange(steps.find((step) => step > value) ?? value)}
      />
    </Row>
  );
}
