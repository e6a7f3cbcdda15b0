import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { ListField } from '../../ui/form/ListField';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { CheckRow, ListHeading } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { MinutesStepper, USUAL_MINUTES } from '../attempts/MinutesStepper';
import { RunningTests } from '../attempts/RunningTests';
import { languageAmong, readLanguages } from '../bank/bank';
import { CountStepper, LanguageChips } from '../bank/DrawChoices';
import { readSyllabuses } from '../curriculum/syllabus';
import { EarlierMockTests } from './EarlierMockTests';
import { beginMockTest } from './mock-tests';

export default function MockTestScreen({ route, navigation }: ScreenProps<'MockTest'>): ReactNode {
  const { t } = useTranslation();
  const syllabuses = useRead(readSyllabuses, route.params);
  const [subjectIndex, setSubjectIndex] = useState(0);
  const [chapterKeys, setChapterKeys] = useState<string[]>([]);
  const [count, setCount] = useState(10);
  const [durationMin, setDurationMin] = useState(USUAL_MINUTES);
  const [chosenLanguage, setLanguage] = useState<string>();
  const begin = useWrite(beginMockTest, (attemptId) => {
    if (attemptId) navigation.replace('Attempt', { attemptId, kind: 'mockTest' });
  });

  const syllabus = syllabuses.data?.[subjectIndex];
  const chosen = syllabus?.chapters.filter(({ key }) => chapterKeys.includes(key)) ?? [];
  const languages = useRead(readLanguages, syllabus?.topics.map(({ id }) => id) ?? []).data ?? [];
  const language = languageAmong(languages, chosenLanguage);
  if (!syllabuses.data) return <LoadingScreen query={syllabuses} />;

  function start(): void {
    if (!syllabus) return;
    const topicIds = [...new Set(chosen.flatMap(({ topics }) => topics.map(({ id }) => id)))];
    const { course, subjectName: title } = syllabus;
    begin.mutate({ course, title, topicIds, count, language, durationMin });
  }

  function tick(key: string, on: boolean): void {
    setChapterKeys(on ? [...chapterKeys, key] : chapterKeys.filter((each) => each !== key));
  }

  return (
    <Screen
      top={<BackBar title={t('mock.title')} detail={t('bank.boardAndGrade', route.params)} />}
      scrolls={false}
      footer={
        <>
          <FieldError message={begin.data === null ? t('bank.noQuestions') : undefined} />
          <Button
            label={chosen.length === 0 ? t('mock.tickChapters') : t('mock.start')}
            disabled={chosen.length === 0}
            busy={begin.isPending}
            onPress={start}
          />
        </>
      }
    >
      <List
        header={
          <>
            <RunningTests />
            <Column padded gap="small">
              <ListField
                label={t('classes.subject')}
                options={syllabuses.data.map((each, value) => ({ value, label: each.subjectName }))}
                value={subjectIndex}
                onChange={setSubjectIndex}
              />
              <Row wraps gap="none">
                <CountStepper value={count} onChange={setCount} />
                <MinutesStepper value={durationMin} onChange={setDurationMin} />
              </Row>
              <LanguageChips languages={languages} value={language} onChange={setLanguage} />
            </Column>
            <ListHeading title={t('mock.chapters')} />
          </>
        }
        items={syllabus?.chapters ?? []}
        keyOf={({ key }) => key}
        renderItem={({ key, name }) => (
          <CheckRow title={name} on={chapterKeys.includes(key)} onChange={(on) => tick(key, on)} />
        )}
        footer={<EarlierMockTests />}
      />
    </Screen>
  );
}
