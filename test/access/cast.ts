import { aSignUp } from '../support/rows';
import { openClass } from '../support/school';
import type { TestServer } from '../support/server';
import {
  type Client,
  signUp,
  signUpColleague,
  signUpParent,
  signUpWithSlip,
} from '../support/server-client';

export const MEMBERS = ['teacher', 'colleague', 'principal', 'student', 'classmate', 'parent'];

/** Their counterparts in another school. */
const OUTSIDERS = MEMBERS.map((member) => `outside ${member}`);

export const SIGNED_IN = [...MEMBERS, ...OUTSIDERS];
export const EVERYONE = [...SIGNED_IN, 'no token'];

/** A slip made the student's account, and the classmate joined by code. Both have had a lesson. */
async function openSchool(server: TestServer) {
  const principal = await signUp(server, aSignUp({ role: 'principal' }));
  const teacher = await signUpColleague(server, principal);
  const colleague = await signUpColleague(server, principal);
  const room = await openClass(server, teacher);
  const [entry] = room.names;
  const student = await signUpWithSlip(server, await room.slipFor(entry));
  const { student: classmate, entry: classmatesEntry } = await room.join();
  const parent = await signUpParent(server, student);
  const [link] = await parent.rows('parentLinks');
  const { session, sheets } = await room.teach(entry, classmatesEntry);

  const members = { teacher, colleague, principal, student, classmate, parent };
  return { ...room, members, entry, classmatesEntry, link, session, sheets };
}

/** One school's rows, and everyone who might come asking for them. */
export async function gatherCast(server: TestServer) {
  const [school, otherSchool] = await Promise.all([openSchool(server), openSchool(server)]);
  const people: Record<string, Client> = { ...school.members };
  for (const [who, person] of Object.entries(otherSchool.members))
    people[`outside ${who}`] = person;
  return { ...school, ...school.members, people, otherSchool };
}

/** Asks about each in turn, and gives those for whom the answer is yes. */
export async function whoOf(names: string[], can: (who: string) => Promise<boolean>) {
  const able = [];
  for (const who of names) if (await can(who)) able.push(who);
  return able;
}
