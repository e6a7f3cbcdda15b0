import { aClass, anAskedQuestion, anEnrollment, aSession, aSheet } from '../support/rows';
import { aTeacher } from '../support/screens/teacher';
import { openTab, tap, waitFor } from '../support/screens/user';

/** The key on Area is A, and on Angles B. Rolls 1 and 2 pressed A and B, and roll 3 was absent. */
async function exportOffline(report, names = ['Asha', 'Bala', 'Chitra']) {
  const { phone } = await aTeacher((user) => {
    const taught = aClass(user);
    const roster = names.map((rosterName, index) =>
      anEnrollment(taught, { rosterName, rollNumber: index + 1 }),
    );
    const questions = ['Area', 'Angles'].map((topicName, correctIndex) => ({
      ...anAskedQuestion(),
      topicName,
      correctIndex,
    }));
    const session = aSession(taught, { questions });
    const sheets = roster.map((pupil, choice) => aSheet(session, pupil, choice));
    Object.assign(sheets[2], { absent: true, answers: [] });
    return { classes: [taught], enrollments: roster.toReversed(), sessions: [session], sheets };
  });
  phone.network.disconnect();

  await openTab('Insights');
  await tap(/^6 A · Mathematics,/);
  await tap('Export');
  await tap(report);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared[0];
}

test('the CSV has one row for each pupil, with accuracy by topic', async () => {
  const csv = await exportOffline('Spreadsheet (CSV)');

  expect(csv.trim().split('\r\n')).toEqual([
    'Roll,Name,Accuracy %,Participation %,Attendance %,Answered,Asked,Not handed in,Angles %,Area %',
    '1,Asha,50,100,100,2,2,0,0,100',
    '2,Bala,50,100,100,2,2,0,100,0',
    '3,Chitra,,,0,0,0,0,,',
  ]);
});

test('a name that starts with = stays text', async () => {
  expect(await exportOffline('Spreadsheet (CSV)', ['=1+1', 'Bala', 'Chitra'])).toContain(
    "1,'=1+1,50",
  );
});

test('a byte-order mark lets Excel read Kannada names', async () => {
  expect(await exportOffline('Spreadsheet (CSV)', ['ಲಕ್ಷ್ಮಿ', 'Bala', 'Chitra'])).toMatch(
    /^\uFEFF.*ಲಕ್ಷ್ಮಿ/s,
  );
});

test('a name in the class report stays text', async () => {
  expect(await exportOffline('Class report (PDF)', ['<i>A & B', 'Bala', 'Chitra'])).toContain(
    '&lt;i&gt;A &amp; B',
  );
});

test('each page for parents names one pupil', async () => {
  const [, ...pages] = (await exportOffline('Reports for parents (PDF)')).split('<section>');

  expect(pages.map((page) => page.match(/Asha|Bala|Chitra/g))).toEqual([
    ['Asha'],
    ['Bala'],
    ['Chitra'],
  ]);
});
