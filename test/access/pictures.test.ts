import { randomUUID } from 'node:crypto';
import { lookUpPicturesEndpoint } from '@clicker/core/api/pictures';
import { afterAll, describe, expect, test } from 'vitest';
import { aJpeg, aSessionShowing } from '../support/pictures';
import { aQuestion } from '../support/rows';
import { outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { gatherCast, SIGNED_IN, whoOf } from './cast';

const server = await startServer();
afterAll(server.stop);

const { people, teacher, student, schoolClass, otherSchool, join, remove } =
  await gatherCast(server);
const outsider = people['outside teacher'];

async function pictureInQuestion() {
  const pictureId = randomUUID();
  await teacher.pushOne('questions', aQuestion(teacher.user, { pictureId }));
  await teacher.uploadPicture(pictureId, aJpeg());
  return pictureId;
}

describe.each([
  ['a download', async (person, id) => (await outcomeOf(person.downloadPicture(id))) === 'done'],
  [
    'a look-up',
    async (person, id) =>
      (await person.call(lookUpPicturesEndpoint, { ids: [id] })).ids.includes(id),
  ],
])('%s', (_way, finds) => {
  const whoFinds = (id) => whoOf(SIGNED_IN, (who) => finds(people[who], id));

  test("finds a question's picture only for its owner", async () => {
    expect(await whoFinds(await pictureInQuestion())).toEqual(['teacher']);
  });

  test("finds a session's picture for those who read the session", async () => {
    const id = await pictureInQuestion();

    await teacher.pushOne('sessions', aSessionShowing(schoolClass, id));

    expect(await whoFinds(id)).toEqual(['teacher', 'student', 'classmate', 'parent']);
  });

  test("finds nothing through rows that name someone else's picture", async () => {
    const pictureId = await pictureInQuestion();

    await outsider.push({
      questions: [aQuestion(outsider.user, { pictureId })],
      sessions: [aSessionShowing(otherSchool.schoolClass, pictureId)],
    });

    expect(await whoFinds(pictureId)).toEqual(['teacher']);
  });

  test('finds nothing for a pupil who was removed before the session', async () => {
    const removed = await join();
    await remove(removed.entry);
    const id = await pictureInQuestion();

    await teacher.pushOne('sessions', aSessionShowing(schoolClass, id));

    expect(await finds(removed.student, id)).toBe(false);
  });
});

test.each([
  ['before', [outsider, teacher]],
  ['after', [teacher, outsider]],
])(
  "an upload under the same id %s the owner's changes nothing for pupils",
  async (_when, order) => {
    const id = randomUUID();
    const bytes = aJpeg();
    await teacher.pushOne('sessions', aSessionShowing(schoolClass, id));

    for (const person of order)
      await person.uploadPicture(id, person === teacher ? bytes : aJpeg());

    expect(await student.downloadPicture(id)).toEqual(bytes);
  },
);
