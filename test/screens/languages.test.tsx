import { act } from '@testing-library/react-native';
import hi from '../../phone/src/i18n/hi.json';
import kn from '../../phone/src/i18n/kn.json';
import ur from '../../phone/src/i18n/ur.json';
import { AppPhone } from '../support/screens/app-phone';
import { aTeacher } from '../support/screens/teacher';
import { openTab, screen, tap, text, waitFor } from '../support/screens/user';

async function aPhoneSetTo(...languages) {
  const phone = new AppPhone();
  phone.languages = languages;
  await phone.launch();
  return phone;
}

test("the app opens in the first of the phone's languages that it has", async () => {
  await aPhoneSetTo('ta-IN', 'kn-IN', 'en-IN');

  expect(await text(kn.account.tagline)).toBeVisible();
});

test("it follows when the phone's language is changed", async () => {
  const phone = await aPhoneSetTo('kn-IN');
  await text(kn.account.tagline);

  phone.languages = ['hi-IN'];
  await act(async () => phone.moveApp('active'));

  expect(await text(hi.account.tagline)).toBeVisible();
});

test("a chosen language stands over the phone's, after a restart too", async () => {
  const phone = await aPhoneSetTo('en-IN');
  await tap(/^Language/);
  await tap('ಕನ್ನಡ', 'radio');
  await text(kn.language.note);

  await phone.launch();

  expect(await text(kn.account.tagline)).toBeVisible();
});

test('Urdu is laid out from the right', async () => {
  await aPhoneSetTo('ur-IN');

  await text(new RegExp(ur.account.tagline));

  expect(JSON.stringify(screen.toJSON())).toContain('"direction":"rtl"');
});

test('the choice reaches the server, for its mails', async () => {
  const teacher = await aTeacher();
  await openTab('More');
  await tap(/^Language/);

  await tap('ಕನ್ನಡ', 'radio');

  await waitFor(async () =>
    expect(await teacher.rows('users')).toMatchObject([{ language: 'kn' }]),
  );
});
