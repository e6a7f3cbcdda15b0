import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { numeral } from '../../maths/numbers';

const GRAVITY = 10;

export const netWorkOnBox = template({
  id: 'net-work-against-friction',
  topicId: 'science-9-work-and-power',
  values: { pull: range(20, 150, 5), friction: range(5, 60, 5), distance: range(2, 25) },
  when: ({ pull, friction }) => friction < pull,
  difficulty: ({ distance }) => (distance <= 5 || distance === 10 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    gaveNetForce: {
      en: 'Found the net force but did not multiply by the distance.',
      hi: 'परिणामी बल निकाला, पर दूरी से गुणा नहीं किया।',
    },
    addedDistance: {
      en: 'Added the distance to the net force instead of multiplying.',
      hi: 'परिणामी बल को दूरी से गुणा करने के बजाय दोनों जोड़ दिए।',
    },
    halved: { en: 'Put a ½ into the formula for work.', hi: 'कार्य के सूत्र में ½ लगा दिया।' },
    ignoredFriction: {
      en: 'Left out the work done by friction.',
      hi: 'घर्षण द्वारा किया गया कार्य छोड़ दिया।',
    },
    addedForces: {
      en: 'Added the forces, though they act in opposite directions.',
      hi: 'विपरीत दिशाओं में लगे बलों को जोड़ दिया।',
    },
    subtractedForceFromWork: {
      en: 'Subtracted the force of friction, not the work it does.',
      hi: 'घर्षण के कार्य के बजाय घर्षण बल घटा दिया।',
    },
  },
  ask: ({ pull, friction, distance }) => {
    const net = pull - friction;
    const work = net * distance;
    return {
      stem: {
        en: `A horizontal force of ${pull} N pulls a box ${distance} m along a floor against ${friction} N of friction. What is the net work done on the box?`,
        hi: `${pull} N का क्षैतिज बल एक बक्से को ${friction} N घर्षण के विरुद्ध फ़र्श पर ${distance} m खींचता है। बक्से पर परिणामी बल कितना कार्य करता है?`,
      },
      key: work,
      wrong: {
        gaveNetForce: net,
        addedDistance: net + distance,
        halved: work / 2,
        ignoredFriction: pull * distance,
        addedForces: (pull + friction) * distance,
        subtractedForceFromWork: pull * distance - friction,
      },
      steps: [
        {
          en: `Net force = ${pull} − ${friction} = ${net} N`,
          hi: `परिणामी बल = ${pull} − ${friction} = ${net} N`,
        },
        `W = F × s = ${net} × ${distance} = ${work} J`,
      ],
    };
  },
  show: (work) => `${numeral(work)} J`,
  // Moves a box from rest. Whatever its mass, it must gain the option as kinetic energy.
  isRight: (work, { pull, friction, distance }) => {
    const mass = 10;
    const acceleration = pull / mass - friction / mass;
    const seconds = Math.sqrt((2 * distance) / acceleration);
    return isClose(work, (mass * (acceleration * seconds) ** 2) / 2);
  },
  flashcard: {
    front: { en: 'How much work does a constant force do?', hi: 'नियत बल कितना कार्य करता है?' },
    back: {
      en: 'Force × displacement in the direction of the force',
      hi: 'बल × बल की दिशा में विस्थापन',
    },
  },
});

export const gainInKineticEnergy = template({
  id: 'gain-in-kinetic-energy',
  topicId: 'science-9-kinetic-and-potential-energy',
  values: { mass: range(40, 100, 2), u: range(1, 8), v: range(3, 12) },
  when: ({ u, v }) => u < v,
  difficulty: ({ mass }) => (mass % 10 === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    forgotSquares: { en: 'Did not square the speeds.', hi: 'चालों का वर्ग नहीं किया।' },
    squaredDifference: {
      en: 'Squared the change in speed instead of subtracting the squares.',
      hi: 'वर्गों को घटाने के बजाय चालों के अंतर का वर्ग कर दिया।',
    },
    forgotMass: { en: 'Left out the mass.', hi: 'द्रव्यमान छोड़ दिया।' },
    forgotHalf: { en: 'Left out the ½ in ½mv².', hi: '½mv² में ½ छोड़ दिया।' },
    gaveFinalEnergy: {
      en: 'Gave the final kinetic energy, not the gain.',
      hi: 'वृद्धि के बजाय अंतिम गतिज ऊर्जा बता दी।',
    },
    addedEnergies: { en: 'Added the two kinetic energies.', hi: 'दोनों गतिज ऊर्जाएँ जोड़ दीं।' },
  },
  ask: ({ mass, u, v }) => {
    const before = (mass * u * u) / 2;
    const after = (mass * v * v) / 2;
    return {
      stem: {
        en: `A cyclist and her cycle have a total mass of ${mass} kg. They speed up from ${u} m/s to ${v} m/s. How much kinetic energy do they gain?`,
        hi: `सवार सहित एक साइकिल का द्रव्यमान ${mass} kg है। इसकी चाल ${u} m/s से ${v} m/s हो जाती है। कुल गतिज ऊर्जा कितनी बढ़ती है?`,
      },
      key: after - before,
      wrong: {
        forgotSquares: (mass * (v - u)) / 2,
        squaredDifference: (mass * (v - u) ** 2) / 2,
        forgotMass: (v * v - u * u) / 2,
        forgotHalf: 2 * (after - before),
        gaveFinalEnergy: after,
        addedEnergies: after + before,
      },
      steps: [
        {
          en: `Before: ½ × ${mass} × ${u}² = ${before} J`,
          hi: `पहले: ½ × ${mass} × ${u}² = ${before} J`,
        },
        {
          en: `After: ½ × ${mass} × ${v}² = ${after} J`,
          hi: `बाद में: ½ × ${mass} × ${v}² = ${after} J`,
        },
        `${after} − ${before} = ${after - before} J`,
      ],
    };
  },
  show: (energy) => `${numeral(energy)} J`,
  // Finds the speed that the option's energy would bring the cycle to.
  isRight: (energy, { mass, u, v }) => isClose(Math.sqrt(u * u + (2 * energy) / mass), v),
  flashcard: {
    front: {
      en: 'What is the kinetic energy of a mass m at speed v?',
      hi: 'v चाल से चलते द्रव्यमान m की गतिज ऊर्जा कितनी होती है?',
    },
    back: '½mv²',
  },
});

