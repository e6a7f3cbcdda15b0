import { DAY } from '@clicker/core/durations';
import { readPicture, savePicture } from '@clicker/phone/src/store/pictures';
import { removeUnusedPictures } from '@clicker/server/pictures/remove-pictures';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { backUp } from '../support/backup';
import { syncedPhoneOf, teacherWithTwoDevices } from '../support/phone';
import { aJpeg, aSessionShowing } from '../support/pictures';
import { aLesson, aQuestion } from '../support/rows';
import { openClass } from '../support/school';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

async function pick(phone, bytes = aJpeg()) {
  const base64 = Buffer.from(bytes).toString('base64');
  const id = await savePicture(phone.store, base64);
  return { id, path: `/pictures/${id}`, uri: `data:image/jpeg;base64,${base64}` };
}

async function addToQuestion({ user, phone }, bytes = aJpeg()) {
  const picture = await pick(phone, bytes);
  const question = aQuestion(user, { pictureId: picture.id });
  await phone.save({ questions: [question] });
  return { picture, question };
}

/** The phone has a question with a picture, and has sent neither. */
async function teacherWithPicture(bytes = aJpeg()) {
  const devices = await teacherWithTwoDevices(server);
  return { ...devices, ...(await addToQuestion(devices, bytes)) };
}

async function syncWithPictures(...phones) {
  for (const phone of phones) await phone.syncer.syncWithPictures();
}

const shownOn = (phone, { id }) => phone.store.read((db) => readPicture(db, id));

/** Starts a sync, and resolves once it has made a request to `path`, which is never answered. */
function syncUntilStuckAt(phone, path) {
  return new Promise((onRequest) => {
    phone.network.onNext(path, () => new Promise(() => onRequest()));
    void phone.sync();
  });
}

describe('a picture', () => {
  test("reaches the teacher's other device", async () => {
    const { phone, tablet, picture } = await teacherWithPicture();

    await syncWithPictures(phone, tablet);

    expect(await shownOn(tablet, picture)).toBe(picture.uri);
  });

  test('refreshes the screens when it arrives after its row', async () => {
    const { phone, tablet, picture } = await teacherWithPicture();
    phone.network.loseNextRequest(picture.path);
    await syncWithPictures(phone, tablet);
    let shown = shownOn(tablet, picture);
    expect(await shown).toBeNull();
    tablet.onRowsChanged.mockImplementation(() => (shown = shownOn(tablet, picture)));

    await syncWithPictures(phone, tablet);

    expect(await shown).toBe(picture.uri);
  });

  test('stays on the phone while no saved row names it', async () => {
    const { phone } = await teacherWithTwoDevices(server);
    const picture = await pick(phone);

    await syncWithPictures(phone);

    expect(phone.network.requestsTo(picture.path)).toEqual([]);
    expect(phone.status().waitingRows).toBe(0);
  });

  test('counts as waiting until it has uploaded', async () => {
    const { phone, picture } = await teacherWithPicture();
    phone.network.loseNextRequest(picture.path);
    await syncWithPictures(phone);
    expect(phone.status().waitingRows).toBe(1);

    await syncWithPictures(phone);

    expect(phone.status().waitingRows).toBe(0);
  });

  test('costs no request once it has settled', async () => {
    const { phone } = await teacherWithPicture();
    await syncWithPictures(phone);
    phone.network.requests.length = 0;

    await syncWithPictures(phone);

    expect(phone.network.requests.filter(({ url }) => url.includes('/pictures'))).toEqual([]);
  });
});

