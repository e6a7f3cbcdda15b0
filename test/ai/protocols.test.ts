import { describe, expect, test } from 'vitest';
import { aDoubt, aPlanOrder, PLAN } from '../support/ai';
import { API_KEY, modelAnswering, PROTOCOLS } from '../support/model-server';
import { aJpeg } from '../support/pictures';

const work = { signal: new AbortController().signal };
const photo = Buffer.from(aJpeg()).toString('base64');

describe.each(Object.keys(PROTOCOLS))('over the %s protocol', (protocol) => {
  async function planFrom(answers, environment) {
    const { provider } = await modelAnswering(protocol, answers, environment);
    return provider.lessonPlan(aPlanOrder(), work).catch((error) => error);
  }

  test('a sound reply is the result', async () => {
    expect(await planFrom([{ json: PLAN }])).toEqual(PLAN);
  });

  test('the request has the key, the model and the shape of the reply', async () => {
    const { provider, requests } = await modelAnswering(protocol, [{ json: PLAN }]);

    await provider.lessonPlan(aPlanOrder(), work);

    const [{ headers, body }] = requests;
    expect(PROTOCOLS[protocol].keyIn(headers)).toBe(API_KEY);
    expect(body.model).toBe('claude-sonnet-4-5');
    expect(JSON.stringify(body)).toContain('"required":["objectives","steps","activity","check"]');
  });

  test.each([429, 500, 529])('a lasting %i is "busy"', async (status) => {
    expect(await planFrom([{ status }])).toMatchObject({ failure: 'busy' });
  });

  test('a passing overload is waited out', async () => {
    expect(await planFrom([{ status: 529 }, { json: PLAN }])).toEqual(PLAN);
  });

  test('a 401 tells the operator to check the key, without repeating it', async () => {
    const error = await planFrom([{ status: 401, message: `Incorrect key: ${API_KEY}` }]);

    expect(error).toMatchObject({
      failure: 'misconfigured',
      message: 'The AI provider answered 401. Check AI_API_KEY.',
    });
  });

  test('a 404 tells the operator to check the model', async () => {
    expect((await planFrom([{ status: 404 }])).message).toContain('Check AI_MODEL');
  });

  test('silence ends at the timeout', async () => {
    expect(await planFrom(['silence'], { AI_TIMEOUT_SECONDS: '1' })).toMatchObject({
      failure: 'tooSlow',
    });
  });

  test('JSON that is cut off is not used', async () => {
    const error = await planFrom([{ text: JSON.stringify(PLAN).slice(0, -9), ending: 'cutOff' }]);

    expect(error).toMatchObject({
      failure: 'unusable',
      message: expect.stringContaining('cut off'),
    });
  });

  test('a refusal is told apart from a fault', async () => {
    expect(await planFrom([{ ending: 'refused' }])).toMatchObject({ failure: 'refused' });
  });

  test('a reply that fails our checks is asked for once more', async () => {
    expect(await planFrom([{ json: { ...PLAN, steps: [] } }, { json: PLAN }])).toEqual(PLAN);
  });

  test('a photo goes with the question', async () => {
    const reply = { kind: 'schoolwork', photoText: '1 + 1', steps: ['It is 2.'] };
    const { provider, requests } = await modelAnswering(protocol, [{ json: reply }]);

    await provider.tutorSteps(aDoubt({ photo }), work);

    expect(JSON.stringify(requests[0].body)).toContain(photo);
  });

  test('a model that cannot see is not called busy', async () => {
    const { provider } = await modelAnswering(protocol, [
      { status: 500, message: 'image input is not supported' },
    ]);

    await expect(provider.tutorSteps(aDoubt({ photo }), work)).rejects.toMatchObject({
      failure: 'noPhotos',
    });
  });
});
