import { z } from 'zod';
import { id, syncedRow, text } from './fields';
import { bankId } from './question-details';

export const MAX_REPORTS_PER_ACCOUNT = 1000;

export const REPORT_REASONS = ['wrongKey', 'unclear', 'unsuitable', 'other'] as const;

/** What the reporter fills in. */
export const complaintSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: text(500).nullable(),
});

export type Complaint = z.infer<typeof complaintSchema>;

/** Tells the content team that something is wrong with a question in the bank. */
export const questionReportSchema = syncedRow.extend({
  ...complaintSchema.shape,
  reporterId: id,
  bankId,
});

export type QuestionReport = z.infer<typeof questionReportSchema>;
