import { GAMES } from '@clicker/core/class-kit/games';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../device/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { ListFilter } from '../../ui/form/ListField';
import {
  ArrowLeftRight,
  Crown,
  Dices,
  type IconShape,
  Info,
  ListOrdered,
  Lock,
  Timer,
  Trophy,
  Users,
} from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { BackBar } from '../../ui/TopBar';
import { useKept } from '../accounts/useKept';
import { useClassesWithPupils } from '../classes/useClassesWithPupils';
import { readAbsentToday } from '../live/start-session';
import { useProfile } from '../settings/useProfile';
import { AbsenteesButton } from './AbsenteesButton';
import type { Room } from './class-kit';

const CLASS_TOOLS = [
  { screen: 'NamePicker', icon: Dices },
  { screen: 'Groups', icon: Users },
  { screen: 'Scoreboard', icon: ListOrdered },
] as const;

const GAME_ICONS = { tugOfWar: ArrowLeftRight, lastOneStanding: Crown, classRecord: Trophy };

export function ProScreen({ route, navigation }: ScreenProps<'Pro'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const classes = useClassesWithPupils();
  const [chosenId, setChosenId] = useState(route.params.classId);
  const classId = chosenId ?? classes?.[0]?.id ?? '';
  const [marked, mark] = useKept<Room>(`absentees ${classId}`);
  const absentEarlier = useRead(readAbsentToday, classId, useToday()).data;
  if (!profile.data) return <LoadingScreen query={profile} />;

  const locked = !profile.data.user.pro;
  const absentIds = marked?.absentIds ?? absentEarlier;
  const room = classId && absentIds ? { classId, absentIds } : undefined;

  return (
    <Screen top={<BackBar title={t('classKit.title')} />}>
      {locked && <Banner icon={Lock} message={t('classKit.howToGetPro')} />}
      {!locked && classes?.length === 0 && <Banner icon={Info} message={t('classKit.noClass')} />}
      {!locked && room && (
        <Column padded>
          <Row wraps>
            <ListFilter
              label={t('classKit.class')}
              options={(classes ?? []).map(({ id, name, subject }) => ({
                value: id,
                label: name,
                detail: subject,
              }))}
              value={room.classId}
              onChange={setChosenId}
            />
            <AbsenteesButton room={room} onChange={mark} />
          </Row>
        </Column>
      )}
      <ListHeading title={t('classKit.kit')} />
      {CLASS_TOOLS.map(({ screen, icon }) => (
        <ToolRow
          key={screen}
          icon={icon}
          title={t(`classKit.tools.${screen}`)}
          locked={locked}
          onPress={room && (() => navigation.navigate(screen, room))}
        />
      ))}
      <ToolRow
        icon={Timer}
        title={t('classKit.tools.ClassTimer')}
        locked={locked}
        onPress={() => navigation.navigate('ClassTimer')}
      />
      <ListHeading title={t('games.title')} />
      {GAMES.map((game) => (
        <ToolRow
          key={game}
          icon={GAME_ICONS[game]}
          title={t(`games.${game}.title`)}
          locked={locked}
          onPress={room && (() => navigation.navigate('GameSetup', { ...room, game }))}
        />
      ))}
    </Screen>
  );
}

interface ToolProps {
  icon: IconShape;
  title: string;
  locked: boolean;
  onPress: (() => void) | undefined;
}

function ToolRow({ icon, title, locked, onPress }: ToolProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      start={<IconBadge icon={icon} />}
      title={title}
      status={locked && <Tag tone="warm" label={t('classKit.locked')} />}
      onPress={locked ? undefined : onPress}
    />
  );
}
