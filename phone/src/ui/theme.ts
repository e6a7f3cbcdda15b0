export const lightColors = {
  ground: '#FFFFFF',
  band: '#FFEFE0',
  raised: '#F7F2EE',
  track: '#EFE7E1',
  divider: '#E7DED8',
  outline: '#85766D',
  text: '#221A15',
  quietText: '#62554D',
  accent: '#B54A00',
  onAccent: '#FFFFFF',
  tint: '#FFD9B8',
  onTint: '#552300',
  gold: '#FFC53D',
  onGold: '#3D1A00',
  right: '#17753A',
  wrong: '#B3261E',
  blue: '#1D5FD1',
  shade: '#FFC795',
  faint: '#C9BDB5',
  scrim: '#00000080',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ground: '#171311',
  band: '#2B1D13',
  raised: '#2A2320',
  track: '#2A2320',
  divider: '#3B322D',
  outline: '#9C8D84',
  text: '#F4ECE7',
  quietText: '#C4B6AD',
  accent: '#FFB37E',
  onAccent: '#3D1A00',
  tint: '#5A2C08',
  onTint: '#FFE2CC',
  gold: '#D99A00',
  onGold: '#221A15',
  right: '#7FD79A',
  wrong: '#FFB4AB',
  blue: '#9CC2FF',
  shade: '#86450F',
  faint: '#5C5049',
  scrim: '#000000B3',
};

export const choiceColors = {
  A: { fill: '#1D5FD1', letter: '#FFFFFF' },
  B: { fill: '#F2B01E', letter: '#221A15' },
  C: { fill: '#5B2A86', letter: '#FFFFFF' },
  D: { fill: '#5CC8D7', letter: '#221A15' },
  IDK: { fill: '#5B6470', letter: '#FFFFFF' },
};

export const space = { none: 0, tiny: 4, small: 8, medium: 12, page: 16, large: 24 };

export const radius = { small: 6, field: 12, dialog: 28, pill: 999 };

export const touchHeight = { least: 48, mainButton: 56, row: 64 };

/** Text wider than this is hard to read on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const textVariants = {
  /** Only for the heading of a narrow column. */
  fine: { fontSize: 12, fontWeight: '500' },
  caption: { fontSize: 14, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 17, fontWeight: '400' },
  item: { fontSize: 17, fontWeight: '500' },
  strong: { fontSize: 17, fontWeight: '600' },
  heading: { fontSize: 20, fontWeight: '600' },
  question: { fontSize: 24, fontWeight: '600' },
  count: { fontSize: 40, fontWeight: '700' },
  /** These two are read from the back of the room. */
  poster: { fontSize: 40, fontWeight: '700' },
  clock: { fontSize: 96, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof textVariants;
