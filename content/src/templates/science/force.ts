import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

export const forceOnCar = template({
  id: 'net-force-from-change-in-velocity',
  topicId: 'science-9-force-and-acceleration',
  values: { mass: range(800, 2000, 100), u: range(2, 20), a: range(0.5, 3, 0.5), t: range(2, 10) },
  when: ({ u, a, t }) => Number.isInteger(a * t) && u + a * t <= 30,
  difficulty: ({ a }) => (Number.isInteger(a) ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    gaveAcceleration: {
      en: 'Found the acceleration but did not multiply by the mass.',
      hi: 'त्वरण निकाला, पर द्रव्यमान से गुणा नहीं किया।',
    },
    halved: { en: 'Put a ½ into F = ma.', hi: 'F = ma में ½ लगा दिया।' },
    tookMassAsWeight: {
      en: 'Divided the mass by 10, as if it were a weight in newtons.',
      hi: 'द्रव्यमान को न्यूटन में भार मानकर 10 से भाग दे दिया।',
    },
    forgotTime: {
      en: 'Did not divide the change in velocity by the time.',
      hi: 'वेग में परिवर्तन को समय से भाग नहीं दिया।',
    },
    multipliedByTime: {
      en: 'Multiplied by the time instead of dividing.',
      hi: 'समय से भाग देने के बजाय गुणा कर दिया।',
    },
    usedFinalVelocity: {
      en: 'Used the final velocity, not the change in velocity.',
      hi: 'वेग में परिवर्तन के बजाय अंतिम वेग ले लिया।',
    },
  },
  ask: ({ mass, u, a, t }) => {
    const v = u + a * t;
    const force = mass * a;
    return {
      stem: {
        en: `A car of mass ${mass} kg speeds up uniformly from ${u} m/s to ${v} m/s in ${t} s on a straight road. What is the net force on it?`,
        hi: `सीधी सड़क पर ${mass} kg की एक कार का वेग ${t} s में एकसमान रूप से ${u} m/s से ${v} m/s हो जाता है। उस पर परिणामी बल कितना है?`,
      },
      key: force,
      wrong: {
        gaveAcceleration: a,
        halved: force / 2,
        tookMassAsWeight: force / 10,
        forgotTime: mass * (v - u),
        multipliedByTime: mass * (v - u) * t,
        usedFinalVelocity: Math.round((mass * v) / t),
      },
      steps: [
        `a = (v − u) ÷ t = (${v} − ${u}) ÷ ${t} = ${a} m/s²`,
        `F = ma = ${mass} × ${a} = ${force} N`,
      ],
    };
  },
  show: (force) => `${numeral(force)} N`,
  // The option's work over the distance covered must equal the gain in kinetic energy.
  isRight: (force, { mass, u, a, t }) => {
    const v = u + a * t;
    return isClose((force * (u + v) * t) / 2, (mass * (v * v - u * u)) / 2);
  },
  flashcard: {
    front: {
      en: "What does Newton's second law say about net force?",
      hi: 'न्यूटन के दूसरे नियम से परिणामी बल कितना होता है?',
    },
    back: { en: 'Net force = mass × acceleration', hi: 'परिणामी बल = द्रव्यमान × त्वरण' },
  },
});
