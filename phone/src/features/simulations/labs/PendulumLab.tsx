import { GRAVITY, periodOf, radians, swingAt } from '@clicker/core/simulations/motion';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';
import { Slider } from '../../../ui/Slider';
import { useColors } from '../../../ui/useColors';
import { Lab } from '../Lab';
import { LabChoice } from '../LabChoice';
import { MovingScene } from '../Scene';

const PIVOT = { x: 160, y: 10 };
const UNITS_PER_CM = 0.85;

export function PendulumLab(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [centimetres, setCentimetres] = useState(150);
  const [grams, setGrams] = useState(200);
  const [angle, setAngle] = useState(20);
  const [world, setWorld] = useState<keyof typeof GRAVITY>('earth');
  const pendulum = { length: centimetres / 100, angle, gravity: GRAVITY[world] };
  const period = periodOf(pendulum);

  /** The clock counts swings, so that a new period does not make the bob jump. */
  function drawAt(swings: number): ReactNode {
    const swing = radians(swingAt(pendulum, swings * period));
    const x = PIVOT.x + centimetres * UNITS_PER_CM * Math.sin(swing);
    const y = PIVOT.y + centimetres * UNITS_PER_CM * Math.cos(swing);
    return (
      <>
        <Line
          x1={120}
          y1={PIVOT.y}
          x2={200}
          y2={PIVOT.y}
          stroke={colors.outline}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Line
          x1={PIVOT.x}
          y1={PIVOT.y}
          x2={PIVOT.x}
          y2={195}
          stroke={colors.faint}
          strokeDasharray="4 4"
        />
        <Line x1={PIVOT.x} y1={PIVOT.y} x2={x} y2={y} stroke={colors.text} strokeWidth={1.5} />
        <Circle cx={x} cy={y} r={1.8 * Math.cbrt(grams)} fill={colors.accent} />
      </>
    );
  }

  return (
    <Lab
      scene={<MovingScene pace={1 / period} drawAt={drawAt} />}
      readings={[
        { label: t('labs.pendulum.period'), value: `${period.toFixed(2)} s` },
        { label: t('labs.pendulum.perMinute'), value: (60 / period).toFixed(1) },
      ]}
    >
      <Slider
        label={t('labs.pendulum.mass')}
        valueText={`${grams} g`}
        value={grams}
        range={[50, 1000]}
        step={50}
        onChange={setGrams}
      />
      <Slider
        label={t('labs.pendulum.length')}
        valueText={`${centimetres} cm`}
        value={centimetres}
        range={[25, 200]}
        step={5}
        onChange={setCentimetres}
      />
      <Slider
        label={t('labs.angle')}
        valueText={`${angle}°`}
        value={angle}
        range={[5, 60]}
        step={5}
        onChange={setAngle}
      />
      <LabChoice
        label={t('labs.world')}
        names={['earth', 'moon', 'mars']}
        labelOf={(name) => t(`labs.worlds.${name}`)}
        value={world}
        onChange={setWorld}
      />
    </Lab>
  );
}
