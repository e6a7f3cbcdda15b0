import { DAY } from '@clicker/core/durations';
import { discardRefusal, readRefusals } from '@clicker/phone/src/sync/refusals';
import { afterAll, test } from 'vitest';
import { syncInTurn } from '../../support/phone';
import { startServer } from '../../support/server';
import { EDITS } from './edits';
import { expectEachAnswerStoredOrRefused, expectToMatchServer } from './expectations';
import { REQUESTS } from './requests';
import { SYNCS } from './syncs';
import { openWorld } from './world';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEED_COUNT = Number(process.env.CONVERGENCE_SEEDS ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const MOVES_PER_SEED = 40;
const MOVE_MS = 5000;

const server = await startServer();
afterAll(server.stop);

test.for(SEEDS)('three phones converge from seed %i', async (seed, { onTestFailed }) => {
  // A day to each seed, or a long run would meet the limit on sign-ups.
  server.clock.moveBy(DAY);
  const world = await openWorld(server, seed);
  const played = [];
  onTestFailed(() => console.error(`Seed ${seed} played: ${played.join(', ')}`));

  while (played.length < MOVES_PER_SEED) {
    const move = world.dice.pick(world.dice.pick([EDITS, EDITS, SYNCS, SYNCS, SYNCS, REQUESTS]));
    played.push(move.name);
    server.clock.moveBy(MOVE_MS);
    await move(world);
  }
  await syncInTurn(...world.teachersPhones, ...world.phones);

  await expectEachAnswerStoredOrRefused(world);
  for (const phone of world.phones) {
    await discardAllRefusals(phone);
    await expectToMatchServer(world, phone);
  }
});

async function discardAllRefusals({ store }) {
  for (const { entryId } of await store.read(readRefusals)) await discardRefusal(store, entryId);
}
