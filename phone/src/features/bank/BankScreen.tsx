import { GRADES } from '@clicker/core/rows/fields';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { Plus } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccount } from '../accounts/useAccounts';
import { BoardPicker } from '../classes/BoardField';
import { readClasses } from '../classes/classes';
import { readOwnBoards } from '../curriculum/entries';
import { useProfile } from '../settings/useProfile';
import { downloadChapters } from './downloads';
import { EditOutlineButton, OutlineList } from './OutlineList';

const GRADE_OPTIONS = GRADES.map((grade) => ({ value: grade, label: String(grade) }));

/** Opens on the board and grade of the class that a quiz is wanted for, or else of the first class. */
export default function BankScreen({ route, navigation }: ScreenProps<'Bank'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const classes = useRead(readClasses);
  const ownBoards = useRead(readOwnBoards);
  const profile = useProfile();
  const taught = classes.data?.find(({ id, archivedAt }) =>
    classId ? id === classId : archivedAt === null,
  );
  const board = route.params.board ?? taught?.board ?? profile.data?.school?.board ?? '';
  const grade = route.params.grade ?? taught?.grade ?? 1;
  useLatestChapters(board);
  if (!classes.data) return <LoadingScreen query={classes} />;
  if (board === '') return <LoadingScreen query={profile} />;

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
          navigation.navigate('BankSubject', { path: [...path, key], name, classId })
        }
        footer={
          <IconRow
            icon={Plus}
            title={t('ownBoards.title')}
            detail={t('ownBoards.detail')}
            onPress={() => navigation.navigate('OwnBoards')}
          />
        }
      >
        <Column padded gap="medium">
          <BoardPicker
            value={board}
            others={ownBoards.data}
            onChange={(picked) => navigation.setParams({ board: picked })}
          />
          <Field label={t('classes.grade')}>
            <Chips
              label={t('classes.grade')}
              options={GRADE_OPTIONS}
              value={grade}
              onChange={(picked) => navigation.setParams({ grade: picked })}
            />
          </Field>
        </Column>
      </OutlineList>
    </Screen>
  );
}

/** Looks for a newer list of the board's chapters on opening, and on getting a connection. */
function useLatestChapters(board: string): void {
  const account = useAccount();
  const { network } = useDevice();

  useEffect(() => {
    if (board === '') return undefined;
    // Offline, the last list that was downloaded serves.
    const look = (): void => void downloadChapters(account, board).catch(() => undefined);
    look();
    return network.onConnected(look);
  }, [account, board, network]);
}
