import { randomUUID } from 'node:crypto';
import { noteEndpoints } from '@clicker/core/api/notes';
import { questionShape } from '@clicker/core/whiteboard/new-shapes';
import { readItems, saveBoard } from '@clicker/phone/src/features/whiteboard/notes';
import { afterRestore } from '@clicker/server/admin/restore';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { openLink } from '../../bench/sync/link';
import { aNote, aStroke } from '../support/notes';
import { syncedPhoneOf, syncInTurn } from '../support/phone';
import { aJpeg } from '../support/pictures';
import { anAskedQuestion, edited, several } from '../support/rows';
import { outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpStudent, signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

async function draw({ store }, note, count) {
  const written = several(count, () => aStroke(note)).map(({ id, shape }, drawnAt) => ({
    id,
    drawnAt,
    shape,
  }));
  await saveBoard(store, { noteId: note.id, title: note.title, stored: [], items: written });
  return written;
}

function itemsOn({ store }, note) {
  return store.read((db) => readItems(db, note.id));
}

test(
  'a board of 2,000 strokes crosses a link of 200 kbit/s, and opens whole',
  { timeout: 120_000 },
  async () => {
    const teacher = await signUpTeacher(server);
    const note = aNote(teacher.user);
    const link = await openLink(server.url, 200_000);
    onTestFinished(link.close);
    const slowly = { ...server, url: link.url };
    const phone = await syncedPhoneOf(slowly, teacher);

    const drawn = await draw(phone, note, 2000);
    await phone.sync();

    expect(await itemsOn(await syncedPhoneOf(slowly, teacher), note)).toEqual(drawn);
  },
);

test('what two devices drew on one board is all kept', async () => {
  const teacher = await signUpTeacher(server);
  const note = aNote(teacher.user);
  const phones = [await syncedPhoneOf(server, teacher), await syncedPhoneOf(server, teacher)];

  for (const phone of phones) await draw(phone, note, 2);
  await syncInTurn(...phones, phones[0]);

  expect(await itemsOn(phones[0], note)).toHaveLength(4);
});

describe("a note's code", () => {
  async function aSharedNote(strokes = 1) {
    const teacher = await signUpTeacher(server);
    const student = await signUpStudent(server);
    const note = aNote(teacher.user);
    await teacher.push({ notes: [note], noteShapes: several(strokes, () => aStroke(note)) });
    await teacher.call(noteEndpoints.share, { noteId: note.id });
    const { shareCode } = await teacher.row('notes', note.id);
    const open = (after = null, code = shareCode) =>
      student.call(noteEndpoints.open, { code, after });
    const fetchPhoto = (pictureId) =>
      student.call(noteEndpoints.picture, { code: shareCode, pictureId });
    return { teacher, note, open, fetchPhoto };
  }

  async function putPhotoOn(note, teacher) {
    const [pictureId, jpeg] = [randomUUID(), aJpeg()];
    const shape = questionShape({ ...anAskedQuestion(), pictureId });
    await teacher.push({ notes: [note], noteShapes: [aStroke(note, { shape })] });
    await teacher.uploadPicture(pictureId, jpeg);
    return { pictureId, base64: Buffer.from(jpeg).toString('base64') };
  }

  test('gives the photo of a question on the note', async () => {
    const { teacher, note, fetchPhoto } = await aSharedNote();

    const { pictureId, base64 } = await putPhotoOn(note, teacher);

    expect(await fetchPhoto(pictureId)).toEqual({ base64 });
  });

  test("gives no photo from the teacher's other notes", async () => {
    const { teacher, fetchPhoto } = await aSharedNote();

    const { pictureId } = await putPhotoOn(aNote(teacher.user), teacher);

    expect(await fetchPhoto(pictureId)).toEqual({ base64: null });
  });

  test('gives the note a page at a time', async () => {
    const { open } = await aSharedNote(250);

    const first = await open();
    const second = await open(first.next);

    expect([first.items.length, second.items.length, second.next]).toEqual([200, 50, null]);
  });

  test.each([
    [
      'it is revoked',
      ({ teacher, note }) => teacher.call(noteEndpoints.stopSharing, { noteId: note.id }),
    ],
    [
      'the note is deleted',
      ({ teacher, note }) => teacher.pushOne('notes', edited(note, { deletedAt: 1 })),
    ],
    ['the server is restored', () => afterRestore(server.db)],
  ])('stops working when %s', async (_when, end) => {
    const shared = await aSharedNote();

    await end(shared);

    expect(await outcomeOf(shared.open())).toBe('wrongCode');
  });

  test('outlasts a rename from a phone that has not heard of it', async () => {
    const { teacher, note, open } = await aSharedNote();

    await teacher.pushOne('notes', edited(note, { title: 'Halves' }));

    expect((await open()).title).toBe('Halves');
  });

  test('cannot be chosen by a phone', async () => {
    const { teacher, open } = await aSharedNote();

    await teacher.pushOne('notes', aNote(teacher.user, { shareCode: 'AAAAAAAA' }));

    expect(await outcomeOf(open(null, 'AAAAAAAA'))).toBe('wrongCode');
  });

  test("shows nothing that another teacher put under the note's id", async () => {
    const { note, open } = await aSharedNote();
    const other = await signUpTeacher(server);

    await other.pushOne('noteShapes', aStroke(note, { ownerId: other.user.id }));

    expect((await open()).items).toHaveLength(1);
  });
});
