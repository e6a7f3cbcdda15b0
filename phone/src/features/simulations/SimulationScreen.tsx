import type { SimulationId } from '@clicker/core/simulations/catalogue';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../device/useKeepAwake';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { QuestionCard } from '../attempts/QuestionCard';
import { AskClassButton } from './AskClassButton';
import { CircuitsLab } from './labs/CircuitsLab';
import { FloatingLab } from './labs/FloatingLab';
import { LensLab } from './labs/LensLab';
import { MatterLab } from './labs/MatterLab';
import { PendulumLab } from './labs/PendulumLab';
import { ProjectileLab } from './labs/ProjectileLab';
import { predictionOf } from './prediction';

const LABS: Record<SimulationId, ComponentType> = {
  floating: FloatingLab,
  matter: MatterLab,
  pendulum: PendulumLab,
  circuits: CircuitsLab,
  lens: LensLab,
  projectile: ProjectileLab,
};

const STEPS = ['predict', 'try', 'explain'] as const;

export default function SimulationScreen({ route }: ScreenProps<'Simulation'>): ReactNode {
  const { id } = route.params;
  const { t, i18n } = useTranslation();
  const isTeacher = useAccount().role === 'teacher';
  const [step, setStep] = useState<(typeof STEPS)[number]>('predict');
  const [choice, setChoice] = useState<number | null>(null);
  const question = predictionOf(id, t, i18n.language);
  const Experiment = LABS[id];

  useKeepAwake();

  const next = isTeacher ? (
    <AskClassButton question={question} onAsked={() => setStep('try')} />
  ) : (
    <Button label={t('labs.findOut')} onPress={() => setStep('try')} />
  );
  return (
    <Screen
      wide={step === 'try'}
      scrolls={step !== 'try'}
      keepsEndInSight={step === 'explain'}
      top={
        <>
          <BackBar title={t(`labs.${id}.title`)} />
          <Tabs
            options={STEPS.map((value) => ({ value, label: t(`labs.steps.${value}`) }))}
            value={step}
            onChange={setStep}
          />
        </>
      }
      footer={step === 'predict' && next}
    >
      {step === 'try' ? (
        <Experiment />
      ) : (
        <QuestionCard
          question={question}
          choice={choice}
          keyShown={step === 'explain'}
          onChoose={setChoice}
        />
      )}
      {step === 'explain' && (
        <Column padded>
          <Card title={t('labs.why')}>
            <Text>{t(`labs.${id}.why`)}</Text>
          </Card>
        </Column>
      )}
    </Screen>
  );
}
