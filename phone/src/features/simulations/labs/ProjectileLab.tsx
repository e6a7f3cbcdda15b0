import { flightOf, GRAVITY, positionAt, type Throw } from '@clicker/core/simulations/motion';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Polyline } from 'react-native-svg';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/useColors';
import { Lab } from '../Lab';
import { LabChoice } from '../LabChoice';
import { MovingScene } from '../Scene';

const START = { x: 15, y: 180 };
const FIELD_WIDTH = 290;
const TOP_SPEED = 25;
const PATH_STEPS = 30;
const REST_SECONDS = 1;

export function ProjectileLab(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [angle, setAngle] = useState(60);
  const [speed, setSpeed] = useState(TOP_SPEED);
  const [world, setWorld] = useState<keyof typeof GRAVITY>('earth');
  const thrown = { angle, speed, gravity: GRAVITY[world] };
  const flight = flightOf(thrown);
  // The field is as long as the longest throw on that world.
  const unitsPerMetre = FIELD_WIDTH / flightOf({ ...thrown, angle: 45, speed: TOP_SPEED }).range;

  function pointAt(of: Throw, seconds: number): [number, number] {
    const { x, y } = positionAt(of, seconds);
    return [START.x + x * unitsPerMetre, START.y - y * unitsPerMetre];
  }

  function pathOf(of: Throw): string {
    const { time } = flightOf(of);
    return Array.from({ length: PATH_STEPS + 1 }, (_empty, step) =>
      pointAt(of, (time * step) / PATH_STEPS),
    ).join(' ');
  }

  const path = pathOf(thrown);
  const pathOnEarth = pathOf({ ...thrown, gravity: GRAVITY.earth });

  function drawAt(seconds: number): ReactNode {
    const [x, y] = pointAt(thrown, Math.min(seconds % (flight.time + REST_SECONDS), flight.time));
    return (
      <>
        <Line
          x1={5}
          y1={START.y + 9}
          x2={315}
          y2={START.y + 9}
          stroke={colors.right}
          strokeWidth={4}
          strokeLinecap="round"
        />
        {world !== 'earth' && (
          <Polyline points={pathOnEarth} fill="none" stroke={colors.blue} strokeWidth={2} />
        )}
        <Polyline
          points={path}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Circle cx={x} cy={y} r={7} fill={colors.accent} />
      </>
    );
  }

  return (
    <Lab
      scene={<MovingScene drawAt={drawAt} />}
      readings={[
        { label: t('labs.projectile.range'), value: `${flight.range.toFixed(1)} m` },
        { label: t('labs.projectile.height'), value: `${flight.height.toFixed(1)} m` },
        { label: t('labs.projectile.time'), value: `${flight.time.toFixed(1)} s` },
      ]}
    >
      <Slider
        label={t('labs.angle')}
        valueText={`${angle}°`}
        value={angle}
        range={[5, 90]}
        step={5}
        onChange={setAngle}
      />
      <Slider
        label={t('labs.projectile.speed')}
        valueText={`${speed} m/s`}
        value={speed}
        range={[5, TOP_SPEED]}
        onChange={setSpeed}
      />
      <LabChoice
        label={t('labs.world')}
        names={['earth', 'moon', 'mars']}
        labelOf={(name) => t(`labs.worlds.${name}`)}
        value={world}
        onChange={setWorld}
      />
      {world !== 'earth' && (
        <Text variant="caption" color="blue">
          {t('labs.projectile.onEarth')}
        </Text>
      )}
    </Lab>
  );
}
