const MAX_UNDO_STEPS = 100;

export interface History<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
}

export function advanced<State>(history: History<State>, next: State): History<State> {
  if (next === history.present) return history;
  return {
    past: [...history.past, history.present].slice(-MAX_UNDO_STEPS),
    present: next,
    future: [],
  };
}

export function undone<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redone<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
