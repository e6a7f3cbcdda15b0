import type { Finding } from '@clicker/core/insights/question-analysis';
import { buttonOf } from '@clicker/core/live/choice';
import type { TFunction } from 'i18next';

export function findingText(finding: Finding, t: TFunction): string {
  const letter = 'option' in finding ? buttonOf(finding.option) : undefined;
  return t(`review.findings.${finding.kind}`, { letter });
}
