import type { Figure } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { circle, label, line, rectangle } from './shapes';

const SCALE_LEFT = 44;
const WIDTH_OF_DEGREE = 12.8;

/** 20 °C of a scale from `lowest`, numbered every 10 °C, with a small mark at every `division`. */
export function laboratoryThermometer(lowest: number, division: number, reading: number): Figure {
  const xOf = (degrees: number): number => SCALE_LEFT + (degrees - lowest) * WIDTH_OF_DEGREE;
  const marks = wholeNumbers(0, 20 / division).map((mark) => {
    const degrees = lowest + mark * division;
    return line([
      [xOf(degrees), 54 - lengthOfMark(degrees)],
      [xOf(degrees), 54],
    ]);
  });
  const numbers = [lowest, lowest + 10, lowest + 20].map((degrees) =>
    label([xOf(degrees), 20], degrees),
  );
  return {
    height: 100,
    shapes: [
      rectangle([24, 54], 290, 12),
      rectangle([24, 56], xOf(reading) - 24, 8, { fill: 'accent', stroke: 'none' }),
      circle([17, 60], 13, { fill: 'accent' }),
      ...marks,
      ...numbers,
      label([300, 84], '°C'),
    ],
  };
}

function lengthOfMark(degrees: number): number {
  if (degrees % 10 === 0) return 22;
  return degrees % 5 === 0 ? 16 : 10;
}
