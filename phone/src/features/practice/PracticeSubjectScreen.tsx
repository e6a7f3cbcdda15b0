import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { OutlineList } from '../bank/OutlineList';
import { pathOf } from '../curriculum/syllabus';

export default function PracticeSubjectScreen({
  route,
  navigation,
}: ScreenProps<'PracticeSubject'>): ReactNode {
  const { course, name, childName } = route.params;
  const { t } = useTranslation();
  return (
    <Screen top={<BackBar title={name} detail={t('bank.boardAndGrade', course)} />} scrolls={false}>
      <OutlineList
        parent={pathOf(course)}
        emptyDetail={t('practice.tryAnother')}
        onPick={({ key: chapterKey, name }) =>
          navigation.navigate('PracticeChapter', { course, chapterKey, name, childName })
        }
      />
    </Screen>
  );
}
