export const SIMULATION_IDS = [
  'floating',
  'matter',
  'pendulum',
  'circuits',
  'lens',
  'projectile',
] as const;

export type SimulationId = (typeof SIMULATION_IDS)[number];

interface Simulation {
  /** The bank's topics that it shows, by grade. */
  topicIds: Partial<Record<number, string[]>>;
  /** The right option of its "predict first" question. */
  correctIndex: number;
}

export const SIMULATIONS: Record<SimulationId, Simulation> = {
  floating: {
    correctIndex: 2,
    topicIds: {
      4: ['evs-4-floating-and-sinking'],
      6: ['science-6-properties-of-materials'],
      8: ['science-8-density'],
    },
  },
  matter: {
    correctIndex: 1,
    topicIds: {
      3: ['evs-3-solids-liquids-gases'],
      5: ['evs-5-water-cycle'],
      6: ['science-6-states-of-water'],
      8: ['science-8-particles-of-matter', 'science-8-solids-liquids-and-gases'],
    },
  },
  pendulum: {
    correctIndex: 2,
    topicIds: {
      6: ['science-6-kinds-of-motion'],
      7: ['science-7-measuring-time'],
      9: ['science-9-kinetic-and-potential-energy'],
    },
  },
  circuits: {
    correctIndex: 0,
    topicIds: {
      7: ['science-7-electric-circuits'],
      10: ['science-10-ohms-law', 'science-10-series-and-parallel'],
    },
  },
  lens: {
    correctIndex: 0,
    topicIds: { 8: ['science-8-lenses'], 10: ['science-10-refraction-and-lenses'] },
  },
  projectile: {
    correctIndex: 1,
    topicIds: { 9: ['science-9-describing-motion', 'science-9-motion-graphs-and-equations'] },
  },
};

export function gradesOf(id: SimulationId): number[] {
  return Object.keys(SIMULATIONS[id].topicIds).map(Number);
}

export function simulationsOn(topicIds: readonly string[]): SimulationId[] {
  return SIMULATION_IDS.filter((id) =>
    Object.values(SIMULATIONS[id].topicIds).some((own) =>
      own?.some((topicId) => topicIds.includes(topicId)),
    ),
  );
}
