import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Plus } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { BoardAndGradeFields, useUsualBoardAndGrade } from './BoardAndGrade';
import { EditOutlineButton, OutlineList } from './OutlineList';
import { useLatestChapters } from './useLatestChapters';

export default function BankScreen({ route, navigation }: ScreenProps<'Bank'>): ReactNode {
  const { t } = useTranslation();
  const usual = useUsualBoardAndGrade(route.params.use.classId);
  const { use, board = usual?.board, grade = usual?.grade } = route.params;
  useLatestChapters(board);
  if (board === undefined || grade === undefined) {
    return (
      <Screen top={<BackBar title={t('bank.title')} />}>
        <Spinner />
      </Screen>
    );
  }

  const path = [board, String(grade)];
  return (
    <Screen
      top={
        <BackBar title={t('bank.title')}>
          <EditOutlineButton path={path} name={t('bank.boardAndGrade', { board, grade })} />
        </BackBar>
      }
      scrolls={false}
    >
      <OutlineList
        parent={path}
        onPick={({ key, name }) =>
          navigation.navigate('BankSubject', { path: [...path, key], name, use })
        }
        footer={
          <IconRow
            icon={Plus}
            title={t('ownBoards.title')}
            detail={t('ownBoards.detail')}
            onPress={() => navigation.navigate('OwnBoards', { use })}
          />
        }
      >
        <BoardAndGradeFields
          value={{ board, grade }}
          onChange={(chosen) => navigation.setParams(chosen)}
        />
      </OutlineList>
    </Screen>
  );
}
