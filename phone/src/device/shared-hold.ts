interface Setting {
  take: () => Promise<void>;
  release: () => Promise<void>;
}

/**
 * Lets several screens hold one setting of the phone, which stays on until the last lets go.
 * A refusal is only logged: Android refuses while it closes the app, and a lesson works without it.
 */
export function sharedHold({ take, release }: Setting): () => () => void {
  const holders = new Set<symbol>();
  return () => {
    const holder = Symbol();
    holders.add(holder);
    if (holders.size === 1) take().catch(console.warn);
    return () => {
      if (holders.delete(holder) && holders.size === 0) release().catch(console.warn);
    };
  };
}
