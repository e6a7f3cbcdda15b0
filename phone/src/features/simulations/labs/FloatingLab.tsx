import { buoyancyOf, LIQUIDS, MATERIALS } from '@clicker/core/simulations/floating';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { Slider } from '../../../ui/Slider';
import { useColors } from '../../../ui/useColors';
import { Lab } from '../Lab';
import { LabChoice } from '../LabChoice';
import { Scene } from '../Scene';

const SURFACE = 75;
const FLOOR = 190;
const SIDE_OF_A_LITRE = 40;

const LIQUID_COLORS = { water: 'blue', seaWater: 'blue', oil: 'gold', honey: 'accent' } as const;
const MATERIAL_COLORS = {
  cork: 'shade',
  wood: 'accent',
  ice: 'ground',
  rubber: 'text',
  stone: 'outline',
} as const;

export function FloatingLab(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [material, setMaterial] = useState<keyof typeof MATERIALS>('wood');
  const [liquid, setLiquid] = useState<keyof typeof LIQUIDS>('water');
  const [litres, setLitres] = useState(1);
  const { floats, submerged, weight, upthrust } = buoyancyOf(
    litres,
    MATERIALS[material],
    LIQUIDS[liquid],
  );
  const side = SIDE_OF_A_LITRE * Math.cbrt(litres);
  const bottom = floats ? SURFACE + side * submerged : FLOOR;

  return (
    <Lab
      scene={
        <Scene>
          <Rect
            transform={`translate(${160 - side / 2} ${bottom - side})`}
            width={side}
            height={side}
            rx={3}
            fill={colors[MATERIAL_COLORS[material]]}
            stroke={colors.text}
          />
          <Rect
            transform={`translate(50 ${SURFACE})`}
            width={220}
            height={FLOOR - SURFACE}
            fill={colors[LIQUID_COLORS[liquid]]}
            fillOpacity={0.3}
          />
          <Path
            d={`M50 40V${FLOOR}H270V40`}
            fill="none"
            stroke={colors.outline}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Scene>
      }
      readings={[
        {
          label: t('labs.floating.under', { percent: Math.round(submerged * 100) }),
          value: floats ? t('labs.floating.floats') : t('labs.floating.sinks'),
        },
        { label: t('labs.floating.weight'), value: `${weight.toFixed(1)} N` },
        { label: t('labs.floating.upthrust'), value: `${upthrust.toFixed(1)} N` },
      ]}
    >
      <Slider
        label={t('labs.floating.size')}
        valueText={`${litres} L`}
        value={litres}
        range={[1, 8]}
        onChange={setLitres}
      />
      <LabChoice
        label={t('labs.floating.block', { density: MATERIALS[material] })}
        names={['cork', 'wood', 'ice', 'rubber', 'stone']}
        labelOf={(name) => t(`labs.substances.${name}`)}
        value={material}
        onChange={setMaterial}
      />
      <LabChoice
        label={t('labs.floating.liquid', { density: LIQUIDS[liquid] })}
        names={['water', 'seaWater', 'oil', 'honey']}
        labelOf={(name) => t(`labs.substances.${name}`)}
        value={liquid}
        onChange={setLiquid}
      />
    </Lab>
  );
}
