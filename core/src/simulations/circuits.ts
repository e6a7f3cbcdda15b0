export interface Circuit {
  wiring: 'series' | 'parallel';
  volts: number;
  /** One for each bulb. That of a bulb that has been taken out is infinite. */
  ohms: number[];
}

export interface Flow {
  ohms: number;
  amperes: number;
  bulbs: { amperes: number; watts: number }[];
}

export function flowIn({ wiring, volts, ohms }: Circuit): Flow {
  const total =
    wiring === 'series'
      ? ohms.reduce((sum, each) => sum + each, 0)
      : 1 / ohms.reduce((sum, each) => sum + 1 / each, 0);
  const bulbs = ohms.map((own) => {
    const amperes = volts / (wiring === 'series' ? total : own);
    return { amperes, watts: amperes === 0 ? 0 : amperes ** 2 * own };
  });
  return { ohms: total, amperes: volts / total, bulbs };
}
