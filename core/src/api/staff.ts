import { z } from 'zod';
import { typedCode } from '../accounts/codes';
import { id } from '../rows/fields';
import { STAFF_ROLES } from '../rows/user';
import { nothing, type SignedInEndpoint } from './endpoint';

/** How staff and their classes change. The rows follow by sync. */
export const staffEndpoints = {
  handOver: {
    path: '/classes/hand-over',
    summary: 'Give a class, with its roster and results, to another teacher of the school',
    roles: ['principal'],
    body: z.object({ classId: id, teacherId: id }),
    reply: nothing,
  },
  remove: {
    path: '/staff/remove',
    summary: 'Remove a colleague from the school. Their classes stay, and wait for a teacher',
    roles: ['principal'],
    body: z.object({ userId: id }),
    reply: nothing,
  },
  join: {
    path: '/staff/join',
    summary: "Join a school by an invitation for one's role, after being removed from another",
    roles: STAFF_ROLES,
    body: z.object({ code: typedCode('invitation') }),
    reply: nothing,
  },
} satisfies Record<string, SignedInEndpoint<unknown, unknown>>;
