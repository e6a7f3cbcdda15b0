import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Dices } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { LibraryList } from '../library/LibraryList';
import { NewQuizButtons } from '../library/NewQuizButtons';
import { SearchButton } from '../library/SearchQuizzesScreen';

export function ChooseQuizScreen({ route, navigation }: ScreenProps<'ChooseQuiz'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  return (
    <Screen
      top={
        <BackBar title={t('ready.chooseQuiz')}>
          <SearchButton classId={classId} />
        </BackBar>
      }
      scrolls={false}
      footer={<NewQuizButtons />}
    >
      <LibraryList classId={classId}>
        <IconRow
          icon={Dices}
          title={t('classKit.title')}
          onPress={() => navigation.navigate('Pro', { classId })}
        />
      </LibraryList>
    </Screen>
  );
}
