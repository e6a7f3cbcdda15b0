import type { Database } from '../database/connect';
import { setPro } from './pro';
import { afterRestore, signOutEveryone } from './restore';
import { findSchools, invitePrincipal } from './schools';

export interface Command {
  name: string;
  /** What its one argument is, if it takes one. */
  argument?: string;
  summary: string;
  /** Gives the text to print. */
  run: (db: Database, argument: string) => Promise<string>;
}

const COMMANDS: Command[] = [
  {
    name: 'grant-pro',
    argument: 'EMAIL',
    summary: 'Give an account Pro',
    run: (db, email) => setPro(db, email, true),
  },
  {
    name: 'end-pro',
    argument: 'EMAIL',
    summary: "End an account's Pro",
    run: (db, email) => setPro(db, email, false),
  },
  {
    name: 'find-school',
    argument: 'TEXT',
    summary: "List schools by part of their name, or of a staff member's email",
    run: findSchools,
  },
  {
    name: 'invite-principal',
    argument: 'SCHOOL_ID',
    summary: "Print a code with which one person can sign up as the school's principal",
    run: (db, schoolId) => invitePrincipal(db, Date.now(), schoolId),
  },
  {
    name: 'after-restore',
    summary: 'Run after restoring a backup, before starting the server',
    run: afterRestore,
  },
  { name: 'sign-out-everyone', summary: 'End every sign-in', run: signOutEveryone },
];

export const USAGE = [
  'Usage: npm run admin -- COMMAND\n',
  ...COMMANDS.map(
    ({ name, argument = '', summary }) => `  ${name} ${argument}`.padEnd(31) + summary,
  ),
].join('\n');

/** Null unless the words are a command's name and just the argument that it takes. */
export function commandFor([name, ...rest]: string[]): Command | null {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  return command && rest.length === (command.argument ? 1 : 0) ? command : null;
}
