import type { Difficulty } from '@clicker/core/rows/question-details';
import { simulationsOn } from '@clicker/core/simulations/catalogue';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Play } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { languageAmong, readChapterStock } from '../bank/bank';
import { DownloadRow } from '../bank/DownloadRow';
import { DifficultyChips, LanguageChips } from '../bank/DrawChoices';
import { pathOf } from '../curriculum/syllabus';
import { readOwnRecords } from '../progress/history';
import { TopicRow } from '../progress/TopicRow';
import { SimulationRow } from '../simulations/SimulationRow';
import { useBeginRound } from './useBeginRound';

export default function PracticeChapterScreen({
  route,
}: ScreenProps<'PracticeChapter'>): ReactNode {
  const { course, chapterKey, name, childName } = route.params;
  const { t } = useTranslation();
  const beginRound = useBeginRound(childName);
  const stock = useReadInSight(readChapterStock, [...pathOf(course), chapterKey]);
  const records = useReadInSight(readOwnRecords, useAccount().id).data;
  const [difficulty, setDifficulty] = useState<Difficulty | null>(null);
  const [chosenLanguage, setLanguage] = useState<string>();
  if (!stock.data) return <LoadingScreen query={stock} />;

  const { topics, languages, downloadedCount } = stock.data;
  const allIds = topics.map(({ key }) => key);
  const simulations = childName ? [] : simulationsOn(allIds);
  const language = languageAmong(languages, chosenLanguage);
  const begin = (title: string, topicIds: string[]): void =>
    beginRound({ course, title, topicIds, difficulty, language });

  return (
    <Screen
      top={<BackBar title={name} />}
      scrolls={false}
      footer={
        <Button
          icon={Play}
          label={t('practice.wholeChapter')}
          onPress={() => begin(name, allIds)}
        />
      }
    >
      <List
        header={
          <>
            <Column padded gap="small">
              <DifficultyChips value={difficulty} onChange={setDifficulty} />
              <LanguageChips languages={languages} value={language} onChange={setLanguage} />
            </Column>
            <ListHeading title={t('practice.topics')} />
          </>
        }
        items={topics}
        keyOf={({ key }) => key}
        renderItem={(topic) => {
          const open = (): void => begin(topic.name, [topic.key]);
          if (childName) return <ListRow title={topic.name} onPress={open} />;
          return <TopicRow name={topic.name} mastery={records?.get(topic.key)} onPress={open} />;
        }}
        footer={
          <>
            {simulations.length > 0 && <ListHeading title={t('labs.title')} />}
            {simulations.map((id) => (
              <SimulationRow key={id} id={id} />
            ))}
            <DownloadRow topicIds={allIds} downloadedCount={downloadedCount} />
          </>
        }
      />
    </Screen>
  );
}
