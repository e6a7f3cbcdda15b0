import { type Circuit, flowIn } from '@clicker/core/simulations/circuits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Text } from 'react-native-svg';
import { Button } from '../../../ui/Button';
import { Slider } from '../../../ui/Slider';
import { useColors } from '../../../ui/useColors';
import { Lab } from '../Lab';
import { LabChoice } from '../LabChoice';
import { Scene } from '../Scene';

const CELL = 'M22 94h36M31 106h18';

const LAYOUTS = {
  series: {
    wires: 'M40 94V50H280V170H40V106',
    places: [
      { x: 120, y: 50 },
      { x: 215, y: 50 },
    ],
  },
  parallel: {
    wires: 'M40 94V30H260V170H40V106M160 30V170',
    places: [
      { x: 160, y: 100 },
      { x: 260, y: 100 },
    ],
  },
};

export function CircuitsLab(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [wiring, setWiring] = useState<Circuit['wiring']>('series');
  const [volts, setVolts] = useState(6);
  const [first, setFirst] = useState(6);
  const [second, setSecond] = useState(6);
  const [isOut, setOut] = useState(false);
  const flow = flowIn({ wiring, volts, ohms: [first, isOut ? Infinity : second] });
  const { wires, places } = LAYOUTS[wiring];

  return (
    <Lab
      scene={
        <Scene>
          <Path
            d={wires + CELL}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {places.map((place, index) => (
            <Bulb
              key={index}
              {...place}
              number={index + 1}
              watts={flow.bulbs[index]?.watts ?? 0}
              isOut={isOut && index === 1}
            />
          ))}
        </Scene>
      }
      readings={[
        { label: t('labs.circuits.current'), value: `${flow.amperes.toFixed(2)} A` },
        {
          label: t('labs.circuits.resistance'),
          value: flow.amperes === 0 ? '∞' : `${flow.ohms.toFixed(1)} Ω`,
        },
        ...flow.bulbs.map(({ amperes }, index) => ({
          label: t('labs.circuits.bulb', { number: index + 1 }),
          value: `${amperes.toFixed(2)} A`,
        })),
      ]}
    >
      <LabChoice
        label={t('labs.circuits.wiring')}
        names={['series', 'parallel']}
        labelOf={(name) => t(`labs.circuits.${name}`)}
        value={wiring}
        onChange={setWiring}
      />
      <Button
        kind="plain"
        label={isOut ? t('labs.circuits.putBack') : t('labs.circuits.takeOut')}
        onPress={() => setOut(!isOut)}
      />
      <Slider
        label={t('labs.circuits.battery')}
        valueText={`${volts} V`}
        value={volts}
        range={[3, 12]}
        onChange={setVolts}
      />
      <Slider
        label={t('labs.circuits.bulb', { number: 1 })}
        valueText={`${first} Ω`}
        value={first}
        range={[2, 20]}
        onChange={setFirst}
      />
      <Slider
        label={t('labs.circuits.bulb', { number: 2 })}
        valueText={`${second} Ω`}
        value={second}
        range={[2, 20]}
        onChange={setSecond}
      />
    </Lab>
  );
}

interface BulbProps {
  x: number;
  y: number;
  number: number;
  watts: number;
  isOut: boolean;
}

function Bulb({ x, y, number, watts, isOut }: BulbProps): ReactNode {
  const colors = useColors();
  // From 0 to nearly 1. The eye sees less and less of each further watt.
  const glow = watts / (watts + 4);
  return (
    <>
      <Circle cx={x} cy={y} r={16 + 30 * glow} fill={colors.gold} fillOpacity={0.2 + 0.5 * glow} />
      <Circle
        cx={x}
        cy={y}
        r={16}
        fill={watts > 0 ? colors.gold : colors.raised}
        stroke={isOut ? colors.faint : colors.text}
        strokeWidth={2}
      />
      {!isOut && (
        <Text
          transform={`translate(${x} ${y + 6})`}
          fontSize={17}
          fontFamily="sans-serif"
          textAnchor="middle"
          fill={watts > 0 ? colors.onGold : colors.text}
        >
          {number}
        </Text>
      )}
    </>
  );
}
