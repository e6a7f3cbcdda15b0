import {
  analyseQuestions,
  ANSWERS_TO_JUDGE,
  reliabilityOf,
} from '@clicker/core/insights/question-analysis';
import { plainText } from '@clicker/core/text/formulas';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { List } from '../../ui/List';
import { ListNote, ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { Accuracy } from '../results/Accuracy';
import { findingText } from './finding-text';
import type { Review } from './review';

/** The usual floor for a classroom test. */
const RELIABLE_FROM = 0.7;

export function AnalysedQuestions({
  activity,
  asAsked,
  mirrored,
}: Review & { mirrored: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const analyses = useMemo(
    () => new Map(analyseQuestions(activity).map((each) => [each.question.id, each])),
    [activity],
  );
  const reliability = useMemo(() => reliabilityOf(activity), [activity]);
  const verdict = (reliability ?? 0) >= RELIABLE_FROM ? 'review.reliable' : 'review.unreliable';

  return (
    <List
      items={asAsked.questions}
      keyOf={({ id }) => id}
      renderItem={({ id: questionId, stem, correctIndex }, index) => {
        const analysis = analyses.get(questionId);
        const title = t('results.numberedStem', { number: index + 1, stem: plainText(stem) });
        const open = (): void =>
          navigation.navigate('Question', { activityId: activity.id, questionId, mirrored });
        if (!analysis)
          return (
            <ListRow
              title={title}
              status={<Tag label={t('correction.dropped')} tone="quiet" />}
              onPress={open}
            />
          );

        const { question, findings, tally } = analysis;
        const lines = [
          t('results.answered', { ...tally }),
          question.correctIndex !== correctIndex && t('correction.corrected'),
          ...findings.map((finding) => findingText(finding, t)),
        ];
        const isDoubted = findings.some(({ kind }) => kind === 'checkKey');
        return (
          <ListRow
            title={title}
            detail={lines.filter(Boolean).join('\n')}
            status={isDoubted ? <Tag label={t('review.check')} /> : <Accuracy tally={tally} />}
            onPress={open}
          />
        );
      }}
      footer={
        <>
          {reliability !== null && <ListNote>{t(verdict)}</ListNote>}
          <ListNote>{t('review.judgedFrom', { number: ANSWERS_TO_JUDGE })}</ListNote>
        </>
      }
    />
  );
}
