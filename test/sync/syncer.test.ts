import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aLesson, aQuiz, several } from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

function statusWhen(phone, isReached) {
  return new Promise((resolve) => {
    phone.syncer.status.subscribe((status) => isReached(status) && resolve(status));
  });
}

const whenIdle = (phone) => statusWhen(phone, ({ phase }) => phase === 'idle');

/** Resolves when the phone makes its next request to `path`, which is never answered. */
function hang(phone, path) {
  return new Promise((onRequest) => {
    phone.network.onNext(path, (_send, request) => new Promise(() => onRequest(request)));
  });
}

describe('when it syncs', () => {
  test('after an edit', async () => {
    const { teacher, user, phone } = await teacherWithTwoDevices(server);
    phone.syncer.start();
    await whenIdle(phone);

    await phone.save(aLesson(user));
    await whenIdle(phone);

    expect(await teacher.rows('sheets')).toHaveLength(3);
  });

  test('as soon as the phone reconnects', async () => {
    const { phone } = await teacherWithTwoDevices(server);
    phone.network.disconnect();
    phone.syncer.start();
    await phone.sync();

    phone.network.connect();
    await Promise.resolve();

    expect(phone.status().phase).toBe('syncing');
  });

  test('again by itself after a failure', async () => {
    const { teacher, user, phone } = await teacherWithTwoDevices(server);
    await phone.save(aLesson(user));
    phone.network.onNext('/sync', async () => new Response('Bad gateway', { status: 502 }));

    phone.syncer.start();
    await statusWhen(phone, ({ phase }) => phase === 'failed');
    await whenIdle(phone);

    expect(await teacher.rows('sheets')).toHaveLength(3);
  });

  test('once more, however often it is asked during a run', async () => {
    const { phone } = await teacherWithTwoDevices(server);
    phone.network.requests.length = 0;
    phone.network.beforeNextReply('/changes', () => several(3, phone.sync));

    await phone.sync();

    expect(phone.network.requestsTo('/changes')).toHaveLength(2);
  });

  test('never once it is stopped', async () => {
    const { user, phone } = await teacherWithTwoDevices(server);
    phone.syncer.start();
    await phone.syncer.stop();
    phone.network.requests.length = 0;

    await phone.save(aLesson(user));
    phone.network.connect();
    await phone.sync();

    expect(phone.network.requests).toEqual([]);
  });

  test('when it is started again while still stopping', async () => {
    const { teacher, user, phone } = await teacherWithTwoDevices(server);
    await phone.save(aLesson(user));
    phone.syncer.start();
    await hang(phone, '/sync');

    void phone.syncer.stop();
    phone.syncer.start();
    await statusWhen(phone, ({ waitingRows }) => waitingRows === 0);

    expect(await teacher.rows('sheets')).toHaveLength(3);
  });
});

describe('what it reports', () => {
  test('the work that waits while offline', async () => {
    const { user, phone } = await teacherWithTwoDevices(server);
    phone.network.disconnect();
    await phone.save(aLesson(user));

    await phone.sync();

    expect(phone.status()).toMatchObject({ phase: 'offline', waitingRows: 11, waitingAnswers: 6 });
  });

  test('an edit, before the network has answered', async () => {
    const { user, phone } = await teacherWithTwoDevices(server);
    phone.syncer.start();
    await hang(phone, '/changes');
    const nextStatus = statusWhen(phone, () => true);

    await phone.save(aLesson(user));

    expect(await nextStatus).toMatchObject({ phase: 'syncing', waitingAnswers: 6 });
  });

  test('the time of the last sync, after a restart with no network', async () => {
    const { phone } = await teacherWithTwoDevices(server);
    const { lastSyncedAt } = phone.status();
    phone.network.disconnect();

    await phone.restart();
    await phone.sync();

    expect(lastSyncedAt).not.toBeNull();
    expect(phone.status().lastSyncedAt).toBe(lastSyncedAt);
  });

  test('a full disk as a failure that skips no rows', async () => {
    const warn = vi.spyOn(console, 'warn').mockReturnValue();
    onTestFinished(() => warn.mockRestore());
    const { user, phone, tablet } = await teacherWithTwoDevices(server);
    await tablet.save({ quizzes: several(200, () => aQuiz(user)) });
    await phone.store.read((db) => db.run(sql`PRAGMA max_page_count = 1`));
    await syncInTurn(tablet, phone);
    expect(phone.status().phase).toBe('failed');
    expect(warn.mock.calls).toMatchObject([['Sync failed:', { code: 'SQLITE_FULL' }]]);

    await phone.store.read((db) => db.run(sql`PRAGMA max_page_count = 100000`));
    await phone.sync();

    expect(await phone.rows('quizzes')).toHaveLength(200);
  });
});
