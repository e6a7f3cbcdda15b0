import { z } from 'zod';
import { MAX_PICTURES_PER_LOOKUP } from '../pictures/limits';
import { id } from '../rows/fields';
import { ROLES } from '../rows/user';
import type { SignedInEndpoint } from './endpoint';

export const lookUpPicturesEndpoint = {
  path: '/pictures/look-up',
  summary: 'Which of these pictures the server has for the caller. Each is at GET /pictures/{id}',
  roles: ROLES,
  body: z.object({ ids: z.array(id).max(MAX_PICTURES_PER_LOOKUP) }),
  reply: z.object({ ids: z.array(id) }),
} satisfies SignedInEndpoint<unknown, unknown>;
