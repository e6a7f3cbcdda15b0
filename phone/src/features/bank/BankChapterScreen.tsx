import { isLanguagePractice } from '@clicker/content/curriculum';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Shuffle } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Loading, LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { languageAmong, readChapterStock, readQuestions } from './bank';
import { ConceptCards } from './ConceptCards';
import { DownloadRow } from './DownloadRow';
import { type Choices, DrawChoices } from './DrawChoices';
import { EditOutlineButton } from './OutlineList';
import { QuestionPreview } from './QuestionPreview';
import { UseQuestionsButton } from './UseQuestionsButton';

export default function BankChapterScreen({
  route,
  navigation,
}: ScreenProps<'BankChapter'>): ReactNode {
  const { path, name, use } = route.params;
  const { noteId } = use;
  const { t } = useTranslation();
  const { newId } = useDevice();
  const isTeacher = useAccount().role === 'teacher';
  const [view, setView] = useState<'questions' | 'cards'>('questions');
  const [chosen, setChosen] = useState<Partial<Choices>>({});
  const [seed, setSeed] = useState(newId);

  const stock = useRead(readChapterStock, path);
  const topicIds = stock.data?.topics.map(({ key }) => key) ?? [];
  const choices: Choices = {
    difficulty: null,
    count: 10,
    language: languageAmong(stock.data?.languages ?? []),
    ...chosen,
  };
  const questions = useRead(readQuestions, { ...choices, topicIds }, seed);
  if (!stock.data) return <LoadingScreen query={stock} />;

  const drawn = questions.data ?? [];
  const top = (
    <>
      <BackBar
        title={name}
        detail={path.some(isLanguagePractice) ? t('bank.languagePractice') : undefined}
      >
        <EditOutlineButton path={path} name={name} />
      </BackBar>
      <Tabs
        options={[
          { value: 'questions', label: t('bank.questions') },
          { value: 'cards', label: t('bank.cards') },
        ]}
        value={view}
        onChange={setView}
      />
    </>
  );

  if (view === 'cards') {
    return (
      <Screen top={top}>
        <ConceptCards topics={stock.data.topics} language={choices.language} />
      </Screen>
    );
  }
  return (
    <Screen
      top={top}
      scrolls={false}
      footer={
        <Row wraps>
          <Grow>
            <Button
              kind="tonal"
              icon={Shuffle}
              label={t('bank.others')}
              onPress={() => setSeed(newId())}
            />
          </Grow>
          {isTeacher && !noteId && (
            <Grow>
              <UseQuestionsButton
                use={use}
                chapterName={name}
                topics={stock.data.topics}
                language={choices.language}
                drawn={drawn}
              />
            </Grow>
          )}
        </Row>
      }
    >
      <List
        header={
          <DrawChoices
            choices={choices}
            languages={stock.data.languages}
            found={drawn.length}
            onChange={(change) => setChosen({ ...chosen, ...change })}
          />
        }
        items={drawn}
        keyOf={({ bankId }) => bankId}
        renderItem={(question, index) => (
          <QuestionPreview question={question} number={index + 1}>
            {noteId ? (
              <Button
                kind="tonal"
                label={t('whiteboard.put')}
                onPress={() => navigation.popTo('Board', { noteId, question })}
              />
            ) : null}
          </QuestionPreview>
        )}
        footer={<DownloadRow topicIds={topicIds} downloadedCount={stock.data.downloadedCount} />}
        empty={
          questions.data ? (
            <EmptyState title={t('bank.noQuestions')} detail={t('bank.noQuestionsDetail')} />
          ) : (
            <Loading query={questions} />
          )
        }
      />
    </Screen>
  );
}
