import { z } from 'zod';
import type { Secrets } from '../../device/device';

const KEY = 'accounts';

/** Keeps the list within what secure storage holds under one key. */
export const MAX_ACCOUNTS = 20;

const rememberedSchema = z.object({ ids: z.array(z.string()), currentId: z.string().nullable() });

/** Who is signed in on this phone, between launches. */
type Remembered = z.infer<typeof rememberedSchema>;

export async function recallAccounts(secrets: Secrets): Promise<Remembered> {
  const saved = await secrets.get(KEY);
  return saved === null ? { ids: [], currentId: null } : rememberedSchema.parse(JSON.parse(saved));
}

export function rememberAccounts(secrets: Secrets, remembered: Remembered): Promise<void> {
  return secrets.set(KEY, JSON.stringify(remembered));
}
