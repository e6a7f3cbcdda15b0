import { pinWaitMs } from '@clicker/core/accounts/pin';
import { z } from 'zod';
import type { Secrets } from '../../device/device';

// A PIN is kept as it is, in secure storage. Hashing a few digits would protect nothing more.
const savedPinSchema = z.object({
  pin: z.string(),
  wrongTries: z.object({ count: z.int(), lastAt: z.int() }),
});

/** By user id: the wrong tries that a full disk has kept out of secure storage. */
const unstoredTries = new Map<string, z.infer<typeof savedPinSchema>['wrongTries']>();

export type PinCheck = { outcome: 'right' | 'wrong' } | { outcome: 'wait'; waitMs: number };

export async function hasPin(secrets: Secrets, userId: string): Promise<boolean> {
  return (await secrets.get(keyOf(userId))) !== null;
}

export function savePin(secrets: Secrets, userId: string, pin: string): Promise<void> {
  unstoredTries.delete(userId);
  return secrets.set(keyOf(userId), JSON.stringify({ pin, wrongTries: { count: 0, lastAt: 0 } }));
}

export function forgetPin(secrets: Secrets, userId: string): Promise<void> {
  return secrets.remove(keyOf(userId));
}

export async function checkPin(
  secrets: Secrets,
  userId: string,
  typed: string,
  now: number,
): Promise<PinCheck> {
  const saved = await secrets.get(keyOf(userId));
  if (saved === null) return { outcome: 'wrong' };

  const { pin, wrongTries: storedTries } = savedPinSchema.parse(JSON.parse(saved));
  const wrongTries = unstoredTries.get(userId) ?? storedTries;
  const waitMs = pinWaitMs(wrongTries, now);
  if (waitMs > 0) return { outcome: 'wait', waitMs };

  if (typed === pin) {
    // On a full disk the wrong tries stay counted, and the right PIN must still open.
    if (wrongTries.count > 0) await savePin(secrets, userId, pin).catch(() => undefined);
    return { outcome: 'right' };
  }
  const raised = { count: wrongTries.count + 1, lastAt: now };
  try {
    await secrets.set(keyOf(userId), JSON.stringify({ pin, wrongTries: raised }));
    unstoredTries.delete(userId);
  } catch {
    unstoredTries.set(userId, raised);
  }
  return { outcome: 'wrong' };
}

function keyOf(userId: string): string {
  return `pin.${userId}`;
}
