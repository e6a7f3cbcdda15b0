import { z } from 'zod';
import { typedCode } from '../accounts/codes';
import { id } from '../rows/fields';
import { itemSchema } from '../rows/note';
import { nothing, type SignedInEndpoint } from './endpoint';

export const noteEndpoints = {
  share: {
    path: '/notes/share',
    summary: "Give one of the caller's notes a code, unless it has one",
    roles: ['teacher'],
    body: z.object({ noteId: id }),
    reply: nothing,
  },
  stopSharing: {
    path: '/notes/stop-sharing',
    summary: "End the code of one of the caller's notes",
    roles: ['teacher'],
    body: z.object({ noteId: id }),
    reply: nothing,
  },
  open: {
    path: '/notes/open',
    summary: 'A page of the shapes of the note that has this code',
    roles: ['teacher', 'student'],
    body: z.object({ code: typedCode('note'), after: id.nullable() }),
    reply: z.object({ title: z.string(), items: z.array(itemSchema), next: id.nullable() }),
    timeoutMs: 60_000,
  },
  picture: {
    path: '/notes/picture',
    summary: "A question's photo on the note that has this code, or null if it has yet to upload",
    roles: ['teacher', 'student'],
    body: z.object({ code: typedCode('note'), pictureId: id }),
    reply: z.object({ base64: z.string().nullable() }),
    timeoutMs: 60_000,
  },
} satisfies Record<string, SignedInEndpoint<unknown, unknown>>;
