import { z } from 'zod';
import { ASSIGNMENT_KINDS } from '../rows/assignment';
import { id, timestamp } from '../rows/fields';

export const MAX_INBOX_SIZE = 100;

const notificationSchema = z.object({
  type: z.literal('assignment'),
  assignmentId: id,
  dueAt: timestamp,
  kind: z.enum(ASSIGNMENT_KINDS),
  title: z.string(),
  /** More than one for siblings in the same class. */
  childNames: z.array(z.string()),
  createdAt: timestamp,
});

export type Notification = z.infer<typeof notificationSchema>;

/** The reply to `GET /inbox`: a parent's newest notifications, newest first. */
export const inboxSchema = z.object({ notifications: z.array(notificationSchema) });

export type Inbox = z.infer<typeof inboxSchema>;
