import type { Complaint } from '@clicker/core/rows/question-report';

const REASONS: Record<Complaint['reason'], string> = {
  wrongKey: 'Wrong answer',
  unclear: 'Unclear',
  unsuitable: 'Unsuitable',
  other: 'Other',
};

export type DatedComplaint = Complaint & { date: string };

export function dateOf(time: number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function complaintLine({ date, reason, note }: DatedComplaint): string {
  return `${date}  ${REASONS[reason]}${note === null ? '' : `: ${note}`}`;
}
