import { aPhoneSignedIn, aTeacherWithAClass, startQuiz } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, waitFor } from '../support/screens/user';

/** One grey pixel. */
const PHOTO =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';
const PICTURE = /^A picture/;

async function editOffline() {
  const teacher = await aTeacherWithAClass();
  teacher.phone.network.disconnect();
  await openTab('Library');
  await tap('Times tables');
  return teacher;
}

test('a photo taken offline is later shown in class on a second device', async () => {
  const { phone, credentials } = await editOffline();
  phone.nextPicture = { outcome: 'picked', base64: PHOTO };
  await tap('Camera');
  await spoken(PICTURE);
  await tap('Save');
  await text(/changes waiting/);
  phone.network.connect();
  await text('Up to date');

  await startQuiz(await aPhoneSignedIn(credentials));

  expect(await spoken(PICTURE)).toBeOnTheScreen();
});

test('a photo reaches its question after the teacher has turned to another', async () => {
  const { phone } = await editOffline();
  let finishShrinking;
  phone.nextPicture = new Promise((resolve) => (finishShrinking = resolve));
  await tap('Camera');
  await tap('Add question');

  finishShrinking({ outcome: 'picked', base64: PHOTO });
  await tap('Go to question 1', 'tab');

  expect(await spoken(PICTURE)).toBeOnTheScreen();
});

test('the teacher is told of a picture that the server did not take', async () => {
  const { phone } = await editOffline();
  phone.nextPicture = { outcome: 'picked', base64: btoa('No JPEG') };
  await tap('Gallery');
  await spoken(PICTURE);
  await tap('Save');
  await tap(/changes waiting/);

  phone.network.connect();

  expect(await text(/did not take a picture/)).toBeOnTheScreen();
});

test('a camera denied for good offers the settings', async () => {
  const { phone } = await editOffline();
  phone.nextPicture = { outcome: 'blocked' };

  await tap('Camera');
  await tap('Open settings');

  await waitFor(() => expect(phone.radio.openedSettings).toEqual(['app']));
});

describe('a photo taken while Android killed the app', () => {
  async function takeUpTheOffer() {
    const { phone } = await editOffline();
    await tap('Camera');
    await waitFor(() => expect(phone.picked).toEqual(['camera']));
    phone.strandedPhoto = PHOTO;
    await phone.launch();
    await openTab('Library');
    await tap('Times tables');
    await tap('Use the photo you took');
  }

  test('can still be used', async () => {
    await takeUpTheOffer();

    expect(await spoken(PICTURE)).toBeOnTheScreen();
  });

  test('is not offered to someone who did not take it', async () => {
    const { phone } = await editOffline();
    phone.strandedPhoto = PHOTO;

    await phone.launch();
    await openTab('Library');
    await tap('Times tables');
    await tap('Add question');
    await text('Camera');

    expect(screen.queryByText('Use the photo you took')).toBeNull();
  });

  test('is not offered for a second question', async () => {
    await takeUpTheOffer();

    await tap('Add question');
    await text('Camera');

    expect(screen.queryByText('Use the photo you took')).toBeNull();
  });
});
