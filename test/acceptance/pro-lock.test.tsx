import { aTeacherWithPro, openPro } from '../support/screens/pro';
import { aTeacherWithAClass } from '../support/screens/teacher';
import { screen, tap, text } from '../support/screens/user';

test('without Pro, the kit and the games are in sight, locked, and say how to get it', async () => {
  await aTeacherWithAClass();

  await openPro();

  await text(/Ask whoever runs your school's server/);
  expect(screen.getAllByText('Needs Pro')).toHaveLength(7);
  expect(screen.queryByRole('button', { name: /Name picker|Timer|Tug of war/ })).toBeNull();
});

test('Pro holds offline, after a restart too', async () => {
  const { phone } = await aTeacherWithPro();

  phone.network.disconnect();
  await phone.launch();
  await openPro();
  await text('Nobody absent');
  await tap('Name picker');
  await tap('Pick a name');

  expect(await text(/^Pupil \d$/)).toBeVisible();
});
