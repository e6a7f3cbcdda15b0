import { imageOf } from '@clicker/core/simulations/lens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { Slider } from '../../../ui/Slider';
import { useColors } from '../../../ui/useColors';
import { Lab } from '../Lab';
import { LabChoice } from '../LabChoice';
import { Scene } from '../Scene';

const UNITS_PER_CM = 3.6;
const OBJECT_TOP = -30;
const PAST_THE_EDGE = 1600;
const LEAST_ZOOM = 0.25;

const LENSES = {
  convex: 'M0 -80Q20 0 0 80Q-20 0 0 -80Z',
  concave: 'M-10 -80H10Q-5 0 10 80H-10Q5 0 -10 -80Z',
};

export function LensLab(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<keyof typeof LENSES>('convex');
  const [focus, setFocus] = useState(10);
  const [distance, setDistance] = useState(25);
  const focalLength = kind === 'convex' ? focus : -focus;
  const image = imageOf(distance, focalLength);

  return (
    <Lab
      scene={<Rays distance={distance} focalLength={focalLength} outline={LENSES[kind]} />}
      readings={
        image
          ? [
              {
                label: image.distance > 0 ? t('labs.lens.real') : t('labs.lens.virtual'),
                value: `${Math.abs(image.distance).toFixed(1)} cm`,
              },
              {
                label: t('labs.lens.size'),
                value: `${Math.abs(image.magnification).toFixed(2)} ×`,
              },
            ]
          : [{ label: t('labs.lens.noImage'), value: '∞' }]
      }
    >
      <Slider
        label={t('labs.lens.distance')}
        valueText={`${distance} cm`}
        value={distance}
        range={[2, 40]}
        onChange={setDistance}
      />
      <Slider
        label={t('labs.lens.focalLength')}
        valueText={`${focus} cm`}
        value={focus}
        range={[5, 20]}
        onChange={setFocus}
      />
      <LabChoice
        label={t('labs.lens.kind')}
        names={['convex', 'concave']}
        labelOf={(name) => t(`labs.lens.${name}`)}
        value={kind}
        onChange={setKind}
      />
    </Lab>
  );
}

/** Drawn from the centre of the lens. */
function Rays({
  distance,
  focalLength,
  outline,
}: {
  distance: number;
  focalLength: number;
  outline: string;
}): ReactNode {
  const colors = useColors();
  const image = imageOf(distance, focalLength);
  const objectX = -distance * UNITS_PER_CM;
  const focusX = focalLength * UNITS_PER_CM;
  const throughFocus = `M${objectX} ${OBJECT_TOP}H0L${PAST_THE_EDGE} ${OBJECT_TOP * (1 - PAST_THE_EDGE / focusX)}`;
  const throughCentre = `M${objectX} ${OBJECT_TOP}L${PAST_THE_EDGE} ${(OBJECT_TOP * PAST_THE_EDGE) / objectX}`;
  const tip = image && { x: image.distance * UNITS_PER_CM, y: OBJECT_TOP * image.magnification };
  const zoom = tip
    ? Math.max(LEAST_ZOOM, Math.min(1, 150 / Math.abs(tip.x), 92 / Math.abs(tip.y)))
    : 1;

  return (
    <Scene>
      <G
        transform={`translate(160 100) scale(${zoom})`}
        strokeWidth={1.2 / zoom}
        fill="none"
        strokeLinecap="round"
      >
        <Path d={`M${-PAST_THE_EDGE} 0H${PAST_THE_EDGE}`} stroke={colors.outline} />
        <Path d={outline} fill={colors.blue} fillOpacity={0.2} stroke={colors.blue} />
        {[-2, -1, 1, 2].map((times) => (
          <Circle
            key={times}
            cx={times * focusX}
            cy={0}
            r={3 / Math.abs(times)}
            fill={colors.text}
          />
        ))}
        <Path d={throughFocus + throughCentre} stroke={colors.accent} />
        <Path d={arrowTo(objectX, OBJECT_TOP)} stroke={colors.text} strokeWidth={3 / zoom} />
        {tip && <Path d={arrowTo(tip.x, tip.y)} stroke={colors.blue} strokeWidth={3 / zoom} />}
        {tip && tip.x < 0 && (
          <Path
            d={`M0 ${OBJECT_TOP}L${tip.x} ${tip.y}L0 0`}
            stroke={colors.accent}
            strokeDasharray="4 4"
          />
        )}
      </G>
    </Scene>
  );
}

function arrowTo(x: number, y: number): string {
  const barb = -6 * Math.sign(y);
  return `M${x} 0V${y}m-5 ${barb}l5 ${-barb}l5 ${barb}`;
}
