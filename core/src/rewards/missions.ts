import { dayNumberOf, type DayOfWork } from './days';

export type Goal = 'answered' | 'correct' | 'topics' | 'mockTests';

interface Task {
  goal: Goal;
  target: number;
}

export interface Mission extends Task {
  progress: number;
  done: boolean;
}

/**
 * A day's three missions are the next one of each rota. Coins are counted from past days' missions
 * too, so a change here must apply only from a date that is still to come.
 */
const ROTAS: Task[][] = [
  [5, 10, 15].map((target) => ({ goal: 'answered', target })),
  [8, 5, 12, 6, 10].map((target) => ({ goal: 'correct', target })),
  [
    { goal: 'topics', target: 2 },
    { goal: 'topics', target: 4 },
    { goal: 'mockTests', target: 1 },
    { goal: 'topics', target: 3 },
  ],
];

export function missionsOn(date: string, work: Pick<DayOfWork, Goal> | undefined): Mission[] {
  const turn = dayNumberOf(date);
  return ROTAS.flatMap((rota) => rota[turn % rota.length] ?? []).map(({ goal, target }) => {
    const progress = Math.min(work?.[goal] ?? 0, target);
    return { goal, target, progress, done: progress === target };
  });
}