describe('on a poor link', () => {
  test('answers overtake a picture that is on its way', async () => {
    const { teacher, user, phone, picture } = await teacherWithPicture();
    await syncUntilStuckAt(phone, picture.path);

    await phone.save(aLesson(user));
    await phone.sync();

    expect(await teacher.rows('sheets')).toHaveLength(3);
  });

  test.each([
    [60, 0],
    [90, 1],
  ])('an upload that takes %i seconds leaves %i waiting', async (seconds, waitingRows) => {
    const { phone, picture } = await teacherWithPicture();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    phone.network.beforeNextReply(picture.path, () => void vi.advanceTimersByTime(seconds * 1000));

    await syncWithPictures(phone);

    expect(phone.status()).toMatchObject({ waitingRows });
  });

  test('a lost reply does not cost a second upload', async () => {
    const { phone, picture } = await teacherWithPicture();
    phone.network.loseNextReply(picture.path);

    await syncWithPictures(phone, phone);

    expect(phone.network.requestsTo(picture.path)).toHaveLength(1);
    expect(phone.status().waitingRows).toBe(0);
  });

  test('a failed upload is tried again by itself', async () => {
    const { phone, picture } = await teacherWithPicture();
    phone.network.loseNextRequest(picture.path);

    phone.syncer.start();
    await phone.sync();

    await expect.poll(() => phone.status().waitingRows, { timeout: 10_000 }).toBe(0);
    expect(phone.network.requestsTo(picture.path)).toHaveLength(2);
  });

  test('an upload that a restart cut short is made again', async () => {
    const { phone, tablet, picture } = await teacherWithPicture();
    await syncUntilStuckAt(phone, picture.path);

    await phone.restart();
    await syncWithPictures(phone, tablet);

    expect(await shownOn(tablet, picture)).toBe(picture.uri);
  });

  test('a Wi-Fi login page is not taken for the picture', async () => {
    const { phone, tablet, picture } = await teacherWithPicture();
    tablet.network.onNext(picture.path, async () => new Response('<html>Log in</html>'));

    await syncWithPictures(phone, tablet, tablet);

    expect(await shownOn(tablet, picture)).toBe(picture.uri);
  });

  test('pictures that have not reached the server cost one request between them', async () => {
    const { user, phone, tablet } = await teacherWithPicture();
    await addToQuestion({ user, phone });
    await syncUntilStuckAt(phone, '/pictures/look-up');

    await syncWithPictures(tablet);

    expect(tablet.network.requests.filter(({ url }) => url.includes('/pictures'))).toHaveLength(1);
  });
});

describe('a picture that the server refuses', () => {
  const NO_JPEG = Buffer.from('No JPEG');

  test('does not hold up the others', async () => {
    const { user, phone, tablet } = await teacherWithPicture(NO_JPEG);
    const { picture } = await addToQuestion({ user, phone });

    await syncWithPictures(phone, tablet);

    expect(await shownOn(tablet, picture)).toBe(picture.uri);
  });

  test('is offered once a day', async () => {
    const { phone, picture } = await teacherWithPicture(NO_JPEG);
    await syncWithPictures(phone, phone);

    phone.clock.moveBy(DAY);
    await syncWithPictures(phone, phone);

    expect(phone.network.requestsTo(picture.path)).toHaveLength(2);
  });
});

describe('a picture that the server no longer has', () => {
  test('is given back after a restore', async () => {
    const { phone, tablet, picture } = await teacherWithPicture();
    const restore = await backUp(server);
    await syncWithPictures(phone);

    await restore();
    await syncWithPictures(phone, tablet);

    expect(await shownOn(tablet, picture)).toBe(picture.uri);
  });

  test("is not offered by a pupil's phone", async () => {
    const { teacher, schoolClass, join } = await openClass(server);
    const phone = await syncedPhoneOf(server, teacher);
    const pupilsPhone = await syncedPhoneOf(server, (await join()).student);
    const restore = await backUp(server);
    const picture = await pick(phone);
    await phone.save({ sessions: [aSessionShowing(schoolClass, picture.id)] });
    await syncWithPictures(phone, pupilsPhone);

    await restore();
    phone.network.loseNextRequest(picture.path);
    await syncWithPictures(phone, pupilsPhone);

    expect(pupilsPhone.network.requestsTo(picture.path)).toMatchObject([{ method: 'GET' }]);
  });

  test('is given back when a long-deleted question returns', async () => {
    const { phone, tablet, picture, question } = await teacherWithPicture();
    await syncWithPictures(phone);
    await phone.save({ questions: [{ ...question, deletedAt: 1 }] });
    await syncWithPictures(phone);
    await removeUnusedPictures({ db: server.db, clock: () => server.clock.now() + 31 * DAY });

    await phone.save({ questions: [question] });
    await syncWithPictures(phone, tablet);

    expect(await shownOn(tablet, picture)).toBe(picture.uri);
  });
});
