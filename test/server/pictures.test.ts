import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { lookUpPicturesEndpoint } from '@clicker/core/api/pictures';
import { DAY } from '@clicker/core/durations';
import { MAX_PICTURE_BYTES, MAX_PICTURES_PER_TEACHER } from '@clicker/core/pictures/limits';
import { removeUnusedPictures } from '@clicker/server/pictures/remove-pictures';
import { pictures } from '@clicker/server/tables/pictures';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { aJpeg, aJpegOf, aSessionShowing } from '../support/pictures';
import { aQuestion, several } from '../support/rows';
import { erase, openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

async function upload(teacher, bytes = aJpeg()) {
  const id = randomUUID();
  await teacher.uploadPicture(id, bytes);
  return id;
}

async function teacherWithOnePlaceLeft() {
  const teacher = await signUpTeacher(server);
  const times = { uploadedAt: 0, keptUntil: Number.MAX_SAFE_INTEGER };
  const aRow = () => ({
    id: randomUUID(),
    ownerId: teacher.user.id,
    fileId: randomUUID(),
    ...times,
  });
  await server.db.insert(pictures).values(several(MAX_PICTURES_PER_TEACHER - 1, aRow));
  return teacher;
}

describe('a picture whose file is lost', () => {
  async function loseOne() {
    const teacher = await signUpTeacher(server);
    const id = await upload(teacher);
    await rm(server.filesFolder, { recursive: true });
    return { teacher, id };
  }

  test('is not reported as stored', async () => {
    const { teacher, id } = await loseOne();

    expect(await teacher.call(lookUpPicturesEndpoint, { ids: [id] })).toEqual({ ids: [] });
  });

  test('can be uploaded again', async () => {
    const { teacher, id } = await loseOne();
    const bytes = aJpeg();

    await teacher.uploadPicture(id, bytes);

    expect(Buffer.compare(await teacher.downloadPicture(id), bytes)).toBe(0);
  });
});

describe('an upload', () => {
  test('of the largest size comes back unchanged', async () => {
    const teacher = await signUpTeacher(server);
    const bytes = aJpegOf(MAX_PICTURE_BYTES);

    const id = await upload(teacher, bytes);

    expect(Buffer.compare(await teacher.downloadPicture(id), bytes)).toBe(0);
  });

  test.each([
    ['one byte too many', aJpegOf(MAX_PICTURE_BYTES + 1), 'tooLarge'],
    ['a web page', Buffer.from('<html></html>'), 'invalidRequest'],
    ['half a JPEG', aJpeg().slice(0, 100), 'invalidRequest'],
    ['nothing', new Uint8Array(), 'invalidRequest'],
  ])('of %s is refused', async (_what, bytes, refusal) => {
    const teacher = await signUpTeacher(server);

    expect(await outcomeOf(upload(teacher, bytes))).toBe(refusal);
  });

  test('does not replace an earlier one', async () => {
    const teacher = await signUpTeacher(server);
    const first = aJpeg();
    const id = await upload(teacher, first);

    await teacher.uploadPicture(id, aJpeg());

    expect(await teacher.downloadPicture(id)).toEqual(first);
  });

  test('is described in OpenAPI as a JPEG', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

    expect(paths['/pictures/{id}'].post.requestBody.content).toEqual({
      'image/jpeg': { schema: { type: 'string', format: 'binary' } },
    });
  });
});

describe('the quota', () => {
  test('gives its last place to only one of two uploads', async () => {
    const teacher = await teacherWithOnePlaceLeft();

    const outcomes = await Promise.all(several(2, () => outcomeOf(upload(teacher))));

    expect(outcomes.sort()).toEqual(['done', 'tooLarge']);
  });

  test('lets the upload that filled it be repeated', async () => {
    const teacher = await teacherWithOnePlaceLeft();
    const id = await upload(teacher);

    expect(await outcomeOf(teacher.uploadPicture(id, aJpeg()))).toBe('done');
  });
});

describe('clearing out', () => {
  async function isKeptAfter(days, teacher, id) {
    await removeUnusedPictures({ db: server.db, clock: () => server.clock.now() + days * DAY });
    return (await outcomeOf(teacher.downloadPicture(id))) === 'done';
  }

  test('spares a picture whose row may still be on its way', async () => {
    const teacher = await signUpTeacher(server);

    expect(await isKeptAfter(29, teacher, await upload(teacher))).toBe(true);
  });

  test('spares the picture of a question', async () => {
    const teacher = await signUpTeacher(server);
    const pictureId = await upload(teacher);
    await teacher.pushOne('questions', aQuestion(teacher.user, { pictureId }));

    expect(await isKeptAfter(31, teacher, pictureId)).toBe(true);
  });

  test('spares the picture of a session', async () => {
    const { teacher, schoolClass } = await openClass(server);
    const pictureId = await upload(teacher);
    await teacher.pushOne('sessions', aSessionShowing(schoolClass, pictureId));

    expect(await isKeptAfter(31, teacher, pictureId)).toBe(true);
  });

  test('removes the picture of a deleted question', async () => {
    const teacher = await signUpTeacher(server);
    const pictureId = await upload(teacher);
    await teacher.pushOne('questions', aQuestion(teacher.user, { pictureId, deletedAt: 1 }));

    expect(await isKeptAfter(31, teacher, pictureId)).toBe(false);
  });
});

describe('erasing a teacher', () => {
  test('removes the file of a picture that was never asked', async () => {
    const teacher = await signUpTeacher(server);
    const pictureId = await upload(teacher);
    await teacher.pushOne('questions', aQuestion(teacher.user, { pictureId }));
    const [{ fileId }] = await server.db.select().from(pictures).where(eq(pictures.id, pictureId));
    expect(await readdir(server.filesFolder)).toContain(fileId);

    await erase(teacher);

    await expect.poll(() => readdir(server.filesFolder), { timeout: 20_000 }).not.toContain(fileId);
  });

  test('leaves pupils the pictures of their sessions', async () => {
    const { teacher, schoolClass, join } = await openClass(server);
    const { student } = await join();
    const bytes = aJpeg();
    const pictureId = await upload(teacher, bytes);
    await teacher.pushOne('sessions', aSessionShowing(schoolClass, pictureId));

    await erase(teacher);

    expect(await student.downloadPicture(pictureId)).toEqual(bytes);
  });
});
