import type { Bilingual } from '../bilingual';
import type { Solid } from '../figures/solids';

export interface EverydayThing {
  /** With its article. */
  en: string;
  /** In the form that goes before a postposition: पासे, not पासा. */
  hi: string;
  solid: Solid;
}

export const EVERYDAY_THINGS: EverydayThing[] = [
  { en: 'a ball', hi: 'गेंद', solid: 'sphere' },
  { en: 'a marble', hi: 'कंचे', solid: 'sphere' },
  { en: 'a laddoo', hi: 'लड्डू', solid: 'sphere' },
  { en: 'an orange', hi: 'संतरे', solid: 'sphere' },
  { en: 'a matchbox', hi: 'माचिस की डिब्बी', solid: 'cuboid' },
  { en: 'a brick', hi: 'ईंट', solid: 'cuboid' },
  { en: 'a thick book', hi: 'मोटी किताब', solid: 'cuboid' },
  { en: 'a shoe box', hi: 'जूते के डिब्बे', solid: 'cuboid' },
  { en: 'a drum', hi: 'ड्रम', solid: 'cylinder' },
  { en: 'a torch cell', hi: 'टॉर्च के सेल', solid: 'cylinder' },
  { en: 'a piece of pipe', hi: 'पाइप के टुकड़े', solid: 'cylinder' },
  { en: 'a birthday cap', hi: 'जन्मदिन की टोपी', solid: 'cone' },
  { en: 'an ice-cream cone', hi: 'आइसक्रीम के कोन', solid: 'cone' },
  { en: 'a funnel', hi: 'कीप', solid: 'cone' },
  { en: 'a Ludo dice', hi: 'लूडो के पासे', solid: 'cube' },
];

/** Written apart from the list above, so that each checks the other. */
const EXAMPLES: Record<Solid, RegExp> = {
  cube: /dice/,
  cuboid: /box|book|brick/,
  cylinder: /pipe|cell|drum/,
  cone: /cone|cap|funnel/,
  sphere: /orange|laddoo|marble|ball/,
};

export function isExampleOf(solid: Solid, thing: EverydayThing): boolean {
  return EXAMPLES[solid].test(thing.en);
}

export const SOLID_LOOKS: Record<Solid, Bilingual> = {
  cube: {
    en: 'This shape has 6 flat faces, all alike.',
    hi: 'इस आकार के 6 सपाट फलक होते हैं, सब एक जैसे।',
  },
  cuboid: {
    en: 'This shape is flat all over, like a long box.',
    hi: 'यह आकार लंबे डिब्बे की तरह हर ओर से सपाट होता है।',
  },
  cylinder: {
    en: 'This shape is long and round, with two ends alike.',
    hi: 'यह आकार लंबा और गोल होता है। इसके दोनों सिरे एक जैसे होते हैं।',
  },
  cone: {
    en: 'This shape is round at one end and narrows to a tip.',
    hi: 'यह आकार एक सिरे पर गोल और दूसरे पर नुकीला होता है।',
  },
  sphere: { en: 'This shape is round all over.', hi: 'यह आकार हर ओर से गोल होता है।' },
};

/** What a pupil who chose each solid wrongly took the thing to be. */
export const SOLID_MIX_UPS = {
  cuboid: {
    en: 'Took it to be flat all over, like a long box.',
    hi: 'उसे लंबे डिब्बे की तरह हर ओर से सपाट मान लिया।',
  },
  cylinder: { en: 'Took it to have two round ends alike.', hi: 'उसके दोनों सिरे एक जैसे गोल मान लिए।' },
  cone: {
    en: 'Took it to have a round end and a tip.',
    hi: 'उसका एक सिरा गोल और दूसरा नुकीला मान लिया।',
  },
  sphere: { en: 'Took it to be round all over.', hi: 'उसे हर ओर से गोल मान लिया।' },
};
