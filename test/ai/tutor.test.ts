import { MINUTE } from '@clicker/core/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { aDoubt, jobOutcome, startJob } from '../support/ai';
import { inProcess } from '../support/content-in-process';
import { contentTeamOf } from '../support/content-team';
import { anAssignment, aStart } from '../support/homework';
import { modelAnswering } from '../support/model-server';
import { aSheet, aTutorTurn } from '../support/rows';
import { openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';

async function aPupil() {
  const reply = { kind: 'schoolwork', photoText: '', steps: ['Three quarters.'] };
  const { ai, requests } = await modelAnswering('anthropic', [{ json: reply }]);
  const server = await startServer({ ai });
  onTestFinished(server.stop);
  const taught = await openClass(server);
  const { student, entry } = await taught.join();
  const ask = (changes) => startJob(student, { task: 'tutorSteps', input: aDoubt(changes) });
  return { ...taught, server, student, entry, ask, requests };
}

test("a pupil's name and email are taken out of what they type", async () => {
  const { student, ask, requests } = await aPupil();

  await jobOutcome(
    student,
    await ask({ question: 'I am asha rao, asha@example.org. What is 2 + 2?' }),
  );

  expect(JSON.stringify(requests[0].body)).toContain('I am [name], [email]. What is 2 + 2?');
});

test('an address in place of a photo is refused', async () => {
  const { server, ask } = await aPupil();

  expect(await outcomeOf(ask({ photo: `${server.url}/health` }))).toBe('invalidRequest');
});

describe('once a pupil has begun a timed test', () => {
  async function sittingTest() {
    const pupil = await aPupil();
    const timed = anAssignment(pupil.schoolClass, { durationMin: 5 });
    await pupil.teacher.pushOne('assignments', timed);
    await pupil.student.pushOne('assignmentStarts', {
      ...aStart(timed, pupil.entry),
      updatedAt: Date.now(),
    });
    return { ...pupil, timed };
  }

  test('the tutor is closed on every phone', async () => {
    const { ask } = await sittingTest();

    expect(await outcomeOf(ask())).toBe('testRunning');
  });

  test('handing it in opens the tutor', async () => {
    const { student, timed, entry, ask } = await sittingTest();

    await student.pushOne('sheets', aSheet(timed, entry));

    expect(await outcomeOf(ask())).toBe('done');
  });

  test('the end of its time opens the tutor', async () => {
    const { server, ask } = await sittingTest();

    server.clock.moveBy(5 * MINUTE);

    expect(await outcomeOf(ask())).toBe('done');
  });
});

test('the content team reads reported replies, and no others', async () => {
  const { server, student } = await aPupil();
  const complaint = { reason: 'wrongKey', note: null };
  await student.push({
    tutorTurns: [
      aTutorTurn(student.user, { steps: ['It is 5.'], complaint }),
      aTutorTurn(student.user, { steps: ['Private'] }),
    ],
  });

  const { stdout } = await contentTeamOf(server, inProcess).run('tutor-reports');

  expect(stdout).toMatch(/Wrong answer.*1\. It is 5\./s);
  expect(stdout).not.toMatch(/Private|Asha/);
});
