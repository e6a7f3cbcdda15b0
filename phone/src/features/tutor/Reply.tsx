import type { TutorTurn } from '@clicker/core/rows/tutor-turn';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Flag, HeartHandshake } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { NumberedLines } from '../../ui/NumberedLines';
import { Picker } from '../../ui/Picker';
import { RichText } from '../../ui/RichText';
import { Tag } from '../../ui/Tag';
import { ComplaintForm, useTypedComplaint } from '../bank/ComplaintForm';
import { ReadAloudButton } from '../reading-aloud/ReadAloudButton';
import { reportTurn } from './conversations';

interface Props {
  turn: TutorTurn;
  stepsShown: number;
  /** False in a voice conversation, where the microphone would pick up what they do. */
  hasControls: boolean;
  onNextStep: () => void;
}

export function Reply({ turn, stepsShown, hasControls, onNextStep }: Props): ReactNode {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  const typed = useTypedComplaint();
  const report = useWrite(reportTurn, () => setReporting(false));
  const { kind, steps, language } = turn;
  const shown = kind === 'schoolwork' ? steps.slice(0, stepsShown) : steps;

  return (
    <Column gap="small">
      {kind === 'schoolwork' && <NumberedLines lines={shown} />}
      {kind === 'offTopic' && <RichText>{t('tutor.offTopic')}</RichText>}
      {kind === 'distress' && (
        <>
          <RichText>{shown.join('\n')}</RichText>
          <Banner icon={HeartHandshake} message={t('tutor.trustedAdult')} />
        </>
      )}
      {hasControls && (
        <Row gap="none">
          <Fill>
            {shown.length < steps.length && (
              <Button
                kind="tonal"
                label={t('tutor.nextStep', { number: shown.length + 1, total: steps.length })}
                onPress={onNextStep}
              />
            )}
          </Fill>
          {shown.length > 0 && <ReadAloudButton text={shown.join('\n')} language={language} />}
          {turn.complaint ? (
            <Tag tone="quiet" label={t('tutor.reported')} />
          ) : (
            <IconButton icon={Flag} label={t('tutor.report')} onPress={() => setReporting(true)} />
          )}
        </Row>
      )}
      {reporting && (
        <Picker title={t('tutor.report')} scrolls onClose={() => setReporting(false)}>
          <Column padded>
            <RichText color="quietText">{t('tutor.reportDetail')}</RichText>
            <ComplaintForm
              typed={typed}
              busy={report.isPending}
              onSubmit={(complaint) => report.mutate({ turn, complaint })}
            />
          </Column>
        </Picker>
      )}
    </Column>
  );
}
