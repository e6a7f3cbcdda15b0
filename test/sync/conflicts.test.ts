import { DAY, MINUTE } from '@clicker/core/durations';
import { afterAll, describe, expect, test } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aLesson, aQuiz } from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

async function quizOnTwoDevices() {
  const devices = await teacherWithTwoDevices(server);
  await devices.phone.save({ quizzes: [aQuiz(devices.user)] });
  await syncInTurn(devices.phone, devices.tablet);
  return devices;
}

/** Each rename is made a minute after whatever came before it. */
async function rename(device, title) {
  server.clock.moveBy(MINUTE);
  const [quiz] = await device.rows('quizzes');
  await device.save({ quizzes: [{ ...quiz, title }] });
}

async function titlesOn(...devices) {
  const quizzes = await Promise.all(devices.map((device) => device.rows('quizzes')));
  return quizzes.flat().map((quiz) => quiz.title);
}

describe('two edits of one row', () => {
  test('the later wins when it uploads last', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(phone, 'Earlier');
    await rename(tablet, 'Later');

    await syncInTurn(phone, tablet, phone);

    expect(await titlesOn(phone, tablet)).toEqual(['Later', 'Later']);
  });

  test('the later wins when it uploads first', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(phone, 'Earlier');
    await rename(tablet, 'Later');

    await syncInTurn(tablet, phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Later', 'Later']);
  });
});

describe('a wrong clock', () => {
  test('an edit from a phone a day fast loses to a later one', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    phone.clock.moveBy(DAY);
    await rename(phone, 'Earlier');
    await rename(tablet, 'Later');

    await syncInTurn(tablet, phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Later', 'Later']);
  });

  test('an edit from a phone a year slow beats an earlier one', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    phone.clock.moveBy(-365 * DAY);
    await rename(tablet, 'Earlier');
    await rename(phone, 'Later');

    await syncInTurn(tablet, phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Later', 'Later']);
  });

  test('an edit survives the clock being put right before it uploads', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    phone.clock.moveBy(-365 * DAY);
    await rename(phone, 'Edited');
    phone.clock.moveBy(365 * DAY);

    await syncInTurn(phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Edited', 'Edited']);
  });
});

describe('a lost reply', () => {
  test('the phone sends the same bytes again', async () => {
    const { user, phone } = await teacherWithTwoDevices(server);
    await phone.save(aLesson(user));
    phone.network.loseNextReply('/sync');
    await phone.sync();

    server.clock.moveBy(MINUTE);
    await phone.sync();

    const [first, second] = phone.network.requestsTo('/sync');
    expect(Buffer.from(await second.arrayBuffer())).toEqual(Buffer.from(await first.arrayBuffer()));
  });

  test('sending again changes nothing on the server', async () => {
    const { teacher, user, phone } = await teacherWithTwoDevices(server);
    await phone.save(aLesson(user));
    phone.network.loseNextReply('/sync');
    await phone.sync();
    const { cursor } = await teacher.pull();

    await phone.restart();
    await phone.sync();

    expect((await teacher.pull({ since: cursor })).rows).toEqual({});
    expect(phone.status()).toMatchObject({ phase: 'idle', waitingRows: 0, refusedRows: 0 });
  });

  test('sending again does not undo an edit made in between', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(phone, 'Earlier');
    phone.network.loseNextReply('/sync');
    await phone.sync();
    await rename(tablet, 'Later');

    await syncInTurn(tablet, phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Later', 'Later']);
  });

  test('a lost page is pulled again', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(phone, 'Edited');
    tablet.network.loseNextReply('/changes');

    await syncInTurn(phone, tablet, tablet);

    expect(await titlesOn(tablet)).toEqual(['Edited']);
  });
});

describe('an edit during a sync', () => {
  test('is not cleared by the upload under way', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(phone, 'First');
    phone.network.beforeNextReply('/sync', () => rename(phone, 'Second'));

    await syncInTurn(phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Second', 'Second']);
  });

  test('is not overwritten by the row that beat the upload', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(phone, 'First');
    await rename(tablet, 'Second');
    phone.network.beforeNextReply('/sync', () => rename(phone, 'Third'));

    await syncInTurn(tablet, phone, tablet);

    expect(await titlesOn(phone, tablet)).toEqual(['Third', 'Third']);
  });

  test('is not overwritten by the page under way', async () => {
    const { phone, tablet } = await quizOnTwoDevices();
    await rename(tablet, 'Earlier');
    phone.network.beforeNextReply('/changes', () => rename(phone, 'Later'));

    await syncInTurn(tablet, phone);

    expect(await titlesOn(phone)).toEqual(['Later']);
    expect(phone.status().waitingRows).toBe(1);
  });
});
