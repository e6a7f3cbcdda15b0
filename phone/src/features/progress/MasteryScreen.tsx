import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { List } from '../../ui/List';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { readSyllabuses } from '../curriculum/syllabus';
import { readOwnRecords } from './history';
import { TopicRow } from './TopicRow';

/** Every topic of one course, with how well the student knows it. */
export default function MasteryScreen({ route, navigation }: ScreenProps<'Mastery'>): ReactNode {
  const { course, subjectName } = route.params;
  const { t } = useTranslation();
  const syllabuses = useReadInSight(readSyllabuses, course);
  const records = useReadInSight(readOwnRecords, useAccount().id);
  if (!syllabuses.data) return <LoadingScreen query={syllabuses} />;
  if (!records.data) return <LoadingScreen query={records} />;

  const syllabus = syllabuses.data.find((each) => each.course.subject === course.subject);
  return (
    <Screen
      top={<BackBar title={subjectName} detail={t('bank.boardAndGrade', course)} />}
      scrolls={false}
    >
      <List
        items={syllabus?.topics ?? []}
        keyOf={({ id }) => id}
        renderItem={({ id, name }) => (
          <TopicRow
            name={name}
            mastery={records.data.get(id)}
            onPress={() => navigation.navigate('Round', { course, title: name, topicIds: [id] })}
          />
        )}
      />
    </Screen>
  );
}
