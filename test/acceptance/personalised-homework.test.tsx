import { SEQUENCES } from '../support/homework';
import { aPracticeSheet } from '../support/practice';
import { aFamilyInAClass } from '../support/screens/family';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { tap, text, waitFor } from '../support/screens/user';

async function assignToAPupilWeakInSequences() {
  const family = await aFamilyInAClass();
  const { teacher, student } = family;
  await student.pushOne('practiceSheets', aPracticeSheet(student.user, { marks: '00100' }));
  await aPhoneSignedIn(teacher.credentials);

  await tap('6 A');
  await tap('Assignments', 'tab');
  await tap('Assign work');
  await tap(/^Chapter/);
  await tap('Patterns in Mathematics', 'radio');
  await tap(/^Topic/);
  await tap('Relations among sequences', 'radio');
  await tap(/Personalised/, 'switch');
  await tap('Preview');
  await text('6 × Number sequences (weak) 4 × Relations among sequences');
  await tap('Assign');
  await waitFor(async () => expect(await student.rows('assignments')).toHaveLength(1));
  return family;
}

test('six of ten personalised questions come from the weak topic', async () => {
  const { student } = await assignToAPupilWeakInSequences();

  const [{ questions }] = await student.rows('assignmentItems');

  expect(questions).toHaveLength(10);
  expect(questions.filter(({ topicId }) => topicId === SEQUENCES)).toHaveLength(6);
});

test('the parent receives a notification', async () => {
  const { parent } = await assignToAPupilWeakInSequences();

  const phone = await aPhoneSignedIn(parent.credentials);

  expect(phone.alerts.tray.getState().alerts).toMatchObject([{ title: 'Homework for Asha Rao' }]);
});
