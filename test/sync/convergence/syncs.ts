import { DAY, MINUTE } from '@clicker/core/durations';
import { expect } from 'vitest';
import { EDITS } from './edits';
import { expectToMatchServer } from './expectations';
import { REQUESTS } from './requests';
import type { Phone, World } from './world';

const PATHS = ['/sync', '/changes'];

/** A fault that this run does not meet must not lie in wait for a later one. */
async function run(phone: Phone) {
  await phone.sync();
  phone.network.mend();
  expect(phone.status().phase).toBeOneOf(['idle', 'offline']);
}

/** These worlds are too small to fill a page of the usual size. */
function shortenNextPage({ dice }: World, phone: Phone) {
  const limit = 1 + dice.below(6);
  phone.network.onNext('/changes', (_send, { url, headers }) => {
    const shortPage = new URL(url);
    shortPage.searchParams.set('limit', String(limit));
    return fetch(shortPage, { headers });
  });
}

/** Checked at once, since a later restart of the pull would cover up a fault. */
async function sync(world: World) {
  const phone = world.dice.pick(world.phones);
  shortenNextPage(world, phone);
  await run(phone);
  await expectToMatchServer(world, phone);
}

function loseRequest({ dice, phones }: World) {
  const phone = dice.pick(phones);
  phone.network.loseNextRequest(dice.pick(PATHS));
  return run(phone);
}

function loseReply({ dice, phones }: World) {
  const phone = dice.pick(phones);
  phone.network.loseNextReply(dice.pick(PATHS));
  return run(phone);
}

function stopMidPull(world: World) {
  const phone = world.dice.pick(world.phones);
  shortenNextPage(world, phone);
  phone.network.loseNextRequest('/changes');
  return run(phone);
}

async function actMidSync(world: World) {
  const { dice, phones } = world;
  const phone = dice.pick(phones);
  const act = dice.pick([...EDITS, ...REQUESTS]);
  let acting;
  phone.network.beforeNextReply(dice.pick(PATHS), () => (acting = act(world)));
  await run(phone);
  // The phone takes a failure in there for a lost reply, so it is raised again here.
  await acting;
}

function restart({ dice, phones }: World) {
  return dice.pick(phones).restart();
}

async function setClockWrong({ dice, phones }: World) {
  dice.pick(phones).clock.moveBy(dice.pick([-365 * DAY, -MINUTE, MINUTE, DAY]));
}

/** Runs of sync, and what goes wrong around them. */
export const SYNCS = [
  sync,
  sync,
  loseRequest,
  loseReply,
  stopMidPull,
  actMidSync,
  restart,
  setClockWrong,
];
