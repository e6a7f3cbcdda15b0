import { kelvinOf, particlesAt, stateOf, SUBSTANCES } from '@clicker/core/simulations/matter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Slider } from '../../../ui/Slider';
import { useColors } from '../../../ui/useColors';
import { Lab } from '../Lab';
import { LabChoice } from '../LabChoice';
import { MovingScene } from '../Scene';

const JAR = { x: 70, y: 10, side: 180 };
const RADIUS = 6.5;
const ROOM = JAR.side - 3 * RADIUS;

export function MatterLab(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [name, setName] = useState<keyof typeof SUBSTANCES>('water');
  const [celsius, setCelsius] = useState(-20);
  const substance = SUBSTANCES[name];
  const state = stateOf(substance, celsius);

  /** One path for all the particles, since each element is a native view. */
  function drawAt(travelled: number): ReactNode {
    const dots = particlesAt(state, travelled).map(
      ({ x, y }) =>
        `M${JAR.x + 1.5 * RADIUS + x * ROOM} ${JAR.y + 1.5 * RADIUS + (1 - y) * ROOM}h0.1`,
    );
    return (
      <>
        <Rect
          transform={`translate(${JAR.x} ${JAR.y})`}
          width={JAR.side}
          height={JAR.side}
          rx={8}
          fill={colors.ground}
          stroke={colors.outline}
          strokeWidth={3}
        />
        <Path
          d={dots.join('')}
          stroke={colors.blue}
          strokeWidth={2 * RADIUS}
          strokeLinecap="round"
        />
      </>
    );
  }

  return (
    <Lab
      // Particles move as the square root of the absolute temperature.
      scene={<MovingScene pace={Math.sqrt(kelvinOf(celsius) / kelvinOf(20))} drawAt={drawAt} />}
      readings={[
        { label: t('labs.matter.state'), value: t(`labs.matter.states.${state}`) },
        { label: t('labs.matter.kelvin'), value: `${kelvinOf(celsius).toFixed(0)} K` },
      ]}
    >
      <Slider
        label={t('labs.matter.temperature')}
        valueText={`${celsius} °C`}
        value={celsius}
        range={[-150, 400]}
        onChange={setCelsius}
      />
      <Row wraps gap="none">
        <Button
          kind="plain"
          label={t('labs.matter.melts', { celsius: substance.melts })}
          onPress={() => setCelsius(substance.melts)}
        />
        <Button
          kind="plain"
          label={t('labs.matter.boils', { celsius: substance.boils })}
          onPress={() => setCelsius(substance.boils)}
        />
      </Row>
      <LabChoice
        label={t('labs.matter.substance')}
        names={['water', 'ethanol', 'mercury']}
        labelOf={(each) => t(`labs.substances.${each}`)}
        value={name}
        onChange={setName}
      />
    </Lab>
  );
}
