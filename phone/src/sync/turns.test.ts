import { Mutex } from 'async-mutex';
import { expect, test, vi } from 'vitest';
import { inTurn } from './turns';

test('one account finishes before the next begins', async () => {
  const [turns, { signal }, steps] = [new Mutex(), new AbortController(), []];
  const work = (name) => async () => {
    steps.push(`${name} begins`);
    await new Promise(setImmediate);
    steps.push(`${name} ends`);
  };

  await Promise.all([inTurn(turns, signal, work('Asha')), inTurn(turns, signal, work('Bala'))]);

  expect(steps).toEqual(['Asha begins', 'Asha ends', 'Bala begins', 'Bala ends']);
});

test("signing out does not wait for another account's sync", async () => {
  const [turns, signOut, work] = [new Mutex(), new AbortController(), vi.fn()];
  await turns.acquire();
  const waiting = inTurn(turns, signOut.signal, work);

  signOut.abort();
  await waiting;

  expect(work).not.toHaveBeenCalled();
});
