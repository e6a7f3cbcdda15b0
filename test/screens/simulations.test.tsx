import { fireEvent } from '@testing-library/react-native';
import { server } from '../support/screens/app-phone';
import { aPhoneSignedIn, aTeacher } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text } from '../support/screens/user';
import { signUpStudent } from '../support/server-client';

async function openCatalogue() {
  await aTeacher();
  await openTab('More');
  await tap('Simulations');
}

test.each([
  [/^Floating/, 'Size of the block', 2, 'Weight: 11.8 N'],
  [/^States of matter/, 'Temperature', 120, 'State: Gas'],
  [/^Pendulum/, 'Length', 25, 'One swing, there and back: 1.01 s'],
  [/^Series/, 'Battery', 12, 'Total current: 1.00 A'],
  [/^Lens/, 'Distance of the object', 5, 'To a virtual, upright image: 10.0 cm'],
  [/^Projectile/, 'Angle', 45, 'Distance: 63.8 m'],
])('in %s, the readings follow "%s"', async (simulation, control, value, reading) => {
  await openCatalogue();
  await tap(simulation);
  await tap('Try it', 'tab');

  fireEvent(await spoken(control), 'valueChange', value);

  expect(await spoken(reading)).toBeVisible();
});

test('the catalogue narrows to a grade', async () => {
  await openCatalogue();

  await tap(/^Grade/);
  await tap('Grade 10', 'radio');

  await text('Lens rays');
  expect(screen.queryByText('Pendulum')).toBeNull();
});

test("a student finds one in its chapter's practice", async () => {
  await aPhoneSignedIn((await signUpStudent(server)).credentials);
  await openTab('Practice');
  await tap('Science');
  await tap(/States of Water/);

  await tap(/^States of matter/);

  expect(await text(/^Water boils/)).toBeVisible();
});
