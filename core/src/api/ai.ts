import { z } from 'zod';
import { aiRequestSchema } from '../ai/tasks';
import { PICTURE_TIMEOUT_MS } from '../pictures/limits';
import { id } from '../rows/fields';
import { nothing, type SignedInEndpoint } from './endpoint';

export const MAX_DAILY_AI_REQUESTS = 100;

export const AI_FAILURES = [
  'busy',
  'tooSlow',
  'unusable',
  'refused',
  'noPhotos',
  'misconfigured',
] as const;

export type AiFailure = (typeof AI_FAILURES)[number];

const jobStateSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('waiting'), ahead: z.int() }),
  z.object({ state: z.literal('running'), progress: z.number() }),
  z.object({ state: z.literal('done'), result: z.unknown() }),
  z.object({ state: z.literal('failed'), failure: z.enum(AI_FAILURES) }),
]);

export type JobState = z.infer<typeof jobStateSchema>;

const roles = ['teacher', 'student'] as const;

export const aiEndpoints = {
  status: {
    path: '/ai/status',
    summary: 'Whether the server has an AI provider',
    roles,
    body: nothing,
    reply: z.object({ isSetUp: z.boolean() }),
  },
  start: {
    path: '/ai/start',
    summary: 'Queue a request under an id that the caller chose. Sending it again changes nothing',
    roles,
    body: z.object({ jobId: id, request: aiRequestSchema }),
    reply: jobStateSchema,
    // Both allow for a photo.
    maxBodyBytes: 768 * 1024,
    timeoutMs: PICTURE_TIMEOUT_MS,
  },
  job: {
    path: '/ai/job',
    summary: "The progress or outcome of one of the caller's own jobs",
    roles,
    body: z.object({ jobId: id }),
    reply: jobStateSchema,
    timeoutMs: 30_000,
  },
  remove: {
    path: '/ai/remove',
    summary: "Stop one of the caller's own jobs, and erase it",
    roles,
    body: z.object({ jobId: id }),
    reply: nothing,
  },
} satisfies Record<string, SignedInEndpoint<unknown, unknown>>;
