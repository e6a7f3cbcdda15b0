import { z } from 'zod';
import { typedCode } from '../accounts/codes';
import { newPassword } from '../accounts/credentials';
import { id, timestamp } from '../rows/fields';
import { STAFF_ROLES } from '../rows/user';
import { nothing, type SignedInEndpoint } from './endpoint';

const issuedCodeSchema = z.object({ code: z.string(), expiresAt: timestamp });

export type IssuedCode = z.infer<typeof issuedCodeSchema>;

const slipSchema = issuedCodeSchema.extend({ enrollmentId: id });

export type Slip = z.infer<typeof slipSchema>;

/** How people come into a school, a class or a family, and leave it. The rows follow by sync. */
export const schoolEndpoints = {
  invite: {
    path: '/invitations',
    summary: "Invite one person to the school's staff. Only a principal can invite a principal",
    roles: STAFF_ROLES,
    body: z.object({ role: z.enum(STAFF_ROLES) }),
    reply: issuedCodeSchema,
  },
  lookUpCode: {
    path: '/classes/look-up',
    summary: 'See where a class code or a slip leads, without using it',
    roles: ['student'],
    body: z.object({ code: typedCode('class', 'slip') }),
    reply: z.object({
      schoolName: z.string(),
      className: z.string(),
      rosterName: z.string().nullable(),
    }),
  },
  joinClass: {
    path: '/classes/join',
    summary: "Join a class by its code, or take one's place on its roster by a slip's code",
    roles: ['student'],
    body: z.object({ code: typedCode('class', 'slip') }),
    reply: nothing,
  },
  changeClassCode: {
    path: '/classes/change-code',
    summary: "Replace the code of one's class",
    roles: ['teacher'],
    body: z.object({ classId: id }),
    reply: nothing,
  },
  issueSlips: {
    path: '/classes/slips',
    summary:
      'Issue a slip for one roster name, or for all without an account. Their earlier slips end',
    roles: ['teacher'],
    body: z.object({ classId: id, enrollmentId: id.optional() }),
    reply: z.object({ slips: z.array(slipSchema) }),
  },
  merge: {
    path: '/enrollments/merge',
    summary: 'Merge a pupil who joined by code into a roster name that has no account',
    roles: ['teacher'],
    body: z.object({ enrollmentId: id, intoId: id }),
    reply: nothing,
  },
  undoMerge: {
    path: '/enrollments/undo-merge',
    summary: 'Make a merged entry a pupil of its own again',
    roles: ['teacher'],
    body: z.object({ enrollmentId: id }),
    reply: nothing,
  },
  untieAccount: {
    path: '/enrollments/untie-account',
    summary: 'Part a roster name from its account, as when the wrong pupil used its slip',
    roles: ['teacher'],
    body: z.object({ enrollmentId: id }),
    reply: nothing,
  },
  resetPupilPassword: {
    path: '/enrollments/reset-password',
    summary: "Set the password of an account that one of the school's slips made",
    roles: ['teacher'],
    body: z.object({ enrollmentId: id, password: newPassword }),
    reply: z.object({ username: z.string() }),
  },
  issueLinkCode: {
    path: '/parent-links/code',
    summary: 'Get a code with which one parent can link to oneself',
    roles: ['student'],
    body: nothing,
    reply: issuedCodeSchema,
  },
  linkChild: {
    path: '/parent-links',
    summary: 'Link to a child by their code',
    roles: ['parent'],
    body: z.object({ code: typedCode('parentLink') }),
    reply: nothing,
  },
  unlink: {
    path: '/parent-links/remove',
    summary: 'End a link that one is part of',
    roles: ['student', 'parent'],
    body: z.object({ linkId: id }),
    reply: nothing,
  },
} satisfies Record<string, SignedInEndpoint<unknown, unknown>>;