export const powerOnStairs = template({
  id: 'power-in-climbing-stairs',
  topicId: 'science-9-work-and-power',
  values: {
    mass: range(35, 70),
    stairs: range(20, 60, 5),
    centimetres: range(15, 20),
    seconds: range(10, 40),
  },
  when: ({ mass, stairs, centimetres, seconds }) =>
    stairs >= seconds &&
    stairs <= 2.5 * seconds &&
    (mass * GRAVITY * stairs * centimetres) % (100 * seconds) === 0,
  difficulty: 'hard',
  numbers: 'decimal',
  mistakes: {
    forgotGravity: {
      en: 'Used the mass in place of the weight.',
      hi: 'भार की जगह द्रव्यमान ले लिया।',
    },
    usedOneStep: { en: 'Used the height of only one step.', hi: 'केवल एक सीढ़ी की ऊँचाई ली।' },
    halved: { en: 'Put a ½ into mgh.', hi: 'mgh में ½ लगा दिया।' },
    gaveWork: {
      en: 'Found the work but did not divide by the time.',
      hi: 'कार्य निकाला, पर समय से भाग नहीं दिया।',
    },
    keptCentimetres: {
      en: 'Did not change centimetres to metres.',
      hi: 'सेंटीमीटर को मीटर में नहीं बदला।',
    },
    tookTenCentimetres: { en: 'Took 1 m as 10 cm.', hi: '1 m को 10 cm मान लिया।' },
  },
  ask: ({ mass, stairs, centimetres, seconds }) => {
    const height = (stairs * centimetres) / 100;
    const work = mass * GRAVITY * height;
    const power = work / seconds;
    return {
      stem: {
        en: `A student of mass ${mass} kg climbs ${stairs} steps, each ${centimetres} cm high, in ${seconds} s. What is her power? (g = ${GRAVITY} m/s²)`,
        hi: `${mass} kg की एक छात्रा ${seconds} s में ${stairs} सीढ़ियाँ चढ़ती है। हर सीढ़ी ${centimetres} cm ऊँची है। उसकी शक्ति कितनी है? (g = ${GRAVITY} m/s²)`,
      },
      key: power,
      wrong: {
        forgotGravity: Math.round(power / GRAVITY),
        usedOneStep: Math.round(power / stairs),
        halved: power / 2,
        gaveWork: work,
        keptCentimetres: power * 100,
        tookTenCentimetres: power * 10,
      },
      steps: [
        `h = ${stairs} × ${centimetres} cm = ${numeral(height)} m`,
        `W = mgh = ${mass} × ${GRAVITY} × ${numeral(height)} = ${numeral(work)} J`,
        `P = W ÷ t = ${numeral(work)} ÷ ${seconds} = ${numeral(power)} W`,
      ],
    };
  },
  show: (power) => `${numeral(power)} W`,
  // Finds how many centimetres the option's power would lift her in that time.
  isRight: (power, { mass, stairs, centimetres, seconds }) =>
    isClose((100 * power * seconds) / (mass * GRAVITY), stairs * centimetres),
  flashcard: {
    front: { en: 'What is power?', hi: 'शक्ति क्या है?' },
    back: { en: 'The rate of doing work. 1 W = 1 J/s.', hi: 'कार्य करने की दर। 1 W = 1 J/s।' },
  },
});
