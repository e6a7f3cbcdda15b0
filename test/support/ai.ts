import { aiEndpoints } from '@clicker/core/api/ai';
import { expect, vi } from 'vitest';

const audience = { grade: 6, board: 'CBSE', language: 'en' };

export const PLAN = { objectives: ['Add'], steps: ['Show'], activity: ['Pairs'], check: ['Ask'] };

export function aPlanOrder(changes = {}) {
  return { ...audience, topic: 'Adding fractions', weakTopics: [], ...changes };
}

export function aDoubt(changes = {}) {
  const message = { question: 'What is a half plus a quarter?', material: null, photo: null };
  return { ...audience, ...message, audio: false, earlier: [], ...changes };
}

export async function startJob(client, request = { task: 'lessonPlan', input: aPlanOrder() }) {
  const jobId = crypto.randomUUID();
  await client.call(aiEndpoints.start, { jobId, request });
  return { jobId, request };
}

export function jobOutcome(client, { jobId }) {
  return vi.waitFor(
    async () => {
      const job = await client.call(aiEndpoints.job, { jobId });
      expect(job.state).toMatch(/done|failed/);
      return job;
    },
    { timeout: 20_000 },
  );
}
