import { hasFormula } from '@clicker/core/text/formulas';
import type { ReactNode } from 'react';
import { RichText } from '../../ui/RichText';

export function FormulaPreview({ text }: { text: string }): ReactNode {
  return hasFormula(text) && <RichText>{text}</RichText>;
}
