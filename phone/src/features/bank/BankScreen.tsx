import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { Plus } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { BoardAndGradeFields, useUsualBoardAndGrade } from './BoardAndGrade';
import { downloadChapters } from './downloads';
import { EditOutlineButton, OutlineList } from './OutlineList';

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

/** Looks for a newer list of the board's chapters on opening, and on getting a connection. */
function useLatestChapters(board: string | undefined): void {
  const account = useAccount();
  const { network } = useDevice();

  useEffect(() => {
    if (board === undefined) return undefined;
    // Offline, the last list that was downloaded serves.
    const look = (): void => void downloadChapters(account, board).catch(() => undefined);
    look();
    return network.onConnected(look);
  }, [account, board, network]);
}
