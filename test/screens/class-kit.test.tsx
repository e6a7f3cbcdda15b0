import { aJpeg } from '../support/pictures';
import { aTeacherWithPro } from '../support/screens/pro';
import { aPhoneSignedIn, aTeacherWithAClass, getReady } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, waitFor } from '../support/screens/user';

test('the name picker skips an absentee', async () => {
  await aTeacherWithPro({ pupils: 2 });
  await tap('Nobody absent');
  await tap(/Pupil 1/);
  await tap('Close');

  await tap('Name picker');
  await tap('Pick a name');

  await text('Pupil 2');
  expect(await text(/^1 of 1 have had a turn/)).toBeVisible();
});

test('the group maker makes groups of about five', async () => {
  await aTeacherWithPro({ pupils: 15 });

  await tap('Group maker');
  await tap('Mixed by mastery', 'radio');

  expect(await screen.findAllByText(/^(Pupil \d+ \(\d+\)(, )?){5}$/)).toHaveLength(3);
});

test('the timer says when the time is up, though the app was away', async () => {
  const { phone } = await aTeacherWithPro();
  await tap('Timer');
  await tap('Start');

  phone.skipSeconds(5 * 60);

  await waitFor(() => expect(phone.said).toHaveLength(1));
});

test('the scoreboard keeps its points while another tool is used', async () => {
  await aTeacherWithPro();
  await tap('Scoreboard');
  await tap('Give Team 2 a point');
  await tap('Give Team 2 a point');

  await tap('Back');
  await tap('Scoreboard');

  expect(await text('2')).toBeVisible();
});

describe('the activity image', () => {
  async function aTeacherChoosing() {
    const teacher = await aTeacherWithAClass();
    await openTab('More');
    await tap('Settings');
    await tap(/^Activity image/);
    return teacher;
  }

  test('that is chosen opens each quiz', async () => {
    await aTeacherChoosing();

    await tap('A rocket', 'radio');
    await tap('Back');
    await tap('Back');
    await openTab('Classes');
    await getReady();

    expect(await spoken('A rocket')).toBeVisible();
  });

  test("can be the teacher's own, on their other phone too", async () => {
    const teacher = await aTeacherChoosing();
    teacher.phone.nextPicture = {
      outcome: 'picked',
      base64: Buffer.from(aJpeg()).toString('base64'),
    };
    await tap('Gallery');
    await waitFor(async () =>
      teacher.downloadPicture((await teacher.rows('activityImages'))[0].pictureId),
    );

    await aPhoneSignedIn(teacher.credentials);
    await getReady();

    expect(await spoken('Your own picture')).toBeVisible();
  });
});
